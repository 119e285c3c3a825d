import type { Aisle } from '../entry';

export const bread: Aisle = {
  defaults: { category: 'bakery', usual: '700 g', icon: 'bread' },
  kinds: {
    bread: {
      en: 'bread, loaf of bread, bread loaf, ~loaf, ~loaves, bloomer, farmhouse loaf, tin loaf, cob loaf, ~boule',
      de: 'Brot, Brote, Brotlaib, Schnittbrot, ~Laib, Wecken @AT',
      brands:
        "Hovis, Warburtons, Kingsmill, Nature's Own, Dave's Killer Bread, Dempster's, Tip Top, Helga's, Wonder White, Lieken Urkorn",
      themes: ['breakfast', 'lunchbox'],
    },
    'white-bread': {
      en: 'white bread, white loaf, white bloomer, white farmhouse, white sliced bread, white sandwich bread',
      de: 'Weißbrot, Weizenbrot, Kastenweißbrot',
      parent: 'bread',
    },
    'wholemeal-bread': {
      en: 'wholemeal bread, wholemeal loaf, wholemeal sliced bread, whole wheat bread, wholewheat bread, wheat bread, wholegrain bread, whole grain bread, brown bread',
      de: 'Vollkornbrot, Vollkornschnitten',
      parent: 'bread',
    },
    'seeded-bread': {
      en: 'seeded bread, seeded loaf, seeded batch, seeded bloomer, multigrain bread, multigrain loaf, multiseed bread, multiseed loaf, mixed grain bread, granary bread, granary loaf',
      de: 'Mehrkornbrot, Körnerbrot, Saatenbrot, Sonnenblumenbrot, Sonnenblumenkernbrot, Kürbiskernbrot, Weltmeisterbrot',
      parent: 'bread',
    },
    'sandwich-bread': {
      en: 'sandwich bread, sandwich loaf, toast bread, toastie loaf, ~toast',
      de: 'Toastbrot, Toast, Sandwichbrot, Sandwichtoast, Buttertoast, Weizentoast',
      brands: 'Golden Toast',
      parent: 'bread',
    },
    'wholemeal-sandwich-bread': {
      en: 'wholemeal sandwich bread, whole wheat sandwich bread',
      de: 'Vollkorntoast, Vollkorntoastbrot',
      parent: 'sandwich-bread',
      also: ['wholemeal-bread'],
    },
    sourdough: {
      en: 'sourdough, sourdough bread, sourdough loaf, sour dough',
      de: 'Sauerteigbrot',
      parent: 'bread',
    },
    'rye-bread': {
      en: 'rye bread, rye loaf',
      de: 'Roggenbrot, Schwarzbrot, Roggenvollkornbrot',
      parent: 'bread',
    },
    pumpernickel: {
      en: 'pumpernickel, pumpernickel bread',
      de: 'Pumpernickel',
      parent: 'rye-bread',
      usual: '500 g',
    },
    'country-bread': {
      en: 'country bread, country loaf, pain de campagne, pane di casa',
      de: 'Mischbrot, Bauernbrot, Landbrot, Graubrot, Krustenbrot, Hausbrot, Weizenmischbrot, Roggenmischbrot',
      parent: 'bread',
    },
    'spelt-bread': {
      en: 'spelt bread, spelt loaf',
      de: 'Dinkelbrot, Dinkelvollkornbrot',
      parent: 'bread',
    },
    'tiger-bread': {
      en: 'tiger bread, tiger loaf, tiger bloomer',
      de: 'Tigerbrot',
      parent: 'bread',
    },
    'soda-bread': {
      en: 'soda bread, wheaten bread, wheaten loaf, damper',
      de: 'Sodabrot',
      parent: 'bread',
    },
    'potato-bread': { en: 'potato bread', de: 'Kartoffelbrot, Erdäpfelbrot', parent: 'bread' },
    'protein-bread': {
      en: 'protein bread, keto bread, low carb bread',
      de: 'Eiweißbrot, Proteinbrot',
      parent: 'bread',
      usual: '500 g',
    },
    baguette: {
      en: 'baguettes, french stick, french bread, ficelle',
      de: 'Baguette, Stangenbrot, Stangenweißbrot',
      parent: 'bread',
      usual: '300 g',
      pieceGrams: 280,
      icon: 'baguette-bread',
    },
    ciabatta: {
      en: 'ciabatta, ciabatta bread, ciabatta loaf',
      de: 'Ciabatta',
      parent: 'bread',
      usual: '300 g',
      icon: 'baguette-bread',
    },
    focaccia: { en: 'focaccia, focaccia bread', de: 'Focaccia', usual: '300 g', icon: 'flatbread' },
    'garlic-bread': {
      en: 'garlic bread, garlic baguettes, garlic toast, garlic ciabatta, garlic flatbread, garlic slices, garlic knots, garlic dough balls',
      de: 'Knoblauchbrot, Knoblauchbaguette, Kräuterbaguette, Kräuterbutterbaguette, Baguette Kräuterbutter',
      usual: '350 g',
      themes: ['barbecue'],
      icon: 'baguette-bread',
    },
    cornbread: { en: 'cornbread, corn bread', de: 'Maisbrot', usual: '400 g' },
    brioche: {
      en: 'brioche, brioche loaf, brioche bread',
      de: 'Brioche, Milchbrot, Stuten, Butterstuten',
      usual: '400 g',
      themes: ['breakfast'],
    },
    'plaited-loaf': {
      en: 'challah, challah bread, plaited loaf',
      de: 'Hefezopf, Striezel, Butterzopf, Briochezopf, Osterpinze, ~Zopf',
      usual: '500 g',
    },
    'fruit-bread': {
      en: 'fruit bread, fruit loaf, raisin bread, raisin toast, raisin loaf, fruit toast, cinnamon bread, cinnamon swirl bread, barmbrack, bara brith',
      de: 'Rosinenbrot, Früchtebrot, Rosinenstuten, Kletzenbrot',
      usual: '450 g',
    },
    'malt-loaf': {
      en: 'malt loaf, malt loaves, lunchbox loaves',
      de: 'Malzkuchen',
      brands: 'Soreen',
      usual: '260 g',
    },
    flatbread: {
      en: 'flatbread, flat bread, turkish bread, lebanese bread, lavash, pide',
      de: 'Fladenbrot, Fladen, Pide, Lavash',
      usual: '350 g',
      icon: 'flatbread',
    },
    pitta: {
      en: 'pitta, pitta bread, pita, pita bread, pita pockets, pitta pockets',
      de: 'Pita, Pitabrot, Pitataschen',
      parent: 'flatbread',
    },
    naan: { en: 'naan, naan bread, nan bread', de: 'Naan, Naanbrot', parent: 'flatbread' },
    roti: {
      en: 'roti, chapatti, chapati, paratha',
      de: 'Roti, Chapati, Paratha',
      parent: 'flatbread',
    },
    poppadom: {
      en: 'poppadoms, poppadums, papadums, pappadums, papad',
      de: 'Papadam',
      usual: '100 g',
      category: 'pantry',
      icon: 'flatbread',
    },
    'tortilla-wrap': {
      en: 'tortillas, tortilla wraps, wraps, piadina',
      de: 'Wraps, Tortillas, Tortilla Wraps, Piadina, Dürüm',
      usual: '400 g',
      themes: ['lunchbox', 'quick-dinner'],
      icon: 'flatbread',
    },
    'flour-tortilla': {
      en: 'flour tortillas, wheat tortillas',
      de: 'Weizentortillas, Weizenwraps',
      parent: 'tortilla-wrap',
    },
    'corn-tortilla': { en: 'corn tortillas', de: 'Maistortillas', parent: 'tortilla-wrap' },
  },
};
