import type { Aisle } from '../entry';

export const waterAndJuice: Aisle = {
  defaults: { category: 'drinks', usual: '1 l', icon: 'beverage-box' },
  kinds: {
    water: {
      en: 'water, bottled water, mineral water, spring water, drinking water, purified water',
      de: 'Wasser, Mineralwasser, Tafelwasser, Quellwasser',
      brands:
        'Gerolsteiner, Vöslauer, Römerquelle, Highland Spring, Adelholzener, Waldquelle, Saskia',
      usual: '6 l',
      icon: 'droplet',
    },
    'still-water': {
      en: 'still water, still mineral water, still spring water',
      de: 'stilles Wasser, stilles Mineralwasser, Mineralwasser still, Mineralwasser Naturell, Wasser ohne Kohlensäure',
      brands:
        'Evian, Volvic, Vittel, Buxton, Dasani, Aquafina, Poland Spring, Deer Park, Zephyrhills, Smartwater, Mount Franklin, Pure Life',
      parent: 'water',
    },
    'sparkling-water': {
      en: 'sparkling water, sparkling mineral water, sparkling spring water, carbonated water, fizzy water, seltzer, seltzer water',
      de: 'Sprudel, Sprudelwasser, Selters, Mineralwasser Classic, Mineralwasser Medium, Mineralwasser prickelnd, Wasser mit Kohlensäure',
      brands: 'Perrier, San Pellegrino, S.Pellegrino, LaCroix, Bubly, Topo Chico, Apollinaris',
      parent: 'water',
    },
    'soda-water': { en: 'soda water, club soda', de: 'Sodawasser', icon: 'droplet' },
    'flavoured-water': {
      en: 'flavoured water, flavored water, vitamin water, water beverage',
      de: 'Wasser mit Geschmack, Near Water, Aromawasser',
      brands: 'Vitaminwater, Sparkling Ice, Propel, Touch of Fruit',
      icon: 'droplet',
    },
    'coconut-water': {
      en: 'coconut water',
      de: 'Kokoswasser, Kokosnusswasser',
      brands: 'Vita Coco',
      icon: 'coconut',
    },
    juice: {
      en: 'juice, fruit juice, juice blend',
      de: 'Saft, Säfte, Fruchtsaft, Direktsaft',
      brands:
        'Tropicana, Hohes C, Granini, Valensina, Minute Maid, Happy Day, Copella, Amecke, Pago, Nudie',
      themes: ['breakfast'],
    },
    'orange-juice': {
      en: 'orange juice, OJ',
      de: 'Orangensaft, O-Saft',
      brands: "Simply Orange, Florida's Natural",
      parent: 'juice',
      icon: 'tangerine',
    },
    'apple-juice': {
      en: 'apple juice, apple cider @US @CA, cider @US',
      de: 'Apfelsaft',
      parent: 'juice',
      icon: 'red-apple',
    },
    'pineapple-juice': {
      en: 'pineapple juice',
      de: 'Ananassaft',
      parent: 'juice',
      icon: 'pineapple',
    },
    'grape-juice': { en: 'grape juice', de: 'Traubensaft', parent: 'juice', icon: 'grapes' },
    'grapefruit-juice': { en: 'grapefruit juice', de: 'Grapefruitsaft', parent: 'juice' },
    'cranberry-juice': {
      en: 'cranberry juice, cranberry juice drink, cranberry juice cocktail, cranberry cocktail',
      de: 'Cranberrysaft, Preiselbeersaft',
      parent: 'juice',
    },
    'pomegranate-juice': { en: 'pomegranate juice', de: 'Granatapfelsaft', parent: 'juice' },
    'mango-juice': {
      en: 'mango juice, mango nectar',
      de: 'Mangosaft, Mangonektar',
      parent: 'juice',
    },
    'prune-juice': { en: 'prune juice', de: 'Pflaumensaft', parent: 'juice' },
    'cherry-juice': {
      en: 'cherry juice',
      de: 'Kirschsaft, Kirschnektar, Sauerkirschnektar',
      parent: 'juice',
      icon: 'cherries',
    },
    'pear-juice': { en: 'pear juice', de: 'Birnensaft', parent: 'juice', icon: 'pear' },
    'blackcurrant-juice': {
      en: 'blackcurrant juice',
      de: 'Johannisbeersaft, Johannisbeernektar, Ribiselsaft',
      parent: 'juice',
    },
    'peach-juice': {
      en: 'peach juice, peach nectar, apricot nectar',
      de: 'Pfirsichsaft, Pfirsichnektar, Marillensaft, Marillennektar',
      parent: 'juice',
      icon: 'peach',
    },
    'multivitamin-juice': {
      en: 'multivitamin juice, tropical juice',
      de: 'Multivitaminsaft, Mehrfruchtsaft, Multisaft',
      parent: 'juice',
    },
    'vegetable-juice': {
      en: 'vegetable juice, beetroot juice, beet juice',
      de: 'Gemüsesaft, Rote-Bete-Saft',
      brands: 'V8',
      parent: 'juice',
    },
    'tomato-juice': {
      en: 'tomato juice',
      de: 'Tomatensaft',
      brands: 'Clamato',
      parent: 'vegetable-juice',
      icon: 'tomato',
    },
    'carrot-juice': {
      en: 'carrot juice',
      de: 'Karottensaft, Möhrensaft',
      parent: 'vegetable-juice',
      icon: 'carrot',
    },
    'lemon-juice': {
      en: 'lemon juice',
      de: 'Zitronensaft',
      brands: 'ReaLemon',
      usual: '250 ml',
      category: 'pantry',
      icon: 'lemon',
    },
    'lime-juice': {
      en: 'lime juice',
      de: 'Limettensaft',
      usual: '250 ml',
      category: 'pantry',
      icon: 'lime',
    },
    'juice-drink': {
      en: 'juice drink, fruit drink, juice cocktail, juice beverage, juice boxes, fruit punch, fruit nectar, ~nectar',
      de: 'Fruchtsaftgetränk, Fruchtgetränk, Nektar, Trinkpäckchen',
      brands:
        'Capri-Sun, Fruit Shoot, SunnyD, Ribena, Rubicon, J2O, Hi-C, Hawaiian Punch, Durstlöscher',
    },
    smoothie: {
      en: 'smoothie',
      de: 'Smoothie',
      brands: 'Innocent, True Fruits',
      usual: '750 ml',
      icon: 'tropical-drink',
    },
    'juice-shot': {
      en: 'ginger shot, juice shot, turmeric shot, wellness shot',
      de: 'Ingwershot, Kurkumashot',
      usual: '100 ml',
    },
    'squash-drink': {
      en: 'squash @GB @IE, cordial, fruit squash, orange squash, high juice, diluting juice',
      de: 'Getränkesirup, Fruchtsirup, Verdünnsaft, Dicksaft, Holunderblütensirup, Himbeersirup',
      brands: "Robinsons, Vimto, Cottee's, MiWadi, Tri Top",
    },
    'drink-mix': {
      en: 'drink mix, water enhancer, powdered drink, drink powder',
      de: 'Getränkepulver, Brausepulver',
      brands: 'Kool-Aid, Crystal Light, Tang, Waterdrop',
      usual: '100 g',
    },
  },
};
