import type { Aisle } from '../entry';

export const beerAndCider: Aisle = {
  defaults: { category: 'drinks', usual: '2 l', icon: 'beer-mug', themes: ['party'] },
  kinds: {
    beer: {
      en: 'beer',
      de: 'Bier, Dosenbier, Flaschenbier, >Kellerbier, >Landbier, >Bockbier, >Festbier, >Zwickl, >Kölsch, >Altbier, >Doppelbock, >Maibock, ~Urtyp, ~Fasstyp',
      brands:
        "Paulaner, Oettinger, Leffe, Mönchshof, Samuel Adams, Alexander Keith's, Störtebeker, Allgäuer Büble, Hacker-Pschorr, Einbecker, Leikeim, Turmbräu, Kulmbacher",
    },
    lager: {
      en: 'lager, lager beer, >light beer',
      de: 'Lagerbier, >Märzen, Exportbier, Vollbier, ~Helles',
      brands:
        "Stella Artois, Heineken, Budweiser, Bud Light, Coors, Miller Lite, Michelob, Busch, Corona, Modelo, Carling, Carlsberg, Foster's, Peroni, Birra Moretti, San Miguel, Madri, Estrella Damm, Kronenbourg, Tennent's, Amstel, Asahi, Yuengling, Molson, Labatt, Victoria Bitter, XXXX, Great Northern Brewing, Tooheys, Augustiner, Gösser, Stiegl, Ottakringer, Zipfer, Puntigamer, Schwechater, Wieselburger, Desperados, Cruzcampo, Tyskie, Carlton Draught, Carlton Dry, Carlton Mid, Great Northern Original, Great Northern Super Crisp, Hahn @AU, Pure Blonde, Boag's, Furphy, Pabst, Keystone Light, Natural Light @US, Dos Equis, Pacifico @US, Tecate, Moosehead, Sleeman, Kokanee, Sapporo, Tsingtao, Red Stripe, Staropramen, Budvar, Murauer, Villacher, Egger, Hirter, Mohrenbräu, Freistädter, Zwettler, Fohrenburger, Tegernseer, Löwenbräu, Bayreuther, Chiemseer, Sternburg, Astra @DE",
      parent: 'beer',
    },
    pilsner: {
      en: 'pilsner, pilsener, pils',
      de: 'Pils, Pilsener, Pilsner',
      brands:
        "Beck's, Krombacher, Bitburger, Warsteiner, Veltins, Jever, Radeberger, Hasseröder, Holsten, Flensburger, Pilsner Urquell, Grolsch, Trumer, Lübzer, Wernesgrüner, Perlenbacher, Karlskrone, Dithmarscher",
      parent: 'lager',
    },
    ale: {
      en: 'ale, amber ale, golden ale, best bitter',
      de: 'Ale',
      brands:
        "Doom Bar, Old Speckled Hen, John Smith's, Hobgoblin, London Pride, Newcastle Brown, Boddingtons, Old Peculier, Bishops Finger, Timothy Taylor's, James Squire, Little Creatures, Stone & Wood, Fat Tire",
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
      brands:
        "Erdinger, Franziskaner, Schöfferhofer, Hoegaarden, Blue Moon, Maisel's Weisse, Schneider Weisse, Shock Top",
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
      brands: 'Mixery',
    },
    cider: {
      en: 'cider @GB @IE @AU, hard cider, apple cider @GB @IE @AU, >pear cider, perry, scrumpy, ~cyder, apple cyder',
      de: 'Cider, Cidre, Apfelwein, Most @AT',
      brands:
        "Strongbow, Magners, Bulmers, Thatchers, Kopparberg, Rekorderlig, Somersby, Angry Orchard, Old Mout, Westons, Aspall Draught, Inch's, Frosty Jack's, Crumpton Oaks, Stowford Press",
      also: ['any-cider'],
    },
    'any-cider': { en: 'cider @US @CA', de: '?Apfelmost', umbrella: true },
    'hard-seltzer': {
      en: 'hard seltzer, hard lemonade, hard iced tea, hard tea, alcopop',
      de: 'Hard Seltzer, Alkopop',
      brands:
        "White Claw, Twisted Tea, Smirnoff Ice, WKD, High Noon, Vodka Cruiser, Mike's Hard, Hard Rated, Truly Hard, Bacardi Breezer",
    },
  },
};
