import type { Category } from '../../catalog/category';
import type { Form } from './entry';

/** A part of a shop. */
export interface Department {
  /** What it is there for. The first is the category of a product that is not recognised. */
  main: readonly Category[];
  /** What else is found there. */
  also: readonly Category[];
  /** The form of its perishable foods. `ambient` is tinned or dried. */
  keeps: Form | 'ambient' | null;
}

interface DepartmentEntry extends Department {
  /** How retailers' categories name it, in any language. A word of five letters or more may go on. */
  words: string;
  /** Other words of the category then say nothing more: "Frozen Vegetables", "Pet Snacks". */
  overrides?: true;
  /** Brands that are found only there, and that make many kinds of product. */
  makers?: string;
}

export const departments: readonly DepartmentEntry[] = [
  {
    words:
      'pet, dog food, cat, petcare, Tier, Tierbedarf, Tiernahrung, Tierfutter, Haustier, Hund, Katze',
    main: ['pets'],
    also: [],
    keeps: null,
    overrides: true,
    makers: `Vitakraft, Animonda, Perfect Fit, Lily's Kitchen, Applaws, Webbox, Nutrish,
      Heart to Tail, Optimum, Dine, ZooRoyal, Vitacat, Earls, Encore, Pooch & Mutt, Petfoods,
      Prime100, Nature's Gift, Simply Nibbles, Snappy Tom`,
  },
  {
    words: 'baby, babies, toddler, infant, Babybedarf, Babynahrung, Babypflege, Babyartikel',
    main: ['baby'],
    also: ['drugstore', 'household', 'other'],
    keeps: null,
    overrides: true,
    makers: `Mamia, Little Journey, Babylove, Babydream, Little Ones, Little Angels,
      Annabel Karmel, Bubs, Bambo Nature, Tooshies, Lupilu, Fred & Flo, Parent's Choice,
      Only Organic`,
  },
  {
    words: 'frozen, freezer, ice cream, Tiefkühl, tiefgekühlt, TK, Eis',
    main: ['frozen'],
    also: ['fruit', 'vegetables', 'meat', 'fish', 'bakery', 'pantry'],
    keeps: 'frozen',
    overrides: true,
    makers: `Birds Eye, McCain, Aunt Bessie's, Findus, Ore-Ida, Gorton's, High Liner,
      Arctic Gardens, Europe's Best, Season's Choice, Iglo, Bofrost, Ardo, Coppenrath & Wiese,
      Creative Gourmet, Strong Roots, Pictsweet, Shana, Pack'd, Agrarfrost, Toni Kaiser, Wyman's,
      SeaPak`,
  },
  {
    words: 'canned, tinned, tin, can, jar, Konserve, Dose',
    main: ['pantry'],
    also: ['fruit', 'vegetables', 'meat', 'fish', 'bakery', 'frozen'],
    keeps: 'tinned',
    overrides: true,
    makers: `Napolina, Mutti, Cirio, Princes, John West, Green Giant, Hunt's, Ro-Tel, Libby's,
      Happy Harvest, StarKist, Bumble Bee, Chicken of the Sea, Clover Leaf, Gold Seal, Aylmer,
      Unico, SPC, Ardmona, Edgell, Annalisa, Sirena, Goulburn Valley, Golden Circle, Heinz,
      Campbell's, Baxters, Batchelors, Progresso, Bonduelle, Kühne, Hengstenberg, Oro di Parma,
      Spreewaldhof, Saupiquet, Rio Mare, Hawesta, Erasco, Efko, Inzersdorfer, Muir Glen, Cento,
      Always Fresh, Bush's, Red Gold, Contadina, Tuttorosso, Dei Fratelli, Le Sueur, Wattie's,
      Leggo's, Safcol, Greenseas, Val Verde, Sonnen Bassermann, Noliko, Machland, Sweet Harvest,
      La Gina, Capriccio, Sandhurst, Three Threes, Aristocrat, Crosse & Blackwell, Dawtona,
      Peppadew, Garner's, Opies, Haywards, Sarson's, Mrs Elswood, Very Lazy, Mezzetta, Odenwald,
      Valenzi, Staud's`,
  },
  {
    words: 'spice, seasoning, dried, Gewürz, Trockenfrüchte, Trockenobst',
    main: ['pantry'],
    also: ['fruit', 'vegetables', 'snacks'],
    keeps: 'dried',
    makers: `Schwartz, McCormick, Club House, Stonemill, MasterFoods, Hoyts, Badia, Rajah,
      Whitworths, Ostmann, Fuchs, Kotányi, Ankerkraut, Ubena, Just Spices, Sonnentor, Seeberger,
      Angas Park, Natco, TRS, Fudco, East End, Spice Islands, Simply Organic, G Fresh, McKenzie's,
      Le Gusto, Wiberg, Prymat, Lebensbaum, Forest Feast, Farmer's Country`,
  },
  {
    words: 'fruit, Obst, Früchte',
    main: ['fruit'],
    also: ['vegetables', 'pantry', 'snacks', 'drinks', 'other'],
    keeps: 'fresh',
  },
  {
    words: 'vegetable, veg, veggie, salad, Gemüse, Salat',
    main: ['vegetables'],
    also: ['fruit', 'pantry', 'snacks', 'other'],
    keeps: 'fresh',
  },
  {
    words: 'produce, greengrocer',
    main: ['vegetables', 'fruit'],
    also: ['pantry', 'snacks', 'drinks', 'other'],
    keeps: 'fresh',
  },
  {
    words: 'meat, poultry, butcher, Fleisch, Wurst, Geflügel, Metzger',
    main: ['meat'],
    also: ['fish', 'frozen', 'pantry'],
    keeps: 'fresh',
  },
  {
    words: 'fish, seafood, Fisch, Meeresfrüchte',
    main: ['fish'],
    also: ['frozen', 'pantry'],
    keeps: 'fresh',
  },
  {
    words: 'dairy, egg, cheese, milk, yogurt, yoghurt, Molkerei, Milch, Käse, Eier',
    main: ['dairy'],
    also: ['pantry', 'drinks', 'bakery', 'coffee'],
    keeps: 'fresh',
    makers: `Danone, Benecol, Yeo Valley, Dairy Farmers, Ehrmann, Zott, Schärdinger, NÖM, Tirol Milch,
      SalzburgMilch, Kärntnermilch, Gmundner Milch, Schwarzwaldmilch, Sachsenmilch`,
  },
  {
    words: 'bakery, bread, cake, baked goods, Brot, Backwaren, Bäckerei, Gebäck, Backshop',
    main: ['bakery'],
    also: ['pantry', 'snacks'],
    keeps: null,
    makers: '=Harry, Pågen, Ströck',
  },
  {
    words:
      'fresh, chilled, fridge, refrigerated, deli, Kühlregal, Kühlung, Kühlware, gekühlt, Frische, Feinkost',
    main: [],
    also: [
      'fruit',
      'vegetables',
      'dairy',
      'meat',
      'fish',
      'bakery',
      'pantry',
      'drinks',
      'frozen',
      'coffee',
    ],
    keeps: 'fresh',
  },
  {
    words: 'coffee, tea, hot drinks, Kaffee, Tee, Heißgetränke',
    main: ['coffee'],
    also: ['drinks', 'dairy', 'pantry', 'household'],
    keeps: 'ambient',
  },
  {
    words: `drink, beverage, juice, soda, water, alcohol, beer, wine, spirit, liquor, Getränk, Bier, Wein,
      Spirituosen, Saft, Säfte`,
    main: ['drinks'],
    also: ['coffee', 'dairy'],
    keeps: 'ambient',
    makers: `Lipton, Starbucks, Bundaberg, Belvoir, Bottlegreen, Fentimans, Barr, Oasis, Rauch,
      Pfanner, Voelkel, Rabenhorst, Albi, Monin, Vilsa, Hella, Deit, Tymbark, Gasteiner,
      Höllinger, Bickford's, Katlenburger, Oldesloer`,
  },
  {
    words:
      'snack, treat, sweet, candy, confection, chocolate, biscuit, cookie, crisp, chip, Süß, Süßes, Süßwaren, Süßigkeiten, Salziges, Knabber',
    main: ['snacks'],
    also: ['bakery', 'fruit', 'pantry'],
    keeps: 'dried',
    makers: `Kinder, Ferrero, Storck, Manner, Lorenz, Kelly's, Darrell Lea, Graze, Brach's,
      Niederegger, Reber, Trumpf, Casali, Heindl, Pascall, Christie, Nabisco, Frito-Lay, Bendicks,
      Elizabeth Shaw`,
  },
  {
    words: `pantry, cupboard, ambient, dry goods, baking, cooking, cereal, breakfast, spread, condiment,
      sauce, oil, pasta, rice, Vorrat, Grundnahrung, Kochen, Backen, Cerealien, Aufstrich, Frühstück, Öl,
      Soße, Soßen, Nudeln, Nährmittel`,
    main: ['pantry'],
    also: ['fruit', 'vegetables', 'meat', 'fish', 'dairy', 'bakery', 'snacks', 'coffee', 'drinks'],
    keeps: 'ambient',
    makers: `Knorr, Maggi, Colman's, Old El Paso, Blue Dragon, Sharwood's, Patak's, Kellogg's,
      Quaker, Uncle Tobys, Betty Crocker, Hartley's, Bonne Maman, Smucker's, Schwartau, Zentis,
      Darbo, Kölln, Ruf, Mirácoli, Recheis, Birkel, IXL, Beerenberg, Kantong, General Mills,
      Duncan Hines, Decocino, Homepride, Loyd Grossman`,
  },
  {
    words: 'household, cleaning, laundry, Haushalt, Reinigung, Putzen, Waschen, Waschmittel',
    main: ['household'],
    also: ['drugstore', 'other', 'pets', 'baby'],
    keeps: null,
  },
  {
    words: `drugstore, beauty, toiletries, personal care, pharmacy, cosmetic, medicine, Drogerie, Kosmetik,
      Pflege, Körperpflege, Hygiene`,
    main: ['drugstore'],
    also: ['household', 'other', 'baby'],
    keeps: null,
    makers: `Nivea, Garnier, L'Oréal, Neutrogena, Palmolive, Balea, Kneipp, Weleda, Lavera,
      Schwarzkopf, Syoss, Gliss, OGX, Suave, Lacura, Burt's Bees, Oral-B, Schaebens, Florena,
      Sebamed, Alverde, Isana, Cien, Sukin, John Frieda, 7th Heaven`,
  },
  { words: 'tobacco, Tabak, Genussmittel, flower, Blumen', main: [], also: ['other'], keeps: null },
  {
    words:
      'toy, electronic, electrical, clothing, stationery, homeware, garden, Freizeit, Spielwaren, Elektro, Garten, Textil',
    main: ['other'],
    also: ['household', 'drugstore', 'pets', 'baby'],
    keeps: null,
  },
];
