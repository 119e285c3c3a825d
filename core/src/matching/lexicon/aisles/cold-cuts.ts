import type { Aisle } from '../entry';

export const coldCuts: Aisle = {
  defaults: {
    category: 'meat',
    usual: '150 g',
    icon: 'bacon',
    themes: ['lunchbox'],
    role: 'ingredient',
  },
  kinds: {
    'cold-cut': {
      en: 'cold cuts, deli meat, lunch meat, lunchmeat, sliced meat, sandwich meat, cold meat, charcuterie, cured meat, =cooked meat, =cooked meats',
      de: 'Aufschnitt, Wurstaufschnitt, Wurstwaren, Frischwurst, Stangenwurst',
      umbrella: true,
    },
    ham: { en: 'ham', de: 'Schinken', parent: 'cold-cut', usual: '200 g' },
    'cooked-ham': {
      en: 'cooked ham, sliced ham, ham slices, >honey roast ham, >honey ham, >leg ham, deli ham, >smoked ham, >breaded ham, >wiltshire ham, >black forest ham, >virginia ham, >prosciutto cotto',
      de: 'Kochschinken, Hinterschinken, gekochter Schinken, Beinschinken, Toastschinken, Pressschinken, Saftschinken, Backschinken, Prosciutto cotto',
      parent: 'ham',
    },
    prosciutto: {
      en: 'prosciutto, >parma ham, >serrano ham, jamon, >jamon serrano, prosciutto crudo, >iberico ham, >speck',
      de: 'Rohschinken, >Serranoschinken, >Parmaschinken, >Schwarzwälder Schinken, >Katenschinken, >Lachsschinken, >Schinkenspeck, Prosciutto, >Nussschinken, >Serrano, Jamón',
      parent: 'ham',
      usual: '100 g',
    },
    'whole-ham': {
      en: 'whole ham, half ham, spiral ham, spiral sliced ham, half leg ham, ham portion, ham steak',
      de: 'Osterschinken, Rollschinken',
      parent: 'ham',
      usual: '2 kg',
    },
    salami: {
      en: 'salami, salame, >saucisson, >soppressata, >sopressa, >summer sausage, >cervelat, >fuet',
      de: 'Salami, >Cervelatwurst, >Dauerwurst, >Plockwurst, >Kantwurst, >Schlackwurst, >Fuet, >Rohwurst, Salame',
      parent: 'cold-cut',
    },
    pepperoni: { en: 'pepperoni', de: 'Peperonisalami, Peperoniwurst', parent: 'cold-cut' },
    chorizo: {
      en: 'chorizo, chorizo sausage, >nduja, >sucuk',
      de: 'Chorizo, >Sucuk, >Paprikawurst, >Kolbasz',
      parent: 'cold-cut',
    },
    mortadella: {
      en: '>mortadella, >bologna, >baloney, >polony, >strasburg, >garlic sausage, >luncheon sausage',
      de: '>Mortadella, >Lyoner, >Fleischwurst, =>Extrawurst, >Schinkenwurst, >Bierschinken, >Jagdwurst, >Gelbwurst, >Bierwurst, >Pikantwurst, >Geflügelwurst, >Putenwurst, >Käsewurst',
      parent: 'cold-cut',
    },
    'cooked-chicken': {
      en: 'cooked chicken, sliced chicken, =chicken slices, chicken breast slices, sliced chicken breast, cooked chicken breast, roast chicken breast, roasted chicken breast, deli chicken, wafer thin chicken, wafer thin roast chicken, shaved chicken, shredded chicken, chicken roll, rotisserie chicken breast, chicken tikka, chicken tikka slices, shaved chicken breast',
      de: 'Hähnchenaufschnitt, Hähnchenbrustaufschnitt, Geflügelaufschnitt, Hähnchenbrustfiletroulade',
      parent: 'cold-cut',
    },
    'sliced-turkey': {
      en: 'sliced turkey, turkey slices, turkey breast slices, sliced turkey breast, deli turkey, cooked turkey, roasted turkey breast, roast turkey breast, oven roasted turkey, smoked turkey, smoked turkey breast, turkey ham, wafer thin turkey, shaved turkey',
      de: 'Putenaufschnitt, Putenbrustaufschnitt, Putenschinken',
      parent: 'cold-cut',
    },
    'roast-beef': {
      en: 'roast beef, salt beef, =beef slices',
      de: 'Roastbeef, Roastbeefaufschnitt',
      parent: 'cold-cut',
    },
    'roast-pork-slice': {
      en: 'roast pork slices, sliced roast pork, haslet, porchetta',
      de: 'Bratenaufschnitt, Kasseleraufschnitt, Kümmelbraten, Porchetta',
      parent: 'cold-cut',
    },
    pastrami: { en: 'pastrami, smoked meat', de: 'Pastrami', parent: 'cold-cut' },
    bresaola: {
      en: 'bresaola',
      de: '>Bresaola, >Bündnerfleisch, >Rinderschinken',
      parent: 'cold-cut',
    },
    coppa: { en: 'coppa, capicola, capocollo', de: 'Coppa', parent: 'cold-cut' },
    'corned-beef': {
      en: 'corned beef, corned beef slices',
      de: 'Corned Beef',
      parent: 'cold-cut',
      usual: '340 g',
      icon: 'canned-food',
    },
    brawn: {
      en: 'brawn, head cheese, ox tongue, lunch tongue',
      de: 'Sülze, Sulz, >Presswurst, >Presssack, >Zungenwurst, >Schwartenmagen',
      parent: 'cold-cut',
    },
    leberkase: {
      en: 'leberkase',
      de: 'Leberkäse, Leberkäs, Fleischkäse',
      parent: 'cold-cut',
      usual: '300 g',
      brands: 'Neuburger',
    },
    carpaccio: { en: 'carpaccio', de: 'Carpaccio', parent: 'cold-cut' },
    'luncheon-meat': {
      en: 'luncheon meat, chopped pork, chopped ham, potted meat, tinned meat, canned meat, tinned ham, canned ham, chopped pork and ham',
      de: 'Frühstücksfleisch, Dosenfleisch, Dosenwurst, Schmalzfleisch',
      brands: 'Spam',
      usual: '340 g',
      category: 'pantry',
      icon: 'canned-food',
    },
    'canned-chicken': {
      en: 'canned chicken, tinned chicken, =chunk chicken, =chunk chicken breast, flakes of chicken',
      de: 'Hühnerfleischkonserve',
      category: 'pantry',
      icon: 'canned-food',
    },
    pate: {
      en: 'pâté, liver pâté, chicken liver pâté, liver parfait, terrine, rillettes, meat paste, potted beef, foie gras',
      de: 'Pastete, Leberpastete, Pâté, Terrine, Leberaufstrich',
      role: 'product',
      plain: false,
    },
    'liver-sausage': {
      en: 'liver sausage, liverwurst, braunschweiger',
      de: 'Leberwurst, Streichwurst',
      parent: 'pate',
    },
    teewurst: {
      en: 'teewurst, mettwurst',
      de: '>Teewurst, >Mettwurst, >Zwiebelmettwurst, >Zwiebelmett',
    },
    kabanos: {
      en: 'kabanos, kabana, cabanossi, salami sticks, twiggy sticks, pepperoni sticks, peperami salami',
      de: 'Kabanos, Cabanossi, Kabanossi, >Landjäger, >Pfefferbeißer, >Minisalami, >Salami Sticks, >Kaminwurzen',
      brands: 'Peperami, BiFi, Knabbernossi',
    },
    jerky: {
      en: 'jerky, beef jerky, turkey jerky, biltong, beef sticks, meat sticks',
      de: 'Trockenfleisch, Beef Jerky, Jerky, Biltong',
      brands: 'Slim Jim',
      usual: '70 g',
      category: 'snacks',
    },
  },
};
