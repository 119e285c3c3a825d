import type { Aisle } from '../entry';

export const laundryAndDishes: Aisle = {
  defaults: { category: 'household', usual: '1 l', icon: 'bubbles', themes: ['cleaning'] },
  kinds: {
    'laundry-detergent': {
      en: 'laundry detergent, detergent, laundry soap, washing detergent, =wool wash, =delicates wash, ~non bio',
      de: 'Waschmittel, >Vollwaschmittel, >Colorwaschmittel, >Feinwaschmittel, >Wollwaschmittel',
      brands:
        'Persil, Ariel, Tide, Daz, Omo, Surf, Gain, Purex, Woolite, Perwoll, Spee, Weißer Riese, Cold Power, Biozet, Dreft, Radiant @AU, Dynamo @AU, Fab @AU, Bold @GB @IE, Fairy Non Bio, Almat, Tandil, Coral @DE @AT, Dixan, Fewa, Xtra @US, Ivory Snow, Formil @DE @GB',
      icon: 'basket',
    },
    'laundry-liquid': {
      en: 'laundry liquid, washing liquid, liquid detergent, liquid laundry detergent, laundry gel, washing gel',
      de: 'Flüssigwaschmittel',
      parent: 'laundry-detergent',
    },
    'washing-powder': {
      en: 'washing powder, laundry powder, powder detergent, soap powder',
      de: 'Waschpulver, Pulverwaschmittel',
      parent: 'laundry-detergent',
      usual: '2 kg',
    },
    'laundry-pod': {
      en: 'laundry pods, laundry capsules, washing capsules, washing pods, washing liquid capsules, laundry pacs, detergent pods, laundry sheets, detergent pacs, detergent capsules, laundry tablets, bio capsules, bio pods',
      de: 'Waschmittelcaps, Waschmittelpods, Waschkapseln, Waschcaps',
      brands: 'Tide Pods',
      parent: 'laundry-detergent',
      usual: '30 piece',
      pieceGrams: 25,
    },
    'fabric-softener': {
      en: 'fabric softener, fabric conditioner, ~softener',
      de: 'Weichspüler',
      brands:
        'Lenor, Downy, Snuggle, Vernel, Kuschelweich, Silan, Softlan, Suavitel, Fleecy, Comfort @GB @IE @AU, Cuddly @AU',
    },
    'dryer-sheet': {
      en: 'dryer sheets, tumble dryer sheets, fabric softener sheets',
      de: 'Trocknertücher',
      usual: '40 piece',
      brands: 'Bounce @US @CA',
    },
    'scent-booster': {
      en: 'scent booster, scent beads',
      de: 'Wäscheparfüm, Duftperlen, Wäscheduft',
      brands: 'Unstoppables, Unstopables',
      usual: '250 g',
    },
    'stain-remover': {
      en: 'stain remover, laundry soaker, laundry booster',
      de: 'Fleckenentferner, Fleckentferner, Fleckensalz, >Gallseife, Fleckenspray',
      brands:
        "Vanish, OxiClean, Napisan, Sard, Spray 'n Wash, Shout @US @CA, Preen @AU, Fleckenteufel",
      usual: '500 g',
    },
    'laundry-sanitiser': {
      en: 'laundry sanitiser, laundry sanitizer, laundry cleanser',
      de: 'Hygienespüler',
    },
    'colour-catcher': {
      en: 'colour catcher, color catcher',
      de: 'Farbfangtücher, Schmutzfangtücher',
      usual: '24 piece',
    },
    'laundry-starch': {
      en: 'laundry starch, spray starch',
      de: 'Wäschestärke, Bügelstärke',
      usual: '500 ml',
    },
    'lint-roller': { en: 'lint roller', de: 'Fusselrolle', usual: '1 piece' },
    'water-softener': {
      en: 'water softener, water softener salt',
      de: 'Wasserenthärter',
      brands: 'Calgon',
      usual: '30 piece',
    },
    'distilled-water': {
      en: 'distilled water, ironing water, deionised water',
      de: 'destilliertes Wasser, Bügelwasser',
      icon: 'droplet',
    },
    'washing-up-liquid': {
      en: 'washing up liquid, dish soap, dishwashing liquid, dish liquid, dish detergent, dish spray',
      de: 'Spülmittel, Geschirrspülmittel, Handspülmittel, Spüli, Abwaschmittel',
      brands: 'Fairy, Dawn, Pril, Morning Fresh',
      usual: '500 ml',
    },
    'dishwasher-detergent': { en: 'dishwasher detergent', de: 'Geschirrreiniger', usual: '1 kg' },
    'dishwasher-gel': {
      en: 'dishwasher gel, automatic dishwashing gel',
      de: 'Spülmaschinengel',
      parent: 'dishwasher-detergent',
      usual: '1 l',
    },
    'dishwasher-powder': {
      en: 'dishwasher powder, dishwashing powder',
      de: 'Spülmaschinenpulver, Geschirrspülpulver',
      parent: 'dishwasher-detergent',
      usual: '1 kg',
    },
    'dishwasher-tablet': {
      en: 'dishwasher tablets, dishwasher tabs, dishwasher pods, dishwasher capsules, dishwashing tablets, dishwasher pacs, dishwasher detergent pods, dishwashing capsules, dishwasher detergent pacs, dish pacs, dish tabs, dishwasher packs, actionpacs',
      de: 'Spülmaschinentabs, Geschirrspültabs, Geschirrreinigertabs, Spültabs, Spülmaschinencaps, Multitabs, Geschirrtabs, ?Tabs, Geschirrspülertabs, Maschinentabs, Geschirrspülcaps',
      brands:
        'Finish Powerball, Finish Quantum, Finish Ultimate, Somat, Cascade, Finish All in 1, Claro @AT @DE',
      parent: 'dishwasher-detergent',
      usual: '40 piece',
      pieceGrams: 16,
    },
    'dishwasher-salt': {
      en: 'dishwasher salt',
      de: 'Spülmaschinensalz, Spezialsalz, Regeneriersalz, Geschirrspülsalz, Geschirrsalz, Maschinensalz',
      usual: '2 kg',
    },
    'rinse-aid': { en: 'rinse aid', de: 'Klarspüler', brands: 'Jet-Dry', usual: '500 ml' },
    'machine-cleaner': {
      en: 'dishwasher cleaner, washing machine cleaner',
      de: 'Maschinenreiniger, Maschinenpfleger, >Spülmaschinendeo',
      usual: '250 ml',
    },
  },
};
