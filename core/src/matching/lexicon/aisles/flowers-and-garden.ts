import type { Aisle } from '../entry';

export const flowersAndGarden: Aisle = {
  defaults: { category: 'other', usual: '1 piece', icon: 'potted-plant' },
  kinds: {
    flower: {
      en: 'flowers, cut flowers',
      de: 'Blumen, Schnittblumen, ~Strauß, ~Sträuße',
      role: 'flavour',
      plain: true,
      icon: 'bouquet',
    },
    bouquet: {
      en: 'bouquet, flower bouquet, flower arrangement',
      de: 'Blumenstrauß',
      parent: 'flower',
      role: 'product',
      plain: false,
    },
    rose: {
      en: 'rose bouquet, ~=roses',
      de: '=Rosen, Rosenstrauß',
      parent: 'flower',
      icon: 'rose',
    },
    tulip: { en: 'tulips', de: 'Tulpen', parent: 'flower', icon: 'tulip' },
    daffodil: { en: 'daffodils', de: 'Narzissen, Osterglocken', parent: 'flower', icon: 'blossom' },
    lily: { en: 'lilies', de: 'Lilien', parent: 'flower' },
    carnation: { en: 'spray carnations, ~carnations', de: 'Edelnelken', parent: 'flower' },
    chrysanthemum: { en: 'chrysanthemums', de: 'Chrysanthemen', parent: 'flower' },
    plant: {
      en: 'potted plant, pot plant, ~=plants',
      de: 'Pflanze, Topfpflanze',
      role: 'flavour',
      plain: true,
    },
    houseplant: {
      en: 'houseplant, poinsettia, monstera, amaryllis, ~cactus',
      de: 'Zimmerpflanze, Grünpflanze, Kaktus, Kakteen, Sukkulente, Weihnachtsstern, Amaryllis',
      parent: 'plant',
    },
    orchid: { en: 'orchid', de: 'Orchidee, Phalaenopsis', parent: 'houseplant' },
    'garden-plant': {
      en: 'garden plants, bedding plants, shrub, hanging basket, geraniums, hydrangea, pansies, petunias, hyacinths, seedlings',
      de: 'Gartenpflanze, Beetpflanze, Balkonpflanze, Stauden, Geranien, Hortensie, Stiefmütterchen, Primeln, Petunien, Hyazinthen, Setzlinge',
      parent: 'plant',
    },
    'flower-bulb': {
      en: 'flower bulbs, tulip bulbs, daffodil bulbs',
      de: 'Blumenzwiebeln, Tulpenzwiebeln',
      icon: 'tulip',
    },
    'garden-seed': {
      en: 'garden seeds, flower seeds, vegetable seeds, grass seed, lawn seed, seed potatoes',
      de: 'Saatgut, Sämereien, Blumensamen, Gemüsesamen, Rasensamen, Steckzwiebeln, Pflanzkartoffeln',
      icon: 'seedling',
    },
    compost: {
      en: 'compost, potting soil, potting mix, topsoil, mulch',
      de: 'Blumenerde, Pflanzerde, Rindenmulch',
      usual: '40 l',
      icon: 'seedling',
    },
    fertiliser: {
      en: 'fertiliser, fertilizer, plant food, lawn feed, tomato feed',
      de: 'Dünger, Blumendünger, Rasendünger',
      brands: 'Miracle-Gro',
      usual: '1 kg',
      icon: 'seedling',
    },
    weedkiller: {
      en: 'weedkiller, slug pellets, ?pesticides, herbicide',
      de: 'Unkrautvernichter, Schneckenkorn, Pflanzenschutzmittel, ?Pestizide',
      brands: 'Roundup',
      usual: '1 l',
    },
    'plant-pot': {
      en: 'plant pot, flower pot, raised bed, ?pots',
      de: 'Blumentopf, Pflanzkübel, Übertopf, Blumenkasten, Hochbeet, ?Töpfe',
    },
    'garden-tool': {
      en: 'garden tools, >secateurs, >pruner, >spade, >shovel, >trowel, >hedge trimmer, >wheelbarrow, ~>rake, >garden hoe',
      de: 'Gartengeräte, >Gartenschere, >Heckenschere, >Spaten, >Schaufel, >Rechen, >Schubkarre, =>Hacke, Gartenwerkzeug',
    },
    'garden-hose': {
      en: 'garden hose, hose reel, >sprinkler, >watering can',
      de: '>Gartenschlauch, >Gießkanne, >Rasensprenger',
      icon: 'droplet',
    },
    'lawn-mower': {
      en: 'lawn mower, mower, grass trimmer',
      de: 'Rasenmäher, Mähroboter, Rasentrimmer',
    },
    'barbecue-grill': {
      en: 'barbecue grill, gas grill, charcoal grill, gas bbq, charcoal bbq, disposable bbq, instant bbq, ?grill, ?barbecue, ?bbq',
      de: 'Gasgrill, Holzkohlegrill, Kugelgrill, Elektrogrill, Einweggrill, ?Grill',
      themes: ['barbecue'],
      icon: 'fire',
    },
    'garden-furniture': {
      en: 'garden furniture, patio set, sun lounger, gazebo, hammock, >parasol',
      de: 'Gartenmöbel, Gartenliege, Pavillon, Hängematte, >Sonnenschirm',
      icon: 'umbrella-on-ground',
    },
  },
};
