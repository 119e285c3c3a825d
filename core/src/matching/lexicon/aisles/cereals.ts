import type { Aisle } from '../entry';

export const cereals: Aisle = {
  defaults: { category: 'pantry', usual: '500 g', icon: 'bowl-with-spoon', themes: ['breakfast'] },
  kinds: {
    cereal: {
      en: 'cereal, breakfast cereal, honey hoops, choco hoops, multigrain hoops, honey nut flakes, wheat flakes',
      de: 'Cerealien, Frühstückscerealien, Frühstücksflocken, Cereals, Honigringe, Schokokissen, Choco Chips, Schoko Flakes, Haferfleks, Knusperfrühstück',
      brands:
        "Cheerios, Honey Bunches of Oats, Special K, Shreddies, Froot Loops, Lucky Charms, Cinnamon Toast Crunch, Cap'n Crunch, Chex, Krave, Cini Minis, Smacks, Golden Nuggets, Cookie Crisp, Apple Jacks, Fruity Pebbles, Grape-Nuts, Weetos, Nougat Bits, Zimt Chips, Rice Chex, Corn Chex, Crunchy Nut, Cocoa Pebbles, Cocoa Puffs, Nutri-Grain @AU, Just Right @AU, Uncle Tobys Plus, Light 'n' Tasty, Trix @US @CA, Reese's Puffs, Corn Pops, Golden Grahams, Honey Smacks, Kashi, Malt-O-Meal, Magic Spoon, Vector @CA, Curiously Cinnamon, Zauberfleks, Kellogg's Tresor, Nesquik Minis",
      forms: ['dried'],
    },
    cornflake: {
      en: 'cornflakes, corn flakes',
      de: 'Cornflakes, Corn Flakes',
      parent: 'cereal',
      plain: true,
      madeOf: ['sweetcorn'],
    },
    'frosted-flake': {
      en: 'frosted flakes',
      de: 'gezuckerte Cornflakes',
      brands: 'Frosties',
      parent: 'cereal',
    },
    'bran-flake': {
      en: 'bran flakes, raisin bran, sultana bran, fruit and fibre, fruit n fibre',
      de: 'Kleieflakes, Vollkornflakes',
      brands: 'All-Bran',
      parent: 'cereal',
    },
    'wheat-biscuit': {
      en: 'wheat biscuits, wheat bisks',
      de: 'Weizenbiscuits',
      brands: 'Weetabix, Weet-Bix, Oatibix, Vita Brits',
      parent: 'cereal',
      pieceGrams: 19,
    },
    'shredded-wheat': {
      en: 'shredded wheat, mini wheats, malted wheats, malt wheats, malted wheaties, wheat shreds',
      de: 'Weizenkissen',
      brands: 'Toppas',
      parent: 'cereal',
    },
    'crisp-rice-cereal': {
      en: 'crisp rice cereal, rice pops, rice snaps, puffed rice, rice puffs',
      de: 'Reispops',
      brands: 'Rice Krispies, Rice Bubbles, Coco Pops',
      parent: 'cereal',
    },
    'puffed-wheat': {
      en: 'puffed wheat, wheat puffs',
      de: 'Puffweizen, Weizenpops, Dinkelpops',
      parent: 'cereal',
    },
    muesli: {
      en: 'muesli, bircher muesli, museli, ~bircher',
      de: 'Müsli, Früchtemüsli, Schokomüsli, Birchermüsli, Knuspermüsli, Hafer Crunchy, Schoko Crunchy, ~Crunchy',
      brands: 'Vitalis Knusper, Alpen @GB @IE',
      parent: 'cereal',
    },
    granola: {
      en: 'granola, oat clusters',
      de: 'Granola',
      parent: 'cereal',
      brands: 'Harvest Crunch, Bear Naked, Love Crunch',
    },
    oat: {
      en: 'oats, porridge oats, rolled oats, oatmeal, porridge, quick oats, steel cut oats, jumbo oats, old fashioned oats',
      de: 'Haferflocken, Porridge, Haferbrei, Schmelzflocken, Köllnflocken',
      role: 'ingredient',
      usual: '750 g',
      forms: ['dried'],
    },
    'instant-oat': {
      en: 'instant oats, instant oatmeal, instant porridge, porridge pot, porridge sachets, oat sachets, overnight oats',
      de: 'Instant-Haferflocken, Overnight Oats',
      brands: 'Oat So Simple, Ready Brek',
      parent: 'oat',
      role: 'product',
      plain: false,
      usual: '300 g',
      secondary: true,
    },
    'grain-flake': {
      en: 'grain flakes, spelt flakes, rye flakes, barley flakes',
      de: '>Dinkelflocken, Getreideflocken, Hirseflocken',
    },
    'toaster-pastry': {
      en: 'toaster pastries, toaster strudel',
      de: 'Toastergebäck',
      brands: '!Pop-Tarts',
      usual: '380 g',
    },
  },
};
