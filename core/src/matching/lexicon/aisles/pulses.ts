import type { Aisle } from '../entry';

export const pulses: Aisle = {
  defaults: { category: 'pantry', usual: '400 g', icon: 'beans', role: 'ingredient', plain: true },
  kinds: {
    pulse: {
      en: 'pulses, legumes',
      de: 'Hülsenfrüchte, Hülsenfrucht',
      umbrella: true,
      forms: ['tinned', 'dried', 'cooked'],
    },
    bean: { en: 'beans, >gungo peas, >pigeon peas', de: 'Bohnen', parent: 'pulse' },
    'kidney-bean': {
      en: 'kidney beans, red kidney beans, red beans',
      de: 'Kidneybohnen, rote Bohnen',
      parent: 'bean',
    },
    'black-bean': { en: 'black beans, turtle beans', de: 'schwarze Bohnen', parent: 'bean' },
    'white-bean': {
      en: 'white beans, haricot beans, navy beans, great northern beans',
      de: 'weiße Bohnen',
      parent: 'bean',
    },
    'cannellini-bean': {
      en: 'cannellini beans, cannellini, white kidney beans',
      de: 'Cannellini-Bohnen',
      parent: 'white-bean',
    },
    'butter-bean': {
      en: 'butter beans, lima beans, butterbeans',
      de: 'Riesenbohnen, Limabohnen',
      parent: 'bean',
    },
    'pinto-bean': { en: 'pinto beans', de: 'Pintobohnen, Wachtelbohnen', parent: 'bean' },
    'borlotti-bean': {
      en: 'borlotti beans, romano beans',
      de: 'Borlottibohnen, Käferbohnen',
      parent: 'bean',
    },
    'black-eyed-bean': {
      en: 'black-eyed beans, black-eyed peas, blackeye peas, blackeye beans',
      de: 'Augenbohnen',
      parent: 'bean',
    },
    'mung-bean': {
      en: 'mung beans, moong dal, mung dal',
      de: 'Mungbohnen, Mungobohnen',
      parent: 'bean',
    },
    'adzuki-bean': { en: 'adzuki beans, aduki beans', de: 'Adzukibohnen', parent: 'bean' },
    soybean: {
      en: 'soybeans, soya beans, soya, soy',
      de: 'Sojabohnen',
      parent: 'pulse',
      role: 'flavour',
    },
    'mixed-bean': { en: 'mixed beans, bean mix', de: 'Bohnenmix', parent: 'bean' },
    'baked-bean': {
      en: 'baked beans, beans in tomato sauce, pork and beans, beanz, beans and sausages',
      de: 'Baked Beans, gebackene Bohnen',
      parent: 'bean',
      role: 'product',
      plain: false,
      secondary: true,
      brands: "Branston Beans, Grillin' Beans",
    },
    'chilli-bean': {
      en: 'chilli beans, chili beans, taco beans',
      de: 'Chilibohnen',
      parent: 'bean',
      role: 'product',
      plain: false,
      secondary: true,
    },
    chickpea: {
      en: 'chickpeas, chick peas, garbanzo beans, garbanzos, kala chana',
      de: 'Kichererbsen',
      parent: 'pulse',
    },
    lentil: {
      en: 'lentils',
      de: 'Linsen',
      parent: 'pulse',
      usual: '500 g',
      forms: ['dried', 'tinned'],
    },
    'red-lentil': {
      en: 'red lentils, red split lentils, masoor dal',
      de: 'rote Linsen',
      parent: 'lentil',
    },
    'green-lentil': {
      en: 'green lentils, puy lentils, french lentils',
      de: 'grüne Linsen, Berglinsen',
      parent: 'lentil',
    },
    'brown-lentil': { en: 'brown lentils', de: 'Tellerlinsen, braune Linsen', parent: 'lentil' },
    'black-lentil': { en: 'black lentils, beluga lentils', de: 'Belugalinsen', parent: 'lentil' },
    'split-pea': {
      en: 'split peas, chana dal, toor dal',
      de: 'Schälerbsen, Spalterbsen',
      parent: 'pulse',
      usual: '500 g',
      forms: ['dried', 'tinned'],
    },
    'refried-bean': { en: 'refried beans', de: 'Bohnenmus', role: 'product', plain: false },
    'mushy-pea': {
      en: 'mushy peas, marrowfat peas, processed peas, pease pudding',
      de: 'Erbspüree, Erbsenpüree',
      icon: 'pea-pod',
    },
  },
};
