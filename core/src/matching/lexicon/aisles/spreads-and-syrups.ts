import type { Aisle } from '../entry';

export const spreadsAndSyrups: Aisle = {
  defaults: { category: 'pantry', usual: '350 g', icon: 'jar', themes: ['breakfast'] },
  kinds: {
    jam: {
      en: 'jam, conserve, preserves, jelly @US @CA, fruit spread',
      de: 'Marmelade, Konfitüre, Fruchtaufstrich, Gelee',
    },
    'strawberry-jam': {
      en: 'strawberry jam, strawberry conserve, strawberry preserves, strawberry jelly @US @CA, strawberry fruit spread',
      de: 'Erdbeermarmelade, Erdbeerkonfitüre',
      parent: 'jam',
    },
    'raspberry-jam': {
      en: 'raspberry jam, raspberry conserve, raspberry preserves',
      de: 'Himbeermarmelade, Himbeerkonfitüre',
      parent: 'jam',
    },
    'apricot-jam': {
      en: 'apricot jam, apricot conserve, apricot preserves',
      de: 'Aprikosenmarmelade, Aprikosenkonfitüre, Marillenmarmelade, Marillenkonfitüre',
      parent: 'jam',
    },
    'blackcurrant-jam': {
      en: 'blackcurrant jam, blackcurrant conserve',
      de: 'Johannisbeermarmelade, Johannisbeerkonfitüre, Ribiselmarmelade',
      parent: 'jam',
    },
    'cherry-jam': {
      en: 'cherry jam, cherry conserve, cherry preserves',
      de: 'Kirschmarmelade, Kirschkonfitüre',
      parent: 'jam',
    },
    'plum-jam': { en: 'plum jam, plum butter', de: 'Pflaumenmus, Powidl', parent: 'jam' },
    'grape-jelly': { en: 'grape jelly, grape jam', de: 'Traubengelee', parent: 'jam' },
    'redcurrant-jelly': { en: 'redcurrant jelly', de: 'Johannisbeergelee' },
    marmalade: { en: 'marmalade, orange marmalade', de: 'Orangenmarmelade, Orangenkonfitüre' },
    'lemon-curd': { en: 'lemon curd, fruit curd, lemon butter @AU', de: 'Lemon Curd' },
    'apple-butter': { en: 'apple butter', de: 'Apfelkraut' },
    honey: {
      en: 'honey, runny honey, clear honey, set honey',
      de: 'Honig, Blütenhonig, Bienenhonig, Waldhonig, Akazienhonig',
      icon: 'honey-pot',
    },
    'manuka-honey': { en: 'manuka honey', de: 'Manukahonig', parent: 'honey', usual: '250 g' },
    'nut-butter': {
      en: 'nut butter, seed butter, sunflower butter, hazelnut butter',
      de: 'Nussmus, Haselnussmus',
      icon: 'peanuts',
    },
    'peanut-butter': {
      en: 'peanut butter, peanut spread',
      de: 'Erdnussbutter, Erdnussmus, Erdnusscreme',
      brands: 'Skippy',
      parent: 'nut-butter',
    },
    'almond-butter': { en: 'almond butter', de: 'Mandelmus', parent: 'nut-butter' },
    'cashew-butter': { en: 'cashew butter', de: 'Cashewmus', parent: 'nut-butter' },
    tahini: { en: 'tahini, sesame paste, tahina', de: 'Tahini, Tahin, Sesammus, Sesampaste' },
    'chocolate-spread': {
      en: 'chocolate spread, hazelnut spread, chocolate hazelnut spread, cocoa spread',
      de: 'Nuss-Nougat-Creme, Nussnougatcreme, Schokoaufstrich, Schokocreme, Haselnusscreme, Nougatcreme',
      brands: 'Nutella, Nudossi, Nusspli',
      usual: '400 g',
    },
    'biscuit-spread': {
      en: 'biscuit spread, cookie butter, biscoff spread',
      de: 'Kekscreme, Spekulatiuscreme',
    },
    'pistachio-spread': {
      en: 'pistachio spread, pistachio cream',
      de: 'Pistaziencreme',
      usual: '200 g',
    },
    'marshmallow-spread': {
      en: 'marshmallow spread, marshmallow fluff, marshmallow creme',
      de: 'Marshmallowcreme',
      usual: '200 g',
    },
    'yeast-extract': {
      en: 'yeast extract, yeast spread, beef extract',
      de: 'Hefeextrakt',
      brands: 'Marmite, Vegemite, Promite, Bovril',
      usual: '250 g',
    },
    syrup: { en: 'syrup', de: '~Sirup', icon: 'honey-pot' },
    'maple-syrup': {
      en: 'maple syrup',
      de: 'Ahornsirup',
      parent: 'syrup',
      usual: '250 ml',
      icon: 'maple-leaf',
    },
    'pancake-syrup': {
      en: 'pancake syrup, table syrup, waffle syrup, maple flavoured syrup, maple flavour syrup',
      de: 'Pfannkuchensirup',
      parent: 'syrup',
      usual: '700 ml',
    },
    'golden-syrup': {
      en: 'golden syrup',
      de: 'heller Sirup, Zuckersirup',
      parent: 'syrup',
      themes: ['baking'],
    },
    'agave-syrup': {
      en: 'agave syrup, agave nectar, ~agave',
      de: 'Agavendicksaft, Agavensirup',
      parent: 'syrup',
    },
    'date-syrup': { en: 'date syrup', de: 'Dattelsirup', parent: 'syrup' },
    'rice-syrup': { en: 'rice syrup, rice malt syrup', de: 'Reissirup', parent: 'syrup' },
    treacle: {
      en: 'treacle, molasses, black treacle',
      de: 'Zuckerrübensirup, Melasse, Rübenkraut',
      themes: ['baking'],
    },
    'corn-syrup': {
      en: 'corn syrup, glucose syrup, liquid glucose',
      de: 'Glukosesirup, Maissirup',
      themes: ['baking'],
    },
    'dessert-sauce': {
      en: 'dessert sauce, chocolate sauce, caramel sauce, toffee sauce, strawberry sauce, chocolate syrup, ice cream topping, dulce de leche',
      de: 'Dessertsauce, Dessertsoße, Schokoladensauce, Schokoladensoße, Schokosauce, Schokosoße, Karamellsauce, Karamellsoße',
      themes: ['baking'],
    },
  },
};
