import type { Aisle } from '../entry';

export const cleaning: Aisle = {
  defaults: { category: 'household', usual: '1 piece', icon: 'sponge', themes: ['cleaning'] },
  kinds: {
    cleaner: {
      en: 'cleaner, cleaning products, cleaning supplies, household cleaner',
      de: 'Reiniger, Putzmittel, Reinigungsmittel, Reinigungsspray',
      brands:
        'Cif, Flash, Mr Muscle, Mr. Clean, Meister Proper, Ajax, Cillit Bang, Pine-Sol, Fabuloso, Frosch, Bref, Astonish',
      umbrella: true,
      usual: '750 ml',
      icon: 'bubbles',
    },
    'all-purpose-cleaner': {
      en: 'all purpose cleaner, multi purpose cleaner, surface cleaner, surface spray, cleaning spray, multipurpose spray, surface cleanser',
      de: 'Allzweckreiniger, Universalreiniger, Allesreiniger, Neutralreiniger',
      parent: 'cleaner',
    },
    'kitchen-cleaner': {
      en: 'kitchen cleaner, kitchen spray, degreaser',
      de: 'Küchenreiniger, Fettlöser',
      brands: 'Elbow Grease',
      parent: 'cleaner',
    },
    'bathroom-cleaner': {
      en: 'bathroom cleaner, bathroom spray, shower cleaner, shower spray',
      de: 'Badreiniger',
      brands: 'Scrubbing Bubbles',
      parent: 'cleaner',
    },
    'glass-cleaner': {
      en: 'glass cleaner, window cleaner, glass cleaning spray, window spray',
      de: 'Glasreiniger, Fensterreiniger',
      brands: 'Windex, Windolene, Sidolin',
      parent: 'cleaner',
    },
    'floor-cleaner': {
      en: 'floor cleaner',
      de: 'Bodenreiniger, Parkettreiniger, Bodenpflege',
      parent: 'cleaner',
    },
    'cream-cleaner': {
      en: 'cream cleaner, scouring cream, cleaning paste',
      de: 'Scheuermilch, Scheuerpulver, Putzstein',
      brands: 'Viss, Bar Keepers Friend, The Pink Stuff',
      parent: 'cleaner',
    },
    'toilet-cleaner': {
      en: 'toilet cleaner, toilet bowl cleaner, toilet gel',
      de: 'WC-Reiniger, Toilettenreiniger, Kloreiniger, WC-Gel',
      brands: 'Harpic, Toilet Duck, WC-Ente',
      parent: 'cleaner',
      icon: 'toilet',
    },
    'toilet-block': {
      en: 'toilet block, rim block, cistern block',
      de: 'WC-Stein, Duftspüler, WC-Spüler, Klostein',
      brands: 'Bloo, WC Frisch',
      usual: '2 piece',
      icon: 'toilet',
    },
    'oven-cleaner': {
      en: 'oven cleaner, grill cleaner, hob cleaner',
      de: 'Backofenreiniger, Grillreiniger, Backofenspray',
      brands: 'Oven Pride, Easy-Off',
      usual: '500 ml',
    },
    'drain-cleaner': {
      en: 'drain cleaner, unblocker, clog remover',
      de: 'Rohrreiniger, Abflussreiniger',
      brands: 'Drano, Liquid-Plumr, Rorax',
      usual: '500 ml',
    },
    'carpet-cleaner': {
      en: 'carpet cleaner, carpet shampoo, upholstery cleaner',
      de: 'Teppichreiniger, Teppichschaum, Polsterreiniger',
      usual: '500 ml',
    },
    descaler: {
      en: 'descaler, limescale remover',
      de: 'Entkalker, Kalkreiniger',
      brands: 'Viakal, Antikal, Durgol',
      usual: '500 ml',
    },
    'mould-remover': {
      en: 'mould remover, mold remover, mildew remover',
      de: 'Schimmelentferner',
      usual: '500 ml',
    },
    'cleaning-vinegar': { en: 'cleaning vinegar', de: 'Essigreiniger, Putzessig', usual: '1 l' },
    'washing-soda': { en: 'washing soda, soda crystals, borax', de: 'Waschsoda', usual: '500 g' },
    bleach: {
      en: 'bleach',
      de: 'Bleiche, Bleichmittel, Chlorreiniger',
      brands: 'Domestos, Clorox, DanKlorix, White King',
      usual: '1 l',
      icon: 'bubbles',
    },
    disinfectant: {
      en: 'disinfectant, disinfectant spray, antibacterial spray',
      de: 'Desinfektionsmittel, Desinfektionsspray, Hygienespray',
      brands: 'Dettol, Lysol, Zoflora, Sagrotan, Pine O Cleen, Glen 20',
      usual: '500 ml',
    },
    'cleaning-wipe': {
      en: 'cleaning wipes, disinfecting wipes, disinfectant wipes, antibacterial wipes, surface wipes, floor wipes',
      de: 'Reinigungstücher, Allzwecktücher, Bodentücher, Desinfektionstücher, Hygienetücher',
      usual: '80 piece',
    },
    'furniture-polish': {
      en: 'furniture polish, ~polish',
      de: 'Möbelpolitur, Möbelpflege',
      brands: 'Pledge, Mr Sheen',
      usual: '300 ml',
    },
    'shoe-polish': {
      en: 'shoe polish, shoe cream',
      de: 'Schuhcreme, Schuhpflege, Imprägnierspray',
      usual: '75 ml',
      icon: 'mans-shoe',
    },
    sponge: {
      en: 'scourers, sponge scourers, scouring pads, scrub sponges, >steel wool, >magic eraser, kitchen sponges, dish sponges, washing up sponges, cleaning sponges, ~sponges',
      de: 'Schwamm, Schwämme, Spülschwamm, Topfreiniger, Topfkratzer, Schmutzradierer',
      brands: 'Scotch-Brite, Scrub Daddy, Brillo, Spontex',
      usual: '6 piece',
    },
    'cleaning-cloth': {
      en: 'cleaning cloths, dishcloths, microfibre cloths, microfiber cloths, dusters, ~cloths, cleaning rags',
      de: 'Putztücher, Putztuch, Putzlappen, Spültücher, Schwammtücher, Schwammtuch, Mikrofasertücher, Mikrofasertuch, Staubtücher, Staubwedel, Universaltücher, Allzwecktuch, Bodentuch, Spüllappen, Wischtuch, Wischtücher',
      brands: 'Chux, J Cloth',
      usual: '5 piece',
    },
    'rubber-glove': {
      en: 'rubber gloves, household gloves, washing up gloves, disposable gloves, nitrile gloves, latex gloves',
      de: 'Gummihandschuhe, Haushaltshandschuhe, Einmalhandschuhe, Einweghandschuhe',
      icon: 'gloves',
    },
    mop: {
      en: 'mop, mop refill',
      de: 'Wischmopp, Mopp, Bodenwischer, Wischbezug',
      brands: 'Swiffer, Vileda',
      icon: 'broom',
    },
    broom: {
      en: 'broom, >dustpan, >dustpan and brush',
      de: 'Besen, Kehrgarnitur, Handfeger',
      icon: 'broom',
    },
    'dish-brush': {
      en: 'dish brush, washing up brush, scrubbing brush',
      de: 'Spülbürste, Scheuerbürste',
      brands: 'Dishmatic',
    },
    'toilet-brush': {
      en: 'toilet brush',
      de: 'WC-Bürste, Klobürste, Toilettenbürste',
      icon: 'toilet',
    },
    'air-freshener': {
      en: 'air freshener, room spray, reed diffuser, fabric freshener, fabric refresher, scented oil, wax melts, odor eliminator',
      de: 'Lufterfrischer, Raumduft, Raumspray, Duftstecker, Textilerfrischer, Duftöl',
      brands: 'Febreze, Air Wick, Glade, Ambi Pur',
      icon: 'blossom',
    },
    'insect-killer': {
      en: 'insect killer, fly spray, fly killer, >ant killer, >ant bait, >moth balls, >mouse trap, >insecticide',
      de: 'Insektenspray, >Ameisenköder, >Mottenschutz, >Fliegenfalle, >Mausefalle, >Mottenfalle, >Fliegenfänger, >Köderdose',
      brands: 'Raid, Mortein, Nexa Lotte',
      icon: 'ant',
    },
  },
};
