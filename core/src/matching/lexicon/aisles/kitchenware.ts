import type { Aisle } from '../entry';

export const kitchenware: Aisle = {
  defaults: { category: 'other', usual: '1 piece', icon: 'fork-and-knife-with-plate' },
  kinds: {
    'frying-pan': {
      en: 'frying pan, fry pan, ~skillet, ~wok, ~pan',
      de: 'Bratpfanne, Grillpfanne, Wokpfanne, Pfannenset',
      brands: 'Tefal, T-fal',
      icon: 'cooking',
    },
    saucepan: {
      en: 'saucepan, cooking pot, casserole dish, dutch oven, cookware, pan set, milk pan',
      de: 'Kochtopf, Kochtöpfe, Topfset, Bräter, Stielkasserolle, Milchtopf',
      icon: 'pot-of-food',
    },
    bakeware: {
      en: 'bakeware, >baking tray, >baking sheet, >cookie sheet, >cake tin, >cake pan, >loaf tin, >loaf pan, >muffin tray, >muffin pan, >roasting tin, >baking dish, >pie dish, >oven tray, >pizza stone, >pizza tray',
      de: 'Backform, >Backblech, >Springform, >Kastenform, >Auflaufform, >Muffinform, >Pizzastein, >Tortenring',
    },
    'kitchen-knife': {
      en: 'kitchen knife, knife, knives, knife block',
      de: 'Messer, Küchenmesser, Messerblock',
      icon: 'kitchen-knife',
    },
    'chopping-board': {
      en: 'chopping board, cutting board, serving board',
      de: 'Schneidebrett, Schneidbrett',
    },
    'kitchen-utensil': {
      en: 'kitchen utensils, utensils, >spatula, >whisk, >tongs, >ladle, >masher, >rolling pin, >garlic press, >pizza cutter, >cookie cutter, >squeezer, >ice cream scoop, >vegetable peeler, >potato peeler, ~>slicer',
      de: 'Küchenhelfer, >Pfannenwender, >Schneebesen, >Kochlöffel, >Grillzange, >Nudelholz, >Knoblauchpresse, >Zitruspresse, >Sparschäler, >Ausstecher, >Eierschneider, >Zitronenpresse, >Burgerpresse, >Kartoffelpresse, >Nussknacker, >Fleischklopfer, >Teigschaber, >Teesieb',
      icon: 'spoon',
    },
    grater: { en: 'grater', de: 'Reibe, Gemüsehobel' },
    'spice-mill': {
      en: 'spice mill, salt and pepper mills, spice rack, pestle and mortar',
      de: 'Gewürzmühle, Gewürzregal, Mörser',
      icon: 'salt',
    },
    'ice-cube-tray': { en: 'ice cube tray, ice lolly moulds', de: 'Eiswürfelform', icon: 'ice' },
    colander: { en: 'colander, sieve, strainer, salad spinner', de: 'Sieb, Salatschleuder' },
    'can-opener': {
      en: 'can opener, tin opener, >bottle opener, >corkscrew',
      de: '>Dosenöffner, >Flaschenöffner, >Korkenzieher',
    },
    'measuring-jug': { en: 'measuring jug, measuring cups, measuring spoons', de: 'Messbecher' },
    'weighing-scale': {
      en: 'kitchen scales, bathroom scales, ~=scales',
      de: 'Küchenwaage, Personenwaage, Waage',
      icon: 'balance-scale',
    },
    cutlery: {
      en: 'cutlery, flatware, forks, spoons, teaspoons',
      de: 'Besteck, Besteckset, Gabeln, ~Löffel',
      icon: 'fork-and-knife',
    },
    crockery: {
      en: 'crockery, dinnerware, dinner set, dinner plates, side plates, cereal bowl, mixing bowl, serving bowl, butter dish, gravy boat, ~plates',
      de: 'Geschirr, Tafelservice, Kombiservice, Speiseteller, Müslischale, Butterdose, ~Schüssel, ~Teller',
    },
    'egg-cup': { en: 'egg cup, egg timer', de: 'Eierbecher, Eieruhr' },
    mug: {
      en: 'coffee mug, travel mug, coffee cups, teacup, ?mug',
      de: 'Kaffeebecher, Kaffeetasse, Teetasse, Thermobecher, ?Tasse',
      icon: 'hot-beverage',
    },
    'drinking-glass': {
      en: 'drinking glasses, wine glasses, beer glasses, pint glass, gin glass, champagne flutes, tumbler, glassware, =prosecco glass, =prosecco glasses, =champagne glass, =champagne glasses, champagne saucer, =whisky glasses, =cocktail glass, =cocktail glasses, shot glasses',
      de: 'Trinkglas, Trinkgläser, Weinglas, Weingläser, Bierglas, Biergläser, Sektgläser',
      icon: 'tumbler-glass',
    },
    teapot: {
      en: 'teapot, cafetiere, french press, carafe, juice jug, =water jug, water pitcher, water dispenser',
      de: 'Glasteekanne, Kaffeekanne, Kaffeebereiter, Karaffe',
      icon: 'teapot',
    },
    'drinking-bottle': {
      en: 'drinking bottle, ?drink bottle, reusable water bottle, insulated water bottle, steel water bottle, ~flask, plastic water bottle',
      de: 'Trinkflasche, Thermoskanne, Isolierkanne, Isolierflasche',
      brands: 'Thermos',
    },
    'food-container': {
      en: 'food containers, food storage containers, ~lunch box, bread bin, bread box, mason jars, storage jar, lunch bag',
      de: 'Frischhaltedose, Vorratsdose, Brotdose, Brotkasten, Einmachglas, Einmachgläser',
      brands: 'Tupperware, Sistema, Rubbermaid',
      icon: 'bento-box',
    },
    'tea-towel': {
      en: 'tea towels, dish towels, kitchen towels @US @CA',
      de: 'Geschirrtuch, Geschirrtücher',
    },
    'oven-glove': {
      en: 'oven gloves, oven mitts, pot holder, apron',
      de: 'Topflappen, Ofenhandschuh, Schürze',
      icon: 'gloves',
    },
  },
};
