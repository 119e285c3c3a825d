import type { comparison as english } from '../en/comparison';

export const comparison: typeof english = {
  title: 'Vergleich',
  day: 'Tag des Einkaufs',
  today: 'Heute',
  tomorrow: 'Morgen',
  changeStores: 'Geschäfte ändern',
  moreStores: 'Weitere Geschäfte wählen',
  unnamedStore: 'Geschäft',
  complete: 'Hat alles',
  missing: 'Es fehlt:',
  andMore: '{{named}} und {{number}} mehr',
  otherCurrency: 'Preise in {{currency}}, getrennt verglichen',
  evidence: {
    amount_one: 'bei {{count}} Artikel in gleicher Menge',
    amount_other: 'bei {{count}} Artikeln in gleicher Menge',
    pack_one: 'nach Packungspreis bei {{count}} Artikel unbekannter Größe',
    pack_other: 'nach Packungspreis bei {{count}} Artikeln unbekannter Größe',
  },
  gap: {
    cheaper: '{{by}} günstiger als {{store}}',
    same: 'Gleichauf mit {{store}}',
    dearer: '{{by}} teurer als {{store}}',
  },
  verdict: {
    noMatches: 'Keines deiner Geschäfte hat an diesem Tag einen Preis für diese Artikel.',
    oneStore: 'Für einen Vergleich mit {{store}} fehlt ein zweites Geschäft.',
    onlyStore: 'Nur {{store}} hat Preise für etwas aus deinem Korb.',
    onlyInCurrency: 'Nur {{store}} hat deine Artikel in {{currency}}, daher fehlt der Vergleich.',
    looksCheapest: '{{store}} wirkt am günstigsten: {{saving}} weniger als {{other}} {{evidence}}.',
    asManyItems: {
      cheapest: '{{store}} ist am günstigsten: {{saving}} weniger als {{other}} {{evidence}}.',
      'cheaper-elsewhere':
        '{{store}} liegt bei der Summe vorn, aber {{other}} ist {{evidence}} um {{saving}} günstiger.',
      tie: '{{store}} und {{other}} liegen {{evidence}} gleichauf.',
      'nothing-shared':
        '{{store}} und {{other}} haben keinen deiner Artikel gemeinsam, daher bleibt offen, wer günstiger ist.',
      'unknown-sizes':
        'Wegen unbekannter Packungsgrößen bleibt offen, ob {{store}} oder {{other}} günstiger ist.',
    },
    moreItems: {
      cheapest:
        '{{store}} hat mehr deiner Artikel als {{other}} und ist {{evidence}} um {{saving}} günstiger.',
      'cheaper-elsewhere':
        '{{store}} hat mehr deiner Artikel, aber {{other}} ist {{evidence}} um {{saving}} günstiger.',
      tie: '{{store}} hat mehr deiner Artikel als {{other}} und liegt {{evidence}} gleichauf.',
      'nothing-shared':
        '{{store}} hat mehr deiner Artikel als {{other}}; gemeinsame zum Vergleichen gibt es nicht.',
      'unknown-sizes':
        '{{store}} hat mehr deiner Artikel als {{other}}; wer günstiger ist, bleibt wegen unbekannter Packungsgrößen offen.',
    },
  },
  twoStops: {
    title: 'Zwei Stopps',
    hintSaves: 'Zwei Stopps sparen {{saving}}',
    hintMaySave: 'Zwei Stopps können günstiger sein',
    hintAdds_one: 'Zwei Stopps bringen {{count}} Artikel mehr',
    hintAdds_other: 'Zwei Stopps bringen {{count}} Artikel mehr',
    adds: 'Zusätzlich {{terms}} für {{cost}}',
    save: 'Beide auf die Liste',
  },
};
