import type { Aisle } from '../entry';

export const pastaAndNoodles: Aisle = {
  defaults: {
    category: 'pantry',
    usual: '500 g',
    icon: 'spaghetti',
    themes: ['quick-dinner'],
    role: 'ingredient',
    plain: true,
  },
  kinds: {
    pasta: {
      en: 'pasta, pasta shapes, >gigli, >casarecce, >radiatori, >trofie, >gemelli, >campanelle, >mafalde, >strozzapreti, >cellentani, >trottole, >elbows',
      de: 'Nudeln, Pasta, Teigwaren, Hartweizennudeln, Eiernudeln, >Fleckerl, >Gemelli, >Casarecce, >Girandole, >Riccioli, >Gabelspaghetti',
      role: 'product',
      madeOf: ['egg', 'semolina', 'pasta', 'noodle'],
    },
    spaghetti: {
      en: 'spaghetti, spaghettini, spaghettoni, spaghetti pasta',
      de: 'Spaghetti, Spagetti, Spaghettini, Spaghettoni',
      parent: 'pasta',
    },
    penne: {
      en: 'penne, penne rigate, pennette, mostaccioli, penne pasta',
      de: 'Penne, Penne Rigate',
      parent: 'pasta',
    },
    fusilli: {
      en: 'fusilli, rotini, pasta spirals, pasta twists, spirali, ~spirals, fusilli pasta',
      de: 'Fusilli, Spiralnudeln, Spirelli, Spiralen, Eliche, Fusilloni, Korkenziehernudeln',
      parent: 'pasta',
    },
    macaroni: {
      en: 'macaroni, elbow macaroni, elbow pasta, cavatappi, macaroni pasta',
      de: 'Makkaroni, Maccheroni, Hörnchennudeln, Maccaroni, Hörnli, Hörnchen @AT',
      parent: 'pasta',
    },
    rigatoni: {
      en: 'rigatoni, >tortiglioni, >ziti, >paccheri, >rigatoni pasta',
      de: 'Rigatoni, Tortiglioni',
      parent: 'pasta',
    },
    farfalle: {
      en: 'farfalle, bow tie pasta, pasta bows, farfalle pasta',
      de: 'Farfalle, Schmetterlingsnudeln',
      parent: 'pasta',
    },
    tagliatelle: {
      en: 'tagliatelle, >fettuccine, >fettucine, >pappardelle, >tagliatelle pasta',
      de: 'Tagliatelle, Bandnudeln, Fettuccine, Pappardelle',
      parent: 'pasta',
    },
    linguine: {
      en: 'linguine, linguini, linguine pasta',
      de: 'Linguine, Bavette',
      parent: 'pasta',
    },
    bucatini: { en: 'bucatini, bucatini pasta', de: 'Bucatini', parent: 'pasta' },
    'angel-hair': {
      en: 'angel hair, angel hair pasta, capellini',
      de: 'Capellini',
      parent: 'pasta',
    },
    'pasta-shell': {
      en: 'pasta shells, conchiglie, conchiglioni, shell pasta, jumbo shells',
      de: 'Muschelnudeln, Conchiglie',
      parent: 'pasta',
    },
    orecchiette: { en: 'orecchiette, orecchiette pasta', de: 'Orecchiette', parent: 'pasta' },
    orzo: { en: 'orzo, risoni, orzo pasta', de: 'Orzo, Kritharaki, Risoni', parent: 'pasta' },
    'soup-pasta': {
      en: 'soup pasta, ditalini, pastina, stelline, alphabet pasta',
      de: 'Suppennudeln, Fadennudeln, Buchstabennudeln',
      parent: 'pasta',
    },
    'lasagne-sheet': {
      en: 'lasagne sheets, lasagna sheets, lasagna noodles, lasagne pasta, lasagna pasta, oven ready lasagna, pasta sheets, lasagne pasta sheets',
      de: 'Lasagneplatten, Lasagneblätter',
      role: 'product',
      madeOf: ['egg', 'semolina', 'pasta', 'noodle'],
    },
    cannelloni: { en: 'cannelloni, manicotti', de: 'Cannelloni', usual: '250 g' },
    'filled-pasta': {
      en: 'filled pasta, stuffed pasta',
      de: 'gefüllte Nudeln, gefüllte Pasta',
      role: 'product',
      plain: false,
      usual: '300 g',
    },
    tortellini: {
      en: 'tortellini, tortelloni, cappelletti, tortellini pasta',
      de: 'Tortellini, Tortelloni, Cappelletti',
      parent: 'filled-pasta',
    },
    ravioli: {
      en: 'ravioli, agnolotti, girasoli, mezzelune, ravioli pasta',
      de: 'Ravioli, Girasoli',
      parent: 'filled-pasta',
    },
    gnocchi: {
      en: 'gnocchi, gnocchi pasta',
      de: 'Gnocchi',
      role: 'product',
      madeOf: ['potato', 'pasta'],
    },
    spaetzle: {
      en: 'spaetzle',
      de: 'Spätzle, Knöpfle, Eierspätzle, Nockerl',
      role: 'product',
      madeOf: ['egg', 'semolina', 'pasta', 'noodle'],
    },
    'potato-noodle': { en: 'potato noodles', de: 'Schupfnudeln' },
    noodle: {
      en: 'noodles, stir fry noodles, wok noodles, hokkien noodles',
      de: 'Asia-Nudeln, Woknudeln, Mie-Nudeln',
      role: 'product',
      madeOf: ['egg', 'semolina', 'pasta', 'noodle'],
      usual: '300 g',
      icon: 'steaming-bowl',
    },
    'egg-noodle': { en: 'egg noodles', de: 'Mie-Eiernudeln', parent: 'noodle' },
    'rice-noodle': {
      en: 'rice noodles, rice vermicelli, rice stick noodles, vermicelli, pad thai noodles',
      de: 'Reisnudeln, Reisbandnudeln',
      parent: 'noodle',
    },
    udon: { en: 'udon, udon noodles', de: 'Udon, Udon-Nudeln', parent: 'noodle' },
    soba: { en: 'soba, soba noodles', de: 'Soba, Soba-Nudeln', parent: 'noodle' },
    'glass-noodle': {
      en: 'glass noodles, bean thread noodles',
      de: 'Glasnudeln',
      parent: 'noodle',
    },
    'konjac-noodle': {
      en: 'konjac noodles, shirataki',
      de: 'Konjaknudeln, Shirataki',
      parent: 'noodle',
    },
    'instant-noodle': {
      en: 'instant noodles, ramen, ramen noodles, cup noodles, noodle cup, noodle pot, noodle bowl, ramyun, mi goreng, ramen noodle soup, 2 minute noodles',
      de: 'Instantnudeln, Ramen, Nudelsnack, Cup Nudeln',
      brands:
        '!Pot Noodle, !Super Noodles, Maruchan, Indomie, Nongshim, Buldak, !YumYum @DE @AT @CH, !=Naked Noodle',
      parent: 'noodle',
      role: 'product',
      plain: false,
      usual: '100 g',
      forms: ['dried'],
    },
  },
};
