import type { Aisle } from '../entry';

export const biscuits: Aisle = {
  defaults: { category: 'snacks', usual: '250 g', icon: 'cookie' },
  kinds: {
    biscuit: {
      en: 'biscuits @GB @IE @AU, cookies, sweet biscuits, bikkies, biscuit assortment, biscuit selection',
      de: 'Kekse, Cookies, Plätzchen, Gebäckmischung, Keksmischung, Keks, Biscuits, Guetzli, ?Gebäck @DE @CH, Russisch Brot, Schweinsöhrchen, Kaffeekränze, Butterringe, Linzer Augen, Linzer Stangerl',
      brands:
        "McVitie's, Fox's, Arnott's, Bahlsen, Griesson, De Beukelaer, Keebler, Crawford's, Peek Freans, Tiny Teddy, Party Rings, Pepperidge Farm Milano, Tate's Bake Shop, Voortman, Dare Bear Paws, Teddy Grahams, Biscolata, Gullón, Baiocchi, Kinder Cards, Iced VoVo",
    },
    'chocolate-biscuit': {
      en: 'chocolate biscuits, chocolate cookies, chocolate fingers, biscuit bars',
      de: 'Schokokekse, Schokoladenkekse, Keksriegel',
      brands:
        "Tim Tam, Pick Up, Mikado, Pocky, Mint Slice, Tunnock's, Cadbury Fingers, Wagon Wheels, Fudge Stripes, Choco Leibniz",
      parent: 'biscuit',
    },
    'chocolate-chip-cookie': {
      en: 'chocolate chip cookies, choc chip cookies, chocolate chunk cookies',
      de: 'Schokocookies, American Cookies',
      brands: 'Chips Ahoy, Maryland, Famous Amos',
      parent: 'biscuit',
    },
    digestive: { en: 'digestives, digestive biscuits', de: 'Vollkornkekse', parent: 'biscuit' },
    'butter-biscuit': {
      en: 'butter biscuits, butter cookies, petit beurre',
      de: 'Butterkekse, Buttergebäck, Spritzgebäck',
      brands: 'Leibniz',
      parent: 'biscuit',
    },
    'tea-biscuit': {
      en: 'rich tea, rich tea biscuits, >marie biscuits, >malted milk biscuits, >morning coffee biscuits, >arrowroot biscuits, >animal crackers, >vanilla wafers',
      de: 'Teegebäck, Mariekekse',
      parent: 'biscuit',
    },
    shortbread: {
      en: 'shortbread, shortbread fingers, scotch fingers, shortcake biscuits',
      de: 'Shortbread, Mürbegebäck, Heidesand',
      parent: 'biscuit',
    },
    'sandwich-biscuit': {
      en: 'sandwich biscuits, sandwich cookies, cream biscuits, >custard creams, >bourbon creams, >bourbon biscuits, >crunch creams, >sandwich cremes, >viennese whirls',
      de: 'Doppelkekse, Doppelkeksrolle',
      brands: 'Oreo, Prinzenrolle, Jammie Dodgers, Nutter Butter',
      parent: 'biscuit',
    },
    'oat-biscuit': {
      en: 'oat biscuits, oatmeal cookies, oat cookies, oaties, >anzac biscuits, >anzac cookies',
      de: 'Haferkekse, Hafertaler, Hafercookies',
      brands: 'Hobnobs, Hobbits',
      parent: 'biscuit',
    },
    'ginger-biscuit': {
      en: 'ginger biscuits, ginger nuts, ginger snaps, ginger thins',
      de: 'Ingwerkekse',
      parent: 'biscuit',
    },
    speculoos: {
      en: 'speculoos, speculaas, caramelised biscuits',
      de: 'Spekulatius, Karamellgebäck',
      brands: 'Biscoff',
      parent: 'biscuit',
    },
    'jaffa-cake': { en: 'jaffa cakes', de: 'Soft Cake', parent: 'biscuit' },
    'fig-roll': {
      en: 'fig rolls, fig bars, garibaldi biscuits',
      de: 'Feigenkekse',
      brands: 'Newtons',
      parent: 'biscuit',
    },
    biscotti: {
      en: 'biscotti, cantuccini, >amaretti, >florentines',
      de: '>Cantuccini, >Amarettini, >Vanillekipferl, ~>Florentiner',
      parent: 'biscuit',
    },
    'breakfast-biscuit': {
      en: 'breakfast biscuits',
      de: 'Frühstückskekse',
      brands: 'belVita',
      parent: 'biscuit',
      themes: ['breakfast'],
    },
    wafer: {
      en: 'wafers, wafer biscuits, wafer rolls, wafer bars, stroopwafels',
      de: 'Neapolitaner, Waffelschnitten, Waffelröllchen, Waffelmischung, Waffelgebäck, Haselnussschnitten, Mannerschnitten, Cremewaffeln, Schokowaffeln',
      brands:
        'Loacker, Hanuta, Knoppers, Blue Riband, Amicelli, Manner Neapolitaner, Grzeski, Prince Polo, Dragee Keksi',
      parent: 'biscuit',
    },
    'sponge-finger': {
      en: 'sponge fingers, ladyfingers, savoiardi, trifle sponges',
      de: 'Löffelbiskuits, Biskotten',
      usual: '200 g',
      themes: ['baking'],
    },
    meringue: {
      en: '=meringues, meringue nests, meringue shells',
      de: 'Baisers, Meringues, Windbäckerei',
      usual: '100 g',
      role: 'ingredient',
    },
    'graham-cracker': {
      en: 'graham crackers, ~=grahams',
      de: 'Grahamkekse',
      brands: 'Honey Maid',
      usual: '400 g',
    },
    gingerbread: {
      en: 'gingerbread, gingerbread men, lebkuchen, ?christmas cookies, gingerbread biscuits, gingerbread cookies',
      de: 'Lebkuchen, Lebkuchenherzen, >Printen, >Dominosteine, >Pfeffernüsse, >Zimtsterne, ?Weihnachtsgebäck, ?Weihnachtskekse',
    },
    'snack-bar': {
      en: 'snack bars, ~bar',
      de: 'Snackriegel, ~Riegel',
      usual: '180 g',
      themes: ['lunchbox'],
      icon: 'chocolate-bar',
    },
    'cereal-bar': {
      en: 'cereal bars, granola bars, muesli bars, oat bars, breakfast bars, chewy bars, crispy rice treats, crispy rice squares, oat slice @AU',
      de: 'Müsliriegel, Getreideriegel, Haferriegel, Cerealienriegel',
      brands:
        'Nature Valley, Rice Krispies Treats, !Fibre One, Fiber One, LCMs, Brunch Bar, Rice Krispies Squares, Quaker Chewy, Quaker Dipps, Nutri-Grain @US @CA @GB, !Corny',
      parent: 'snack-bar',
      pieceGrams: 28,
    },
    'protein-bar': {
      en: 'protein bars, energy bars, nutrition bars, protein balls, energy balls',
      de: 'Proteinriegel, Eiweißriegel, Energieriegel',
      brands: 'Clif, Grenade, Barebells, RXBAR, PowerBar, Trek',
      parent: 'snack-bar',
      usual: '60 g',
    },
    'fruit-bar': {
      en: 'fruit bars, date bars',
      de: 'Fruchtriegel, Fruchtschnitte, Früchteriegel',
      brands: 'Nakd, Lärabar',
      parent: 'snack-bar',
    },
    'nut-bar': {
      en: 'nut bars, sesame snaps, sesame bars',
      de: 'Nussriegel, Sesamriegel, Erdnussriegel',
      brands: 'Eat Natural',
      parent: 'snack-bar',
    },
    'fruit-snack': {
      en: 'fruit snacks, fruit flavored snacks, fruit leather, fruit strips, fruit straps',
      de: 'Fruchtsnack',
      brands: 'Fruit Roll-Ups, Gushers, Fruit by the Foot, Fruit Winders, Bear Yoyos',
      usual: '150 g',
      themes: ['lunchbox'],
      icon: 'candy',
    },
  },
};
