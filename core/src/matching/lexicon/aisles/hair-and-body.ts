import type { Aisle } from '../entry';

export const hairAndBody: Aisle = {
  defaults: { category: 'drugstore', usual: '250 ml', icon: 'lotion-bottle' },
  kinds: {
    shampoo: {
      en: 'shampoo',
      de: 'Shampoo, Haarshampoo, Haarwaschmittel',
      brands:
        'Head & Shoulders, Pantene, Herbal Essences, TRESemmé, Elvive, Elvital, Schauma, Fructis, Guhl, Alpecin, Alberto Balsam, Sunsilk, Glem Vital, Wahre Schätze, Selsun Blue, Plantur',
      usual: '400 ml',
    },
    conditioner: {
      en: 'conditioner, hair conditioner',
      de: 'Spülung, Haarspülung, Conditioner',
      usual: '400 ml',
    },
    'dry-shampoo': { en: 'dry shampoo', de: 'Trockenshampoo', brands: 'Batiste', usual: '200 ml' },
    'hair-treatment': {
      en: 'hair mask, hair treatment, >hair oil, >hair serum, hair food, detangler, heat protection spray, heat protectant',
      de: 'Haarkur, Haarmaske, >Haaröl, >Haarwasser, Intensivkur, Hitzeschutzspray, Hitzeschutzlotion, ~Kur',
    },
    hairspray: {
      en: 'hairspray, freeze spray, finishing spray',
      de: 'Haarspray, Haarlack',
      brands: 'Elnett, Drei Wetter Taft, Silvikrin',
    },
    'hair-gel': {
      en: 'hair gel, styling gel, >hair wax, >hair clay, >pomade, >styling cream, >curl cream, >styling paste, >styling wax, >hair paste, hold gel',
      de: 'Haargel, >Haarwachs, Stylinggel',
      brands: 'Brylcreem',
      usual: '150 ml',
    },
    'hair-mousse': {
      en: 'hair mousse, styling mousse, volume mousse, curl mousse',
      de: 'Schaumfestiger, Haarschaum',
    },
    'hair-dye': {
      en: 'hair dye, hair colour, hair color, root touch up, permanent colour, permanent color, colouration',
      de: 'Haarfarbe, Coloration, Haartönung, Blondierung, Aufheller',
      brands:
        "Nice'n Easy, Nutrisse, Just For Men, Poly Palette, Clairol, Garnier Olia, Casting Crème Gloss, Magic Retouch, ColorSilk, Schwarzkopf Diadem",
      usual: '1 piece',
    },
    hairbrush: {
      en: 'hairbrush, comb, paddle brush',
      de: 'Haarbürste, Haarkamm',
      brands: 'Tangle Teezer',
      usual: '1 piece',
    },
    'hair-tie': {
      en: 'hair ties, hair bands, hair clips, scrunchies, bobby pins',
      de: 'Haargummis, Haarspangen, Haarreif, Zopfhalter, Zopfgummis',
      usual: '10 piece',
      icon: 'ribbon',
    },
    'shower-gel': {
      en: 'shower gel, body wash, shower cream, shower creme, shower oil, shower foam',
      de: 'Duschgel, Duschbad, Cremedusche, Pflegedusche, Duschcreme, Duschschaum, ~Dusche',
      brands: 'Radox, Original Source, Duschdas, Sanex',
      icon: 'shower',
    },
    soap: { en: 'soap', de: 'Seife', brands: 'Imperial Leather, Irish Spring', icon: 'soap' },
    'bar-soap': {
      en: 'bar soap, soap bar, beauty bar',
      de: 'Stückseife, Seifenstück, feste Seife, Kernseife',
      parent: 'soap',
      usual: '200 g',
    },
    'hand-soap': {
      en: 'hand soap, hand wash, liquid soap',
      de: 'Flüssigseife, Handseife, Cremeseife',
      brands: 'Carex, Softsoap',
      parent: 'soap',
    },
    'hand-sanitiser': {
      en: 'hand sanitiser, hand sanitizer, hand gel',
      de: 'Handdesinfektion, Handgel',
      brands: 'Purell',
      usual: '100 ml',
    },
    'bubble-bath': {
      en: 'bubble bath, bath foam, bath soak, bath oil, bath milk, bath cream',
      de: 'Schaumbad, Badezusatz, Badeöl, Cremebad, Kräuterbad, Wellnessbad, Erkältungsbad, Pflegebad, Entspannungsbad',
      usual: '500 ml',
      icon: 'bathtub',
    },
    'bath-salt': {
      en: 'bath salts, >epsom salts, >bath bomb',
      de: 'Badesalz, Badekugel, Badekristalle, Badebombe',
      usual: '500 g',
      icon: 'bathtub',
    },
    'bath-sponge': {
      en: 'bath sponge, shower puff, loofah, baby sponges, body puff, exfoliating sponge',
      de: 'Badeschwamm, Duschschwamm',
      usual: '1 piece',
      icon: 'sponge',
    },
    'essential-oil': {
      en: 'essential oil, >tea tree oil, >eucalyptus oil, >massage oil, >lavender oil, >tea tree spray',
      de: 'ätherisches Öl, >Teebaumöl, >Massageöl',
      usual: '30 ml',
    },
    deodorant: {
      en: 'deodorant, antiperspirant, body spray, roll on, anti-perspirant',
      de: 'Deo, Deodorant, Deospray, Deoroller, Deostick, Antitranspirant',
      brands:
        'Lynx, Axe, Rexona, Old Spice, Right Guard, Mitchum, Speed Stick, 8x4, Degree @US @CA, Lady Speed Stick, Hidrofugal, !Sure @GB @IE',
      usual: '150 ml',
    },
    'body-lotion': {
      en: 'body lotion, lotion, body milk, body cream, >body butter, >body oil, body yogurt, >skincare oil, >skin oil, body moisturiser, body moisturizer',
      de: 'Bodylotion, Körperlotion, Körpermilch, Körpercreme, Körperbutter, >Körperöl, Hautcreme, Pflegecreme, ~Lotion, >Pflegeöl, >Hautöl',
      brands: 'Aveeno, E45, Jergens, Eucerin, Bio-Oil @GB @AU @US @CA',
    },
    'body-scrub': { en: 'body scrub, face scrub, facial scrub, exfoliator, ~scrub', de: 'Peeling' },
    'hand-cream': {
      en: 'hand cream, hand lotion',
      de: 'Handcreme, Handbalsam',
      brands: "O'Keeffe's, =Kamill",
      usual: '75 ml',
    },
    'foot-cream': {
      en: 'foot cream, heel balm, foot spray',
      de: 'Fußcreme, Fußbalsam, Fußbutter, Fußmaske, Hornhautcreme',
      usual: '75 ml',
    },
    moisturiser: {
      en: 'moisturiser, moisturizer, face cream, >day cream, >night cream, moisturising cream, moisturizing cream, >eye cream, skin cream, wrinkle cream, gel cream, facial cream',
      de: 'Gesichtscreme, Feuchtigkeitscreme, Tagescreme, >Nachtcreme, >Augencreme, Tagespflege, Nachtpflege, Gesichtspflege, Feuchtigkeitspflege, Antifaltencreme, Cremegel, Gesichtsfluid',
      brands: 'Olay, CeraVe, Cetaphil, Revitalift, Nivea Soft, Nivea Creme',
      usual: '50 ml',
    },
    'face-serum': {
      en: 'face serum, serum, facial oil',
      de: 'Gesichtsserum, Serum, Gesichtsöl',
      usual: '30 ml',
    },
    'face-cleanser': {
      en: 'face wash, facial wash, cleanser, cleansing milk, cleansing gel, cleansing foam, cleansing balm, cleansing oil, clarifying wash, =gel wash, =foaming wash',
      de: 'Waschgel, Reinigungsmilch, Gesichtsreinigung, Reinigungsschaum, Waschlotion, Reinigungslotion',
      brands: 'Clearasil',
      usual: '150 ml',
    },
    'micellar-water': {
      en: 'micellar water, cleansing water',
      de: 'Mizellenwasser, Reinigungswasser',
      parent: 'face-cleanser',
      also: ['makeup-remover'],
      usual: '400 ml',
    },
    'makeup-remover': {
      en: 'makeup remover, eye makeup remover',
      de: 'Make-up-Entferner, Abschminke, Abschminkmittel',
    },
    'face-toner': { en: 'facial toner, ~toner', de: 'Gesichtswasser' },
    'face-wipe': {
      en: 'face wipes, facial wipes, cleansing wipes, makeup wipes, makeup remover wipes',
      de: 'Abschminktücher',
      also: ['makeup-remover'],
      usual: '25 piece',
    },
    'face-mask': {
      en: 'face mask, sheet mask, clay mask, eye patches, pimple patches, peel off mask, nose strips, pore strips, mud mask, blemish patches, acne patches, tissue mask, ~mask',
      de: 'Gesichtsmaske, Tuchmaske, Augenpads, Feuchtigkeitsmaske, Peel-Off-Maske, Reinigungsmaske, ~Maske',
      usual: '1 piece',
    },
    'lip-balm': {
      en: 'lip balm, lip butter, lip care',
      de: 'Lippenpflege, Lippenbalsam, Lippenpflegestift, Lippenpomade',
      brands: 'Labello, ChapStick, Carmex, Blistex',
      usual: '1 piece',
      icon: 'lipstick',
    },
    'petroleum-jelly': {
      en: 'petroleum jelly',
      de: 'Vaseline, Melkfett',
      brands: 'Vaseline, Aquaphor',
      usual: '100 ml',
    },
    sunscreen: {
      en: 'sunscreen, sun cream, sun lotion, sunblock, sun spray, sun milk, sunscreen lotion, ~spf, spf lotion, sun protection, sun care',
      de: 'Sonnencreme, Sonnenmilch, Sonnenspray, Sonnenschutz, Sonnenöl, ~LSF',
      brands:
        'Ambre Solaire, Banana Boat, Coppertone, Piz Buin, Hawaiian Tropic, Cancer Council, Nivea Sun, Sundance @DE @AT, Soltan, Ombrelle',
      usual: '200 ml',
      icon: 'sun',
    },
    'after-sun': {
      en: 'after sun, aloe vera gel',
      de: 'After Sun, Après-Lotion',
      usual: '200 ml',
      icon: 'sun',
    },
    'self-tan': {
      en: 'self tan, fake tan, tanning mousse, tanning water',
      de: 'Selbstbräuner',
      brands: 'St. Tropez, Bondi Sands',
      usual: '200 ml',
      icon: 'sun',
    },
    'cotton-wool': {
      en: 'cotton wool, cotton balls',
      de: 'Wattebällchen, ~Watte',
      usual: '80 piece',
      icon: 'cloud',
    },
    'cotton-pad': {
      en: 'cotton pads, cotton wool pads, cotton rounds, makeup pads, makeup rounds, cosmetic pads',
      de: 'Wattepads, Watterondellen',
      parent: 'cotton-wool',
    },
    'cotton-bud': {
      en: 'cotton buds, cotton swabs, cotton wool buds, =cotton tips',
      de: 'Wattestäbchen',
      brands: 'Q-tips',
      usual: '200 piece',
      icon: 'ear',
    },
  },
};
