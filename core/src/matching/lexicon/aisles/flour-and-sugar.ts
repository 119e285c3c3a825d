import type { Aisle } from '../entry';

export const flourAndSugar: Aisle = {
  defaults: { category: 'pantry', usual: '1 kg', icon: 'sheaf-of-rice', themes: ['baking'] },
  kinds: {
    flour: { en: 'flour, wheat flour', de: 'Mehl' },
    'plain-flour': {
      en: 'plain flour, all purpose flour, white flour, plain white flour',
      de: 'Weizenmehl, Universalmehl, glattes Mehl, griffiges Mehl',
      parent: 'flour',
    },
    'self-raising-flour': {
      en: 'self-raising flour, self-rising flour, self raising white flour',
      de: 'Mehl mit Backpulver',
      parent: 'flour',
    },
    'bread-flour': {
      en: 'bread flour, strong flour, strong white flour, strong white bread flour, bakers flour',
      de: 'Brotmehl',
      parent: 'flour',
    },
    'wholemeal-flour': {
      en: 'wholemeal flour, whole wheat flour, wholewheat flour, wholemeal plain flour, atta, chapati flour',
      de: 'Vollkornmehl, Weizenvollkornmehl',
      parent: 'flour',
    },
    'cake-flour': {
      en: 'cake flour, pastry flour, sponge flour',
      de: 'Kuchenmehl',
      parent: 'flour',
    },
    'pizza-flour': {
      en: 'pizza flour, 00 flour, pasta flour',
      de: 'Pizzamehl, Spätzlemehl',
      parent: 'flour',
    },
    'spelt-flour': { en: 'spelt flour', de: 'Dinkelmehl, Dinkelvollkornmehl', parent: 'flour' },
    'rye-flour': { en: 'rye flour', de: 'Roggenmehl', parent: 'flour' },
    'almond-flour': {
      en: 'almond flour, ground almonds, almond meal',
      de: 'Mandelmehl, gemahlene Mandeln, Mandeln gemahlen',
      usual: '200 g',
    },
    'coconut-flour': { en: 'coconut flour', de: 'Kokosmehl', usual: '500 g' },
    'rice-flour': { en: 'rice flour, ground rice', de: 'Reismehl', usual: '500 g' },
    'gram-flour': { en: 'gram flour, chickpea flour, besan', de: 'Kichererbsenmehl' },
    'buckwheat-flour': { en: 'buckwheat flour', de: 'Buchweizenmehl', usual: '500 g' },
    'masa-harina': {
      en: 'masa harina, maize flour, corn masa flour, corn flour @US @CA',
      de: 'Maismehl',
    },
    cornflour: {
      en: 'cornflour, cornstarch, corn starch',
      de: 'Speisestärke, Maisstärke, Stärkemehl',
      brands: 'Mondamin, Maizena',
      usual: '400 g',
    },
    'potato-starch': {
      en: 'potato starch, potato flour',
      de: 'Kartoffelstärke, Kartoffelmehl',
      usual: '500 g',
    },
    tapioca: {
      en: 'tapioca, tapioca flour, tapioca starch, sago, ~arrowroot',
      de: 'Tapioka, Sago',
      usual: '400 g',
    },
    breadcrumb: {
      en: 'breadcrumbs, bread crumbs, coating mix',
      de: 'Paniermehl, Semmelbrösel, Brösel, Semmelmehl',
      usual: '300 g',
      icon: 'bread',
    },
    panko: {
      en: 'panko, panko breadcrumbs, panko bread crumbs',
      de: 'Panko',
      parent: 'breadcrumb',
      usual: '200 g',
    },
    sugar: { en: 'sugar', de: 'Zucker', icon: 'spoon' },
    'granulated-sugar': {
      en: 'granulated sugar, white sugar',
      de: 'Kristallzucker, Raffinade, Haushaltszucker, weißer Zucker, Feinkristallzucker',
      parent: 'sugar',
    },
    'caster-sugar': {
      en: 'caster sugar, castor sugar, superfine sugar',
      de: 'feinster Zucker, Backzucker',
      parent: 'sugar',
    },
    'brown-sugar': {
      en: 'brown sugar, muscovado, muscovado sugar, brown soft sugar',
      de: 'brauner Zucker, Braunzucker',
      parent: 'sugar',
    },
    'demerara-sugar': {
      en: 'demerara sugar, demerara, raw sugar, turbinado sugar',
      de: 'Rohrohrzucker, Rohzucker',
      parent: 'brown-sugar',
    },
    'cane-sugar': { en: 'cane sugar', de: 'Rohrzucker', parent: 'sugar' },
    'sugar-cube': {
      en: 'sugar cubes, sugar lumps',
      de: 'Würfelzucker, Zuckerwürfel',
      parent: 'sugar',
      usual: '500 g',
    },
    'icing-sugar': {
      en: 'icing sugar, powdered sugar, confectioners sugar, icing mixture',
      de: 'Puderzucker, Staubzucker',
      usual: '500 g',
      icon: 'spoon',
    },
    'jam-sugar': {
      en: 'jam sugar, preserving sugar',
      de: 'Gelierzucker, Einmachzucker',
      icon: 'spoon',
    },
    'coconut-sugar': {
      en: 'coconut sugar, palm sugar, jaggery',
      de: 'Kokosblütenzucker, Palmzucker',
      usual: '300 g',
      icon: 'spoon',
    },
    'rock-sugar': { en: 'rock sugar', de: 'Kandis, Kandiszucker', usual: '500 g', icon: 'spoon' },
    'vanilla-sugar': {
      en: 'vanilla sugar',
      de: 'Vanillezucker, Vanillinzucker',
      usual: '40 g',
      icon: 'spoon',
    },
    sweetener: {
      en: 'sweetener, sugar substitute, sucralose, erythritol, xylitol',
      de: 'Süßstoff, Süßungsmittel, Zuckerersatz, Erythrit, Xylit, Birkenzucker',
      brands: "Canderel, Splenda, Hermesetas, Sweet'N Low",
      usual: '100 g',
      icon: 'spoon',
    },
    stevia: { en: 'stevia, stevia sweetener', de: 'Stevia', brands: 'Truvia', parent: 'sweetener' },
  },
};
