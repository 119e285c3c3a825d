import type { Aisle } from '../entry';

export const savourySnacks: Aisle = {
  defaults: { category: 'snacks', usual: '150 g', icon: 'popcorn' },
  kinds: {
    snack: {
      en: 'savoury snacks, savory snacks, salty snacks, ~snacks, ~nibbles',
      de: 'Knabberzeug, Knabberartikel, Knabbereien, Knabbergebäck, Salzgebäck, ~Snack',
    },
    crisp: {
      en: 'crisps, potato crisps, potato chips, chips @US @CA @AU, kettle chips, kettle cooked chips, ripple chips, wavy chips, hand cooked crisps, crinkle cut crisps',
      de: 'Chips @DE @AT, Kartoffelchips, Kesselchips, Stapelchips, Riffelchips',
      brands:
        "Pringles, Walkers, Lay's, Ruffles, McCoy's, Tyrrells, Seabrook, Smith's, Red Rock Deli, Cape Cod, Miss Vickie's, Utz, Herr's, Old Dutch, Popchips, funny-frisch, Chipsfrisch, Crunchips, Chio",
      parent: 'snack',
      themes: ['party'],
    },
    'tortilla-chip': {
      en: 'tortilla chips, corn chips, nachos, nacho chips, tortilla strips, tortilla rounds',
      de: 'Tortillachips, Nachos, Maischips',
      brands: "Doritos, Tostitos, Fritos, Takis, Santitas, CC's",
      parent: 'snack',
      usual: '200 g',
      themes: ['party'],
    },
    'vegetable-crisp': {
      en: 'vegetable crisps, vegetable chips, veggie chips, veggie straws, plantain chips, kale chips, cassava chips',
      de: 'Gemüsechips, Süßkartoffelchips',
      parent: 'snack',
    },
    'lentil-crisp': {
      en: 'lentil crisps, lentil chips, lentil curls, hummus chips, houmous chips, chickpea puffs, pea crisps, pea snacks, protein chips',
      de: 'Linsenchips, Kichererbsenchips, Hummuschips',
      brands: 'Hippeas, Harvest Snaps, Properchips',
      parent: 'snack',
    },
    'pita-chip': {
      en: 'pita chips, pitta chips, bagel chips, bagel crisps',
      de: 'Brotchips, Pitachips',
      brands: "Bake Rolls, Stacy's",
      parent: 'snack',
    },
    'corn-snack': {
      en: 'corn snacks, maize snacks, potato snacks, corn puffs, potato sticks, potato hoops, ~puffs',
      de: 'Maissnack, Kartoffelsnack, Kartoffelsticks, Weizensnack',
      brands:
        'Monster Munch, Hula Hoops, Skips, Nik Naks, Frazzles, Pom-Bear, Pom-Bär, Bugles, Funyuns, SunChips, Sunbites, PopCorners, Grain Waves, Burger Rings',
      parent: 'snack',
    },
    'cheese-puff': {
      en: 'cheese puffs, cheese curls, cheese balls, cheesy puffs',
      de: 'Käseflips, Käsebällchen',
      brands: "Cheetos, Wotsits, Quavers, Twisties, Cheezels, Cheezies, Pirate's Booty",
      parent: 'corn-snack',
    },
    'peanut-puff': {
      en: 'peanut puffs',
      de: 'Erdnussflips, Flips, Erdnusslocken',
      brands: 'Bamba',
      parent: 'corn-snack',
    },
    popcorn: {
      en: 'popcorn, kettle corn, caramel corn',
      de: 'Popcorn',
      brands: 'Butterkist, Propercorn, Smartfood, SkinnyPop',
      parent: 'snack',
      usual: '100 g',
      themes: ['party'],
    },
    'microwave-popcorn': {
      en: 'microwave popcorn, popping corn, popcorn kernels',
      de: 'Mikrowellenpopcorn, Popcornmais',
      brands: "Orville Redenbacher's, Pop Secret, Act II",
      parent: 'popcorn',
    },
    pretzel: {
      en: 'pretzels, pretzel sticks, pretzel twists, pretzel crisps, pretzel thins, pretzel rods',
      de: 'Salzstangen, Salzbrezeln, Salzsticks',
      brands: "Saltletts, Soletti, Snyder's, Rold Gold",
      parent: 'snack',
      icon: 'pretzel',
    },
    'pork-scratching': {
      en: 'pork scratchings, pork rinds, pork crackling, pork crackle, chicharrones',
      de: 'Schweinekrusten, Speckkrusten',
      brands: 'Mr Porky',
      parent: 'snack',
      usual: '70 g',
    },
    'prawn-cracker': {
      en: 'prawn crackers, shrimp chips',
      de: 'Krabbenchips, Krupuk',
      parent: 'snack',
      usual: '70 g',
    },
    'snack-mix': {
      en: 'snack mix, bombay mix, bhuja, ~party mix',
      de: 'Knabbermix, Knabberbox, Snackmix',
      brands: "Chex Mix, Gardetto's, Twiglets",
      parent: 'snack',
    },
    'seaweed-snack': {
      en: 'seaweed snacks, seaweed thins, roasted seaweed',
      de: 'Algensnack, Algenchips',
      parent: 'snack',
      usual: '20 g',
    },
    cracker: {
      en: 'crackers, savoury biscuits, biscuits for cheese, cream crackers, water crackers, water biscuits, saltines, soda crackers, oyster crackers, wheat thins, matzo',
      de: 'Cracker, Kräcker, Salzkekse',
      brands:
        "Ritz, TUC, Jacob's, Carr's, Triscuit, Jatz, Salada, Vita-Weat, Arnott's Shapes, Premium Plus, Town House",
      parent: 'snack',
      usual: '200 g',
      icon: 'rice-cracker',
    },
    'roasted-pulse': {
      en: 'roasted chickpeas, wasabi peas, roasted edamame, corn nuts',
      de: 'geröstete Kichererbsen, Wasabi-Erbsen, Röstmais',
      parent: 'snack',
    },
    'cheese-cracker': {
      en: 'cheese crackers, cheese biscuits, cheese straws, cheese thins, cheese nibbles',
      de: 'Käsegebäck, Käsecracker',
      brands: 'Cheez-It, Goldfish, Mini Cheddars',
      parent: 'cracker',
    },
    'rice-cracker': {
      en: 'rice crackers',
      de: 'Reiscracker, Reisgebäck',
      brands: 'Sakata',
      parent: 'cracker',
      usual: '100 g',
    },
    oatcake: { en: 'oatcakes', de: 'Hafercracker', brands: "Nairn's", parent: 'cracker' },
    'rice-cake': {
      en: 'rice cakes, rice thins',
      de: 'Reiswaffeln',
      brands: 'Snack a Jacks',
      usual: '130 g',
      icon: 'rice-cracker',
    },
    'corn-cake': {
      en: 'corn cakes, corn thins, lentil cakes',
      de: 'Maiswaffeln, Linsenwaffeln, Dinkelwaffeln',
      usual: '130 g',
      icon: 'rice-cracker',
    },
    crispbread: {
      en: 'crispbread, crackerbread',
      de: 'Knäckebrot, Knäcke, Knusperbrot',
      brands: 'Ryvita, Wasa, Finn Crisp, Cruskits, Filinchen, Leicht & Cross',
      usual: '250 g',
      icon: 'flatbread',
    },
    breadstick: {
      en: 'breadsticks, grissini, taralli',
      de: 'Grissini, Taralli, Gebäckstangen',
      usual: '125 g',
      icon: 'baguette-bread',
    },
    rusk: { en: 'rusks, melba toast, crispbakes', de: 'Zwieback', usual: '225 g', icon: 'bread' },
  },
};
