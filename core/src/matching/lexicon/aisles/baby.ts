import type { Aisle } from '../entry';

export const baby: Aisle = {
  defaults: { category: 'baby', usual: '1 piece', icon: 'baby-bottle' },
  kinds: {
    nappy: {
      en: 'nappies, nappy, diapers',
      de: 'Windeln, Windel',
      brands:
        'Pampers, Huggies, Luvs, BabyLove, Rascals, Swaddlers, Little Movers, Little Snugglers, Baby-Dry, Millie Moon',
      usual: '44 piece',
      icon: 'baby',
    },
    'nappy-pant': {
      en: 'nappy pants, training pants, diaper pants, pull ups, pyjama pants',
      de: 'Windelhosen, Windelpants, Höschenwindeln',
      brands: 'DryNites, Goodnites, Ninjamas, Easy Ups',
      parent: 'nappy',
      usual: '30 piece',
      secondary: true,
    },
    'swim-nappy': {
      en: 'swim nappies, swim diapers, swim pants',
      de: 'Schwimmwindeln',
      brands: 'Little Swimmers',
      usual: '12 piece',
      icon: 'baby',
    },
    'baby-wipe': {
      en: 'baby wipes, wipes, wet wipes, water wipes',
      de: 'Feuchttücher, Feuchttuch, Babytücher, Babyfeuchttücher',
      brands: 'WaterWipes',
      usual: '120 piece',
      icon: 'baby',
    },
    'nappy-bag': {
      en: 'nappy bags, nappy sacks, diaper bags',
      de: 'Windelbeutel',
      usual: '100 piece',
      icon: 'baby',
    },
    'changing-mat': {
      en: 'changing mats, changing pads, >bed mats',
      de: 'Wickelunterlagen',
      usual: '10 piece',
      icon: 'baby',
    },
    'nappy-cream': {
      en: 'nappy cream, nappy rash cream, diaper cream, diaper rash cream, barrier cream',
      de: 'Wundschutzcreme, Windelcreme, Babycreme',
      brands: 'Sudocrem, Bepanthen, Desitin, Penaten',
      usual: '100 g',
      icon: 'lotion-bottle',
    },
    'baby-wash': {
      en: 'baby wash, baby bath, >baby shampoo',
      de: 'Babybad, Babyshampoo, Babywaschgel',
      brands: 'Bübchen, Childs Farm',
      usual: '300 ml',
      icon: 'lotion-bottle',
    },
    'baby-lotion': {
      en: '>baby lotion, >baby oil, >baby moisturiser, >baby moisturizer',
      de: 'Babylotion, >Babyöl, Babypflege',
      usual: '300 ml',
      icon: 'lotion-bottle',
    },
    'baby-powder': {
      en: 'baby powder, talcum powder, talc',
      de: 'Babypuder, ?Puder',
      usual: '200 g',
      icon: 'lotion-bottle',
    },
    'baby-formula': {
      en: 'baby formula, infant formula, baby milk, infant milk, formula milk, follow on milk, first milk, ~formula',
      de: 'Babymilch, Anfangsmilch, Folgemilch, Säuglingsnahrung, Säuglingsmilch, Milchnahrung, Pre-Nahrung',
      brands:
        "Aptamil, SMA, Kendamil, Similac, Enfamil, Karicare, Beba, Milumil, Nutramigen, Good Start, Bobbie @US, NAN Optipro, NAN Supreme, NAN Comfort, S-26, a2 Platinum, Bellamy's, Alula, Novalac, Humana, Combiotik, Combiotic, Nannycare",
      usual: '800 g',
    },
    'toddler-milk': {
      en: 'toddler milk, growing up milk, toddler formula',
      de: 'Kindermilch',
      parent: 'baby-formula',
    },
    'baby-food': {
      en: 'baby food, baby meal, toddler meal, baby jars',
      de: 'Babynahrung, Babykost, Beikost, Babygläschen, Gläschen, Babymenü, Juniormenü, Kindermenü',
      brands:
        "Ella's Kitchen, HiPP, Cow & Gate, Gerber, Beech-Nut, Rafferty's Garden, Bebivita, Alete, Little Freddie, Piccolo Organic, Heinz By Nature, Plum Organics, Happy Baby, Earth's Best, Little Bellies, Happy Tot, Happy Family Organics, Once Upon a Farm, Serenity Kids, Sprout Organic, Cerebelly, Baby Gourmet, Love Child, Heinz Baby, Heinz for Baby, Heinz Little Kids, Only Organic, Baby Bellies, Bubs Organic, CUB Organic, Smiling Tums, Whole Kids, Babease, For Aisha, Holle, Löwenzahn Organics, Pumpkin Organics, FruchtBar, Alnatura Baby, NaturNes",
      usual: '190 g',
    },
    'baby-pouch': {
      en: 'baby food pouch, baby pouches, baby puree, fruit pouches',
      de: 'Quetschie, Quetschbeutel',
      brands: 'Freche Freunde',
      parent: 'baby-food',
      usual: '100 g',
    },
    'baby-cereal': {
      en: 'baby cereal, baby porridge, baby rice, infant cereal',
      de: 'Babybrei, Milchbrei, Getreidebrei, Abendbrei, Gute-Nacht-Brei',
      brands: 'Milupa, Cerelac, Farex',
      parent: 'baby-food',
      usual: '250 g',
    },
    'baby-snack': {
      en: 'baby snacks, toddler snacks, baby biscuits, baby rusks, baby puffs, teething wafers',
      de: 'Babykekse, Kinderkekse, Babyzwieback',
      brands: "Organix, Kiddylicious, Farley's, Baby Mum-Mum, Lil' Crunchies, Gerber Puffs",
      parent: 'baby-food',
      usual: '50 g',
    },
    'baby-drink': {
      en: '=baby juice, =baby water',
      de: 'Babywasser, Babysaft, Babytee',
      usual: '500 ml',
    },
    'baby-bottle': {
      en: 'baby bottle, feeding bottle, teats, sippy cup',
      de: 'Babyflasche, Trinklernbecher, Trinksauger',
      brands: "Tommee Tippee, Avent, NUK, Dr. Brown's",
    },
    dummy: {
      en: 'dummy, dummies, pacifiers, soothers, teether',
      de: 'Schnuller, Beruhigungssauger, Beißring',
      usual: '2 piece',
    },
    'nursing-pad': { en: 'nursing pads, breast pads', de: 'Stilleinlagen', usual: '30 piece' },
    'breast-pump': { en: 'breast pump', de: 'Milchpumpe' },
    'baby-bib': {
      en: 'baby bibs, muslin squares, ~bibs',
      de: 'Lätzchen, Spucktücher',
      icon: 'baby',
    },
    pushchair: { en: 'pushchair, stroller, pram, buggy', de: 'Kinderwagen, Buggy', icon: 'baby' },
    'child-seat': {
      en: 'car seat, booster seat, high chair',
      de: 'Kindersitz, Hochstuhl, Babyschale',
      icon: 'seat',
    },
  },
};
