export const comparison = {
  title: 'Comparison',
  day: 'Day of the trip',
  today: 'Today',
  tomorrow: 'Tomorrow',
  changeStores: 'Change stores',
  moreStores: 'Choose more stores',
  unnamedStore: 'Store',
  complete: 'Has everything',
  missing: 'Missing:',
  andMore: '{{named}} and {{number}} more',
  otherCurrency: 'Prices in {{currency}}, compared apart',
  evidence: {
    amount_one: 'on {{count}} item, like for like',
    amount_other: 'on {{count}} items, like for like',
    pack_one: 'on {{count}} item of unknown size, by pack price',
    pack_other: 'on {{count}} items of unknown size, by pack price',
  },
  gap: {
    cheaper: '{{by}} less than {{store}}',
    same: 'Same as {{store}}',
    dearer: '{{by}} more than {{store}}',
  },
  verdict: {
    noMatches: 'None of your stores has a price for these items on this day.',
    oneStore: 'There is no other store to compare {{store}} with.',
    onlyStore: 'Only {{store}} has a price for any of your items.',
    onlyInCurrency: 'Only {{store}} has your items in {{currency}}, so nothing compares with it.',
    looksCheapest: '{{store}} looks cheapest: {{saving}} less than {{other}} {{evidence}}.',
    asManyItems: {
      cheapest: '{{store}} is cheapest: {{saving}} less than {{other}} {{evidence}}.',
      'cheaper-elsewhere':
        '{{store}} comes first by total, but {{other}} is {{saving}} less {{evidence}}.',
      tie: '{{store}} and {{other}} cost the same {{evidence}}.',
      'nothing-shared':
        '{{store}} and {{other}} have none of your items in common, so neither can be called cheaper.',
      'unknown-sizes': 'Unknown pack sizes leave open whether {{store}} or {{other}} is cheaper.',
    },
    moreItems: {
      cheapest:
        '{{store}} has more of your items than {{other}}, and is {{saving}} less {{evidence}}.',
      'cheaper-elsewhere':
        '{{store}} has more of your items, but {{other}} is {{saving}} less {{evidence}}.',
      tie: '{{store}} has more of your items than {{other}}, and costs the same {{evidence}}.',
      'nothing-shared':
        '{{store}} has more of your items than {{other}}, and they have none in common to compare.',
      'unknown-sizes':
        '{{store}} has more of your items than {{other}}; unknown pack sizes leave open which is cheaper.',
    },
  },
  twoStops: {
    title: 'Two stops',
    hintSaves: 'Two stops save {{saving}}',
    hintMaySave: 'Two stops may cost less',
    hintAdds_one: 'Two stops find {{count}} more item',
    hintAdds_other: 'Two stops find {{count}} more items',
    adds: 'Adds {{terms}} for {{cost}}',
    save: 'Save both stops to list',
  },
};
