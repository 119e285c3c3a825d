import type { Aisle } from '../entry';

export const riceAndGrains: Aisle = {
  defaults: { category: 'pantry', usual: '500 g', icon: 'sheaf-of-rice' },
  kinds: {
    rice: { en: 'rice', de: 'Reis', usual: '1 kg', icon: 'cooked-rice' },
    'white-rice': { en: 'white rice, medium grain rice', de: 'weißer Reis', parent: 'rice' },
    'long-grain-rice': {
      en: 'long grain rice, long grain white rice, easy cook rice, parboiled rice',
      de: 'Langkornreis, Parboiled Reis, Spitzenreis',
      parent: 'rice',
      also: ['white-rice'],
    },
    'basmati-rice': { en: 'basmati rice, basmati', de: 'Basmatireis, Basmati', parent: 'rice' },
    'jasmine-rice': {
      en: 'jasmine rice, thai fragrant rice',
      de: 'Jasminreis, Duftreis',
      parent: 'rice',
      also: ['white-rice'],
    },
    'brown-rice': {
      en: 'brown rice, wholegrain rice, whole grain rice',
      de: 'Naturreis, Vollkornreis',
      parent: 'rice',
    },
    'risotto-rice': {
      en: 'risotto rice, arborio rice, arborio, carnaroli',
      de: 'Risottoreis, Arborio',
      parent: 'rice',
      usual: '500 g',
    },
    'paella-rice': {
      en: 'paella rice, bomba rice',
      de: 'Paellareis',
      parent: 'rice',
      usual: '500 g',
    },
    'sushi-rice': { en: 'sushi rice', de: 'Sushireis', parent: 'rice', usual: '500 g' },
    'sticky-rice': { en: 'sticky rice, glutinous rice', de: 'Klebreis', parent: 'rice' },
    'pudding-rice': {
      en: 'pudding rice, short grain rice',
      de: 'Rundkornreis',
      parent: 'rice',
      usual: '500 g',
    },
    'wild-rice': { en: 'wild rice', de: 'Wildreis', parent: 'rice', usual: '500 g' },
    'microwave-rice': {
      en: 'microwave rice, microwavable rice, microwaveable rice, micro rice, ready rice, rice pouch, rice cups, steamed rice, savoury rice, pilau rice, rice pilaf, mexican rice, spanish rice, vegetable rice, coconut rice',
      de: 'Expressreis, Mikrowellenreis',
      brands: 'Rice-A-Roni',
      usual: '250 g',
      themes: ['quick-dinner'],
      icon: 'cooked-rice',
    },
    couscous: { en: 'couscous, cous cous', de: 'Couscous' },
    bulgur: { en: 'bulgur, bulgur wheat, bulgar wheat, burghul', de: 'Bulgur' },
    quinoa: { en: 'quinoa', de: 'Quinoa' },
    'pearl-barley': {
      en: 'pearl barley, pot barley, ~barley',
      de: 'Graupen, Perlgraupen, Rollgerste',
    },
    millet: { en: 'millet', de: 'Hirse' },
    buckwheat: { en: 'buckwheat, kasha', de: 'Buchweizen' },
    amaranth: { en: 'amaranth', de: 'Amaranth' },
    farro: {
      en: 'farro, freekeh, wheat berries, spelt grain',
      de: 'Grünkern, Dinkelkörner, Zartweizen, Weizenkörner',
    },
    polenta: { en: 'polenta, cornmeal, corn meal, maize meal', de: 'Polenta, Maisgrieß' },
    grit: { en: 'grits, hominy', de: 'Maisgrütze' },
    semolina: { en: 'semolina, farina, cream of wheat', de: 'Grieß, Weizengrieß, Hartweizengrieß' },
    'wheat-bran': {
      en: 'wheat bran, oat bran, wheat germ, wheatgerm',
      de: 'Kleie, Haferkleie, Weizenkleie, Weizenkeime',
    },
  },
};
