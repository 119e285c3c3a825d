import type { Aisle } from '../entry';

export const butterAndEggs: Aisle = {
  defaults: { category: 'dairy', usual: '250 g', icon: 'butter' },
  kinds: {
    butter: {
      en: 'butter, sweet cream butter, block butter, butter sticks, butter quarters, cultured butter',
      de: 'Butter, Markenbutter, Teebutter, Süßrahmbutter, Sauerrahmbutter, Weidebutter, Fassbutter, Almbutter',
      brands: 'Lurpak, Kerrygold, Western Star, Plugra',
      themes: ['breakfast', 'baking'],
    },
    'salted-butter': {
      en: 'salted butter, salted sweet cream butter, sea salt butter',
      de: 'gesalzene Butter, Salzbutter, Meersalzbutter',
      parent: 'butter',
    },
    'unsalted-butter': {
      en: 'unsalted butter, unsalted sweet cream butter',
      de: 'ungesalzene Butter',
      parent: 'butter',
    },
    'spreadable-butter': {
      en: 'spreadable butter, butter blend, dairy blend, ~spreadable',
      de: 'Streichbutter, Mischstreichfett, Butter mit Rapsöl',
      brands: 'Kaergarden, Nordpak, Danpak',
      parent: 'butter',
      usual: '400 g',
    },
    'herb-butter': {
      en: 'herb butter, flavoured butter, compound butter, finishing butter',
      de: 'Kräuterbutter, Grillbutter, Gewürzbutter, Trüffelbutter',
      usual: '100 g',
      themes: ['barbecue'],
    },
    'garlic-butter': {
      en: 'garlic butter, garlic and herb butter',
      de: 'Knoblauchbutter',
      parent: 'herb-butter',
    },
    'brandy-butter': { en: 'brandy butter, rum butter', de: 'Weinbrandbutter', usual: '200 g' },
    ghee: {
      en: 'ghee, clarified butter, butter ghee',
      de: 'Butterschmalz, Ghee, Butterreinfett',
      brands: 'Butaris',
      usual: '500 g',
    },
    margarine: {
      en: 'margarine, marge, buttery spread, vegetable oil spread, vegetable spread, sunflower spread, olive spread, olive oil spread, canola spread, baking spread, baking block, ~spread',
      de: 'Margarine, Pflanzenmargarine, Halbfettmargarine, Backmargarine, Streichfett',
      brands:
        "Flora, Stork, Utterly Butterly, Vitalite, I Can't Believe It's Not Butter, Country Crock, Blue Bonnet, Parkay, Becel, Nuttelex, MeadowLea, Rama, Lätta, Sanella, Thea, Deli Reform",
      usual: '500 g',
    },
    'plant-butter': {
      en: 'plant butter, vegan butter, plant based butter, dairy free butter, dairy free spread, butter alternative',
      de: 'vegane Butter, Butteralternative, veganer Block',
      brands: 'Earth Balance, Alsan',
      parent: 'margarine',
      usual: '250 g',
      themes: ['plant-based'],
    },
    egg: {
      en: 'eggs, hen eggs, chicken eggs, shell eggs',
      de: 'Eier, Ei, Hühnereier, Frischeier, Landeier, Bodenhaltungseier',
      brands: "Eggland's Best, Burford Browns",
      usual: '12 piece',
      pieceGrams: 58,
      forms: ['fresh'],
      themes: ['breakfast', 'baking'],
      icon: 'egg',
    },
    'free-range-egg': {
      en: 'free range eggs, pasture raised eggs, pastured eggs',
      de: 'Freilandeier, Eier aus Freilandhaltung, Eier Freilandhaltung, Weideeier',
      parent: 'egg',
    },
    'duck-egg': {
      en: 'duck eggs',
      de: 'Enteneier, Entenei',
      usual: '6 piece',
      pieceGrams: 75,
      icon: 'egg',
    },
    'quail-egg': {
      en: 'quail eggs, quails eggs',
      de: 'Wachteleier, Wachtelei',
      usual: '12 piece',
      pieceGrams: 11,
      icon: 'egg',
    },
    'boiled-egg': {
      en: 'boiled eggs, hard boiled eggs, hard cooked eggs',
      de: 'gekochte Eier, Jauseneier, Brotzeiteier, bunte Eier, gefärbte Eier, Partyeier',
      usual: '6 piece',
      pieceGrams: 55,
      icon: 'egg',
    },
    'egg-white': {
      en: 'egg whites, liquid egg whites',
      de: 'Eiklar, Hühnereiweiß',
      usual: '500 g',
      icon: 'egg',
    },
    'liquid-egg': {
      en: 'liquid eggs, liquid whole eggs',
      de: 'Flüssigei, Vollei',
      brands: 'Egg Beaters',
      usual: '500 g',
      icon: 'egg',
    },
  },
};
