import type { Aisle } from '../entry';

export const softDrinks: Aisle = {
  defaults: { category: 'drinks', usual: '2 l', icon: 'cup-with-straw' },
  kinds: {
    'soft-drink': {
      en: 'soft drinks, fizzy drinks, soda, soda pop, carbonated drink, sparkling drink, lemon soda, grape soda, cherryade, ~pop @GB @US @CA',
      de: 'Softdrinks, Erfrischungsgetränk, Brause, Limonadengetränk',
      brands:
        'Dr Pepper, Mountain Dew, Mtn Dew, Irn-Bru, Schweppes, Olipop, Poppi, Jarritos, Kirks, Fresca, Solo @AU, Passiona, Faygo, Shasta, Zevia, Squirt @US, Rivella, Uludag, Fever-Tree, Thomas Henry',
      also: ['beverage'],
      themes: ['party'],
    },
    'diet-soft-drink': {
      en: 'diet soda, diet soft drinks, >soda zero, >zero sugar soda, >sugar free soda, >no sugar soda',
      de: 'Softdrinks light, ?Light-Limonade, ?Limonade light, >Softdrinks zero, >Softdrinks ohne Zucker, >Softdrinks zuckerfrei',
      parent: 'soft-drink',
    },
    cola: {
      en: 'cola',
      de: 'Cola, Kola',
      brands: 'Coca-Cola, Pepsi, fritz-kola, Afri, Coke',
      parent: 'soft-drink',
    },
    'diet-cola': {
      en: 'diet cola, >cola zero, >zero sugar cola, >sugar free cola, >no sugar cola',
      de: 'Cola light, >Cola Zero, >Cola ohne Zucker, >Cola zuckerfrei',
      brands: 'Pepsi Max, Diet Coke, Coke Zero, Coca-Cola Zero, Coca-Cola Light',
      parent: 'cola',
      also: ['diet-soft-drink'],
    },
    'cola-mix': {
      en: 'orange cola',
      de: 'Cola-Mix, Spezi',
      brands: 'Mezzo Mix, Schwip Schwap',
      parent: 'soft-drink',
    },
    lemonade: {
      en: 'lemonade, limeade, lemon lime soda, limonata',
      de: 'Limonade, Limo, Zitronenlimonade, Kracherl, Limonata',
      brands: "Sprite, 7UP, R White's, Starry",
      parent: 'soft-drink',
      also: ['fruit-soda'],
    },
    'fruit-soda': {
      en: '?fruit soda',
      de: '?Limonade, ?Limo, ?Kracherl',
      umbrella: true,
      brands: 'Bionade, Sinalco, Schartner Bombe, Bluna, Deit, Keli, Gröbi',
      parent: 'soft-drink',
    },
    orangeade: {
      en: 'orangeade, orange soda, aranciata',
      de: 'Orangenlimonade, Orangeade, Aranciata',
      brands: 'Fanta, Tango, Orangina, Mirinda, Frucade',
      parent: 'soft-drink',
      also: ['fruit-soda'],
    },
    'herbal-soda': {
      en: 'herbal soda',
      de: 'Kräuterlimonade',
      brands: 'Almdudler',
      parent: 'soft-drink',
      also: ['fruit-soda'],
    },
    'ginger-ale': {
      en: 'ginger ale, dry ginger',
      de: 'Ginger Ale',
      brands: 'Canada Dry',
      parent: 'soft-drink',
    },
    'ginger-beer': {
      en: 'ginger beer',
      de: 'Ingwerbier, Ingwerlimonade',
      brands: 'Old Jamaica',
      parent: 'soft-drink',
    },
    'root-beer': {
      en: 'root beer, birch beer, sarsaparilla, dandelion and burdock',
      de: 'Root Beer',
      brands: "Barq's, A&W",
      parent: 'soft-drink',
    },
    'cream-soda': { en: 'cream soda, creaming soda', de: 'Cream Soda', parent: 'soft-drink' },
    'tonic-water': {
      en: 'tonic water, tonic',
      de: 'Tonic Water, Tonic',
      parent: 'soft-drink',
      usual: '1 l',
    },
    'bitter-lemon': {
      en: 'bitter lemon',
      de: 'Bitter Lemon, Bittergetränk',
      brands: 'Crodino, Sanbittèr',
      parent: 'soft-drink',
      usual: '1 l',
    },
    'fruit-spritzer': {
      en: 'sparkling juice, sparkling cider @US @CA, ~pressé',
      de: 'Schorle, >Apfelschorle, Saftschorle, Fruchtschorle, Apfelsaft gespritzt',
      brands: 'Appletiser, Shloer',
      parent: 'soft-drink',
      usual: '1 l',
    },
    beverage: { en: '?drinks, ?beverages', de: '?Getränke', umbrella: true },
    'iced-tea': {
      en: 'iced tea, ice tea, sweet tea, unsweet tea, unsweetened tea, tea drink, >yerba mate',
      de: 'Eistee, Teegetränk, Ice Tea',
      brands:
        'Fuze Tea, Nestea, Pure Leaf, Brisk, Club-Mate, !Snapple, AriZona, !Gold Peak, Mio Mio Mate, Peace Tea @US @CA, MyTea, Makava',
      also: ['beverage'],
      usual: '1.5 l',
    },
    kombucha: { en: 'kombucha', de: 'Kombucha', usual: '500 ml' },
    'aloe-drink': {
      en: 'aloe vera drink, aloe drink, aloe vera juice',
      de: 'Aloe-Vera-Drink',
      usual: '500 ml',
    },
    'bubble-tea': { en: 'bubble tea, boba tea, milk tea', de: 'Bubble Tea', usual: '330 ml' },
    'energy-drink': {
      en: 'energy drink, energy shot',
      de: 'Energydrink, Energiegetränk',
      brands:
        'Red Bull, Monster Energy, Monster, Rockstar, Relentless, Celsius, Alani Nu, Lucozade, Effect Energy, V Energy, Mother Energy, 28 Black, Gönrgy, Red Thunder, Flying Power, 5-hour Energy, Boost Energy, Carabao, Tenzing',
      usual: '500 ml',
      icon: 'high-voltage',
    },
    'sports-drink': {
      en: 'sports drink, sport drink, isotonic drink, electrolyte drink, hydration drink, thirst quencher',
      de: 'Sportgetränk, Isodrink, isotonisches Getränk, Iso Sport, Fitnessdrink, Isotonic',
      brands:
        'Gatorade, Powerade, Lucozade Sport, BodyArmor, Isostar, Electrolit, Prime Hydration, Maximus @AU, Boost Sport, Staminade, Peeroton',
      usual: '750 ml',
    },
    'protein-shake': {
      en: 'protein shake, protein drink',
      de: 'Proteinshake, Proteindrink, Eiweißshake',
      brands: 'Premier Protein, Muscle Milk',
      usual: '330 ml',
    },
    'malt-beer': {
      en: 'malt beverage',
      de: 'Malzbier, Malztrunk',
      brands: 'Vitamalz, Karamalz, Supermalt',
    },
    'cocktail-mixer': {
      en: 'cocktail mixer, cocktail mix, margarita mix, bloody mary mix, grenadine, cocktail syrup',
      de: 'Cocktailsirup, Barsirup, Grenadine',
      usual: '1 l',
      icon: 'tropical-drink',
    },
  },
};
