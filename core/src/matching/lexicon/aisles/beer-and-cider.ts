import type { Aisle } from '../entry';

export const beerAndCider: Aisle = {
  defaults: { category: 'drinks', usual: '2 l', icon: 'beer-mug', themes: ['party'] },
  kinds: {
    beer: {
      en: 'beer',
      de: 'Bier, Dosenbier, Flaschenbier, >Kellerbier, >Landbier, >Bockbier, >Festbier, >Zwickl, >Kölsch, >Altbier',
      brands: 'Paulaner, Oettinger, Leffe, Mönchshof',
    },
    lager: {
      en: 'lager, lager beer, >light beer',
      de: 'Lagerbier, >Märzen, Exportbier, Vollbier, ~Helles',
      brands:
        "Stella Artois, Heineken, Budweiser, Bud Light, Coors, Miller Lite, Michelob, Busch, Corona, Modelo, Carling, Carlsberg, Foster's, Peroni, Birra Moretti, San Miguel, Madri, Estrella Damm, Kronenbourg, Tennent's, Amstel, Asahi, Yuengling, Molson, Labatt, Victoria Bitter, XXXX, Great Northern Brewing, Tooheys, Augustiner, Gösser, Stiegl, Ottakringer, Zipfer, Puntigamer, Schwechater, Wieselburger, Desperados, Cruzcampo, Tyskie",
      parent: 'beer',
    },
    pilsner: {
      en: 'pilsner, pilsener, pils',
      de: 'Pils, Pilsener, Pilsner',
      brands:
        "Beck's, Krombacher, Bitburger, Warsteiner, Veltins, Jever, Radeberger, Hasseröder, Holsten, Flensburger",
      parent: 'lager',
    },
    ale: {
      en: 'ale, amber ale, golden ale, best bitter',
      de: 'Ale',
      brands: "Doom Bar, Old Speckled Hen, John Smith's, Hobgoblin, London Pride",
      parent: 'beer',
    },
    'pale-ale': {
      en: 'pale ale, IPA, india pale ale, XPA',
      de: 'Pale Ale, IPA',
      brands: 'BrewDog, Sierra Nevada, Lagunitas, Beavertown, Voodoo Ranger',
      parent: 'ale',
    },
    stout: {
      en: 'stout, dark beer, ~porter',
      de: 'Schwarzbier, Dunkelbier',
      brands: 'Guinness, Köstritzer',
      parent: 'beer',
    },
    'wheat-beer': {
      en: 'wheat beer, witbier',
      de: 'Weißbier, Weizenbier, Hefeweizen, Hefeweißbier',
      brands: 'Erdinger, Franziskaner, Schöfferhofer, Hoegaarden, Blue Moon',
      parent: 'beer',
    },
    'alcohol-free-beer': {
      en: 'alcohol free beer, non alcoholic beer, alcohol free lager, low alcohol beer',
      de: 'alkoholfreies Bier, Bier alkoholfrei',
      brands: "Clausthaler, O'Doul's, Athletic Brewing",
    },
    shandy: {
      en: 'shandy, radler',
      de: 'Radler, Alsterwasser, Biermischgetränk, Biermix, ~Alster',
    },
    cider: {
      en: 'cider @GB @IE @AU, hard cider, apple cider @GB @IE @AU, >pear cider, perry, scrumpy, ~cyder, apple cyder',
      de: 'Cider, Cidre, Apfelwein, Most @AT',
      brands:
        'Strongbow, Magners, Bulmers, Thatchers, Kopparberg, Rekorderlig, Somersby, Angry Orchard, Old Mout, Westons',
      also: ['any-cider'],
    },
    'any-cider': { en: 'cider @US @CA', de: '?Apfelmost', umbrella: true },
    'hard-seltzer': {
      en: 'hard seltzer, hard lemonade, hard iced tea, hard tea, alcopop',
      de: 'Hard Seltzer, Alkopop',
      brands: 'White Claw, Twisted Tea, Smirnoff Ice, WKD, High Noon, Vodka Cruiser',
    },
  },
};
