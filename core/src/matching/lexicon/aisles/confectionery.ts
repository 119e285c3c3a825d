import type { Aisle } from '../entry';

export const confectionery: Aisle = {
  defaults: { category: 'snacks', usual: '200 g', icon: 'candy' },
  kinds: {
    sweet: {
      en: 'sweets, candy, candies, lollies @AU, confectionery, pick and mix',
      de: 'Süßigkeiten, Süßwaren, Naschzeug, Naschereien',
      brands: "Swizzels, Barratt, Allen's, Nerds, PEZ, Ahoj-Brause, SweeTarts",
    },
    chocolate: {
      en: 'chocolate, chocolate block, block chocolate, ~choc',
      de: 'Schokolade, Tafelschokolade, Schokoladentafel, Schokotafel, Schoki, ~Tafel, ~Schoko',
      brands:
        "Milka, Cadbury, Lindt, Ritter Sport, Hershey's, Toblerone, Tony's Chocolonely, Ghirardelli, Whittaker's, Green & Black's, Schogetten, Moser Roth, Choceur, Fin Carré, Marabou, Zotter, Terry's",
      usual: '100 g',
      icon: 'chocolate-bar',
    },
    'milk-chocolate': {
      en: 'milk chocolate, milk chocolate bar, cadbury dairy milk',
      de: 'Vollmilchschokolade, Milchschokolade, Alpenmilchschokolade',
      brands: 'Dairy Milk, Galaxy, Aero, Yorkie, Freddo',
      parent: 'chocolate',
    },
    'dark-chocolate': {
      en: 'dark chocolate, plain chocolate, dark chocolate bar',
      de: 'Zartbitterschokolade, Bitterschokolade, Edelbitterschokolade, dunkle Schokolade',
      brands: 'Bournville, Old Gold',
      parent: 'chocolate',
    },
    'white-chocolate': {
      en: 'white chocolate, white chocolate bar',
      de: 'weiße Schokolade',
      brands: 'Milkybar, Caramilk',
      parent: 'chocolate',
    },
    'chocolate-bar': {
      en: 'chocolate bars, candy bars',
      de: 'Schokoriegel, Schokoladenriegel, Kinderriegel',
      brands:
        'Twix, Snickers, Mars, KitKat, Milky Way, Bounty, Twirl, Wispa, Crunchie, Double Decker, Curly Wurly, Toffee Crisp, Coffee Crisp, Cherry Ripe, Violet Crumble, Butterfinger, Baby Ruth, 3 Musketeers, Almond Joy, Oh Henry, Kinder Bueno, Kinder Country, Duplo, Balisto, Yogurette, Kinder Schokolade',
      parent: 'chocolate',
      also: ['sweet'],
      usual: '150 g',
    },
    praline: {
      en: 'boxed chocolates, box of chocolates, chocolate box, chocolate truffles, assorted chocolates, selection box, ~pralines',
      de: 'Pralinen, Pralinés, Konfekt, Mozartkugeln, Weinbrandbohnen',
      brands:
        'Lindor, Ferrero Rocher, Raffaello, Mon Chéri, Ferrero Küsschen, Giotto, Toffifee, Merci, Celebrations, Quality Street, Milk Tray, After Eight, Thorntons, Guylian, Russell Stover, Godiva',
      parent: 'chocolate',
      also: ['sweet'],
      usual: '200 g',
      themes: ['party'],
    },
    'chocolate-bite': {
      en: 'chocolate buttons, chocolate candies, chocolate candy, chocolate coins, chocolate raisins, chocolate peanuts',
      de: 'Schokolinsen, Schokobons, Schokokugeln, Schokorosinen, Schokotaler',
      brands:
        "M&M's, Maltesers, Smarties, Minstrels, Revels, Munchies, Rolo, Whoppers, Milk Duds, Choco Crossies",
      parent: 'chocolate',
      also: ['sweet'],
      usual: '150 g',
    },
    'peanut-butter-cup': {
      en: 'peanut butter cups',
      de: 'Erdnussbutter-Cups',
      brands: "Reese's",
      parent: 'chocolate',
      also: ['sweet'],
    },
    'easter-egg': {
      en: 'easter eggs, chocolate eggs, creme eggs, mini eggs, surprise eggs, caramel eggs',
      de: 'Schokoeier, Schokoladeneier, Überraschungsei, Überraschungseier, Ü-Ei, Nougateier, Dragee-Eier',
      brands: 'Kinder Surprise, Kinder Joy, Kinder Überraschung',
      icon: 'chocolate-bar',
    },
    'chocolate-figure': {
      en: 'chocolate bunny, chocolate santa, chocolate reindeer, chocolate figures',
      de: 'Schokohase, Osterhase, Goldhase, Schokoweihnachtsmann, Schokonikolaus, Hohlfigur, ~Weihnachtsmann',
      usual: '100 g',
      icon: 'chocolate-bar',
    },
    'advent-calendar': {
      en: 'advent calendar',
      de: 'Adventskalender, Adventkalender',
      usual: '1 piece',
      icon: 'christmas-tree',
    },
    gummy: {
      en: 'gummy sweets, gummy candy, gummi candy, gummy bears, gummi bears, gummy worms, jelly sweets, wine gums, fruit gums, fruit pastilles, jelly babies, cola bottles, strawberry laces, ~gummies',
      de: 'Fruchtgummi, Gummibärchen, Gummibären, Weingummi, Goldbären',
      brands:
        "Haribo, Trolli, Katjes, Rowntree's, Maynards, Sour Patch Kids, Swedish Fish, Lachgummi, Percy Pig, Squashies, Hitschler",
      parent: 'sweet',
    },
    'jelly-bean': {
      en: 'jelly beans',
      de: 'Geleebohnen',
      brands: 'Jelly Belly, Mike and Ike',
      parent: 'sweet',
    },
    'chewy-sweet': {
      en: 'chewy sweets, chewy candy, fruit chews, taffy, candy corn',
      de: 'Kaubonbons, Kaudragees',
      brands:
        'Skittles, Starburst, Maoam, Mamba, Fruittella, Hi-Chew, Airheads, Tootsie Roll, Fritt',
      parent: 'sweet',
    },
    'boiled-sweet': {
      en: 'boiled sweets, hard candy, sherbet lemons, pear drops, bonbons',
      de: 'Bonbons, Zuckerl, Lutschbonbons',
      brands: "Werther's, nimm2, Jolly Rancher, Life Savers",
      parent: 'sweet',
    },
    lollipop: {
      en: 'lollipops, ~suckers',
      de: 'Lutscher, Lollis, Schlecker',
      brands: 'Chupa Chups, Dum Dums',
      parent: 'sweet',
      icon: 'lollipop',
    },
    liquorice: {
      en: 'liquorice, licorice, allsorts',
      de: 'Lakritz, Lakritze, Lakritzschnecken',
      brands: 'Twizzlers, Red Vines',
      parent: 'sweet',
    },
    toffee: {
      en: 'toffees, chocolate caramels, soft caramels',
      de: 'Toffees, Karamellbonbons, Karamellen',
      brands: 'Storck Riesen',
      parent: 'sweet',
    },
    fudge: { en: 'fudge', de: 'Fudge, Weichkaramell', parent: 'sweet' },
    'chocolate-mint': {
      en: 'after dinner mints, mint thins, mint creams, peppermint patties',
      de: 'Minztäfelchen, Pfefferminztaler',
      brands: 'Junior Mints, Matchmakers',
      parent: 'chocolate',
      also: ['sweet'],
    },
    marshmallow: {
      en: 'marshmallows, mallows',
      de: 'Marshmallows, Mäusespeck, Schaumzucker',
      brands: 'Peeps, Jet-Puffed, Flumps',
      parent: 'sweet',
    },
    'chocolate-marshmallow': {
      en: 'chocolate teacakes, marshmallow teacakes',
      de: 'Schokoküsse, Schokokuss, Schaumküsse, Schwedenbomben, Schokobananen',
      brands: "Dickmann's",
      parent: 'sweet',
    },
    'turkish-delight': { en: 'turkish delight, lokum', de: 'Lokum', parent: 'sweet' },
    nougat: { en: 'nougat, torrone', de: 'türkischer Honig, ~Nougat', parent: 'sweet' },
    brittle: {
      en: 'peanut brittle, nut brittle',
      de: 'Erdnusskrokant, gebrannte Mandeln',
      parent: 'sweet',
    },
    halva: { en: 'halva, halwa', de: 'Halva, Helva', parent: 'sweet' },
    'candy-floss': {
      en: 'candy floss, cotton candy, fairy floss',
      de: 'Zuckerwatte',
      parent: 'sweet',
      usual: '50 g',
    },
    'breath-mint': {
      en: 'breath mints, mint sweets, mint imperials, strong mints, sugar free mints, humbugs, softmints',
      de: 'Pfefferminzbonbons, Minzbonbons, Minzpastillen',
      brands: 'Tic Tac, Mentos, Trebor, Altoids, Ice Breakers, Vivil, Minties',
      parent: 'sweet',
      usual: '50 g',
    },
    'chewing-gum': {
      en: 'chewing gum, gum, bubble gum',
      de: 'Kaugummi',
      brands: "Wrigley's, Orbit, Airwaves, Trident, Hubba Bubba, Dentyne, Juicy Fruit",
      usual: '60 g',
    },
  },
};
