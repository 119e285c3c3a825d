import type { Aisle } from '../entry';

export const poultry: Aisle = {
  defaults: { category: 'meat', usual: '500 g', icon: 'poultry-leg', forms: ['fresh', 'frozen'] },
  kinds: {
    poultry: {
      en: 'poultry',
      de: 'Geflügel, Geflügelfleisch',
      parent: 'meat',
      icon: 'poultry-leg',
    },
    chicken: {
      en: 'chicken, chook',
      de: 'Hähnchen, Huhn, Hühner, Hühnchen, Hendl, Hähnchenfleisch, Hühnerfleisch',
      parent: 'poultry',
      usual: '750 g',
    },
    'whole-chicken': {
      en: 'whole chicken, roasting chicken, chicken whole, whole fryer, whole young chicken, spatchcock chicken, butterflied chicken, poussin, cornish hen',
      de: 'ganzes Hähnchen, Brathähnchen, Suppenhuhn, Brathendl, Grillhendl, Poularde, Brathuhn',
      parent: 'chicken',
      usual: '1.5 kg',
      pieceGrams: 1500,
    },
    'chicken-breast': {
      en: 'chicken breast, chicken breast fillet, chicken fillet, chicken cutlet, chicken steak, chicken breast steak, breast of chicken, chicken sizzle steak, ~breast fillet',
      de: 'Hähnchenbrust, Hähnchenbrustfilet, Hähnchenfilet, Hühnerbrust, Hühnerfilet, Hühnerbrustfilet, Hendlbrust, Hendlfilet, Hähnchenminutenschnitzel, Hähnchensteak',
      parent: 'chicken',
      usual: '600 g',
      pieceGrams: 180,
    },
    'chicken-mini-fillet': {
      en: 'chicken mini fillets, chicken tenderloins, chicken breast mini fillets, chicken breast tenderloins, chicken inner fillets',
      de: 'Hähncheninnenfilet, Hühnerinnenfilet, Hähnchenministeak',
      parent: 'chicken-breast',
      pieceGrams: 50,
    },
    'diced-chicken': {
      en: 'diced chicken, diced chicken breast, chicken stir fry strips',
      de: 'Hähnchengeschnetzeltes, Hühnergeschnetzeltes, Hähnchengulasch',
      parent: 'chicken-breast',
    },
    'chicken-thigh': {
      en: 'chicken thighs, chicken thigh fillet, chicken thigh cutlet, ~thigh, ~thigh fillet',
      de: 'Hähnchenoberschenkel, Hähnchenoberkeule, Hühneroberkeule, Pollo fino',
      parent: 'chicken',
      pieceGrams: 120,
    },
    'chicken-leg': {
      en: 'chicken legs, chicken leg quarter, chicken quarter, chicken maryland',
      de: 'Hähnchenschenkel, Hähnchenkeule, Hühnerkeule, Hühnerschenkel, Hendlkeule, Hendlhaxerl',
      parent: 'chicken',
      pieceGrams: 250,
    },
    'chicken-drumstick': {
      en: 'chicken drumsticks, chicken drums, ~drumstick',
      de: 'Hähnchenunterkeule, Hähnchenunterschenkel, Hühnerunterkeule',
      parent: 'chicken',
      pieceGrams: 110,
    },
    'chicken-wing': {
      en: 'chicken wings, wingettes, drumettes, chicken nibbles, buffalo wings, hot wings, ~wings',
      de: 'Hähnchenflügel, Hühnerflügel, Chicken Wings, Hendlflügerl',
      parent: 'chicken',
      pieceGrams: 80,
    },
    'chicken-mince': {
      en: 'chicken mince, minced chicken, ground chicken, chicken breast mince',
      de: 'Hähnchenhackfleisch, Geflügelhackfleisch, Hühnerfaschiertes',
      parent: 'chicken',
      also: ['mince'],
      usual: '500 g',
    },
    turkey: { en: 'turkey', de: 'Pute, Putenfleisch, Truthahn', parent: 'poultry', icon: 'turkey' },
    'whole-turkey': {
      en: 'whole turkey, turkey crown, turkey joint, turkey roast, young turkey',
      de: 'ganze Pute, Babypute, Putenbraten, Putenrollbraten',
      parent: 'turkey',
      usual: '4 kg',
    },
    'turkey-breast': {
      en: 'turkey breast, turkey steak, turkey breast steak, turkey fillet, turkey cutlet, turkey tenderloin, diced turkey',
      de: 'Putenbrust, Putenbrustfilet, Putenschnitzel, Putensteak, Putenfilet, Putengeschnetzeltes, Putengulasch, Putenmedaillon',
      parent: 'turkey',
    },
    'turkey-mince': {
      en: 'turkey mince, minced turkey, ground turkey, turkey breast mince, turkey thigh mince',
      de: 'Putenhackfleisch, Putenhack, Putenfaschiertes',
      parent: 'turkey',
      also: ['mince'],
    },
    'turkey-leg': {
      en: 'turkey leg, turkey drumstick, turkey thigh, turkey wing',
      de: 'Putenkeule, Putenoberkeule, Putenunterkeule',
      parent: 'turkey',
    },
    duck: {
      en: 'duck, whole duck, duckling',
      de: 'Ente, Entenfleisch, Barbarie-Ente',
      parent: 'poultry',
      icon: 'duck',
    },
    'duck-breast': {
      en: 'duck breast',
      de: 'Entenbrust, Entenbrustfilet',
      parent: 'duck',
      pieceGrams: 250,
    },
    'duck-leg': {
      en: 'duck legs',
      de: 'Entenkeule, Entenschenkel',
      parent: 'duck',
      pieceGrams: 250,
    },
    goose: {
      en: 'goose',
      de: 'Gans, Gänse, Gänsekeule, Gänsebrust, Gansl',
      parent: 'poultry',
      usual: '4 kg',
      icon: 'goose',
    },
    'game-bird': {
      en: 'game birds, quail, pheasant, partridge, guinea fowl',
      de: 'Wachtel, Fasan, Perlhuhn, Rebhuhn',
      parent: 'poultry',
    },
  },
};
