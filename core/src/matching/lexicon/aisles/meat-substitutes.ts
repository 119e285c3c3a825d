import type { Aisle } from '../entry';

export const meatSubstitutes: Aisle = {
  defaults: { category: 'pantry', usual: '300 g', icon: 'seedling', themes: ['plant-based'] },
  kinds: {
    tofu: { en: 'tofu, bean curd', de: 'Tofu, Naturtofu', role: 'ingredient' },
    'silken-tofu': { en: 'silken tofu, soft tofu', de: 'Seidentofu', parent: 'tofu' },
    'smoked-tofu': { en: 'smoked tofu', de: 'Räuchertofu', parent: 'tofu' },
    'meat-substitute': {
      en: 'meat substitute, meat alternative, plant based meat, vegan meat, fake meat',
      de: 'Fleischersatz, Fleischalternative',
      brands:
        'Quorn, Beyond Meat, Gardein, Tofurky, MorningStar Farms, Linda McCartney, Garden Gourmet, Like Meat, Vivera',
      umbrella: true,
    },
    tempeh: { en: 'tempeh', de: 'Tempeh', parent: 'meat-substitute' },
    seitan: { en: 'seitan', de: 'Seitan', parent: 'meat-substitute' },
    'veggie-burger': {
      en: 'veggie burgers, vegan burger, vegetarian burger, vegetable burger, plant based burger, meat free burger, bean burger, plant based patty, veggie patty, beyond burger, impossible burger',
      de: 'Veggie Burger, veganer Burger, vegane Burger, Gemüseburger, Bratling, Gemüselaibchen',
      parent: 'meat-substitute',
      icon: 'hamburger',
      pieceGrams: 100,
    },
    'veggie-sausage': {
      en: 'veggie sausages, vegan sausage, vegetarian sausage, plant based sausage, meat free sausage, veggie dogs, quorn sausage',
      de: 'vegane Würstchen, vegane Bratwurst, vegetarische Würstchen, Tofuwürstchen',
      parent: 'meat-substitute',
      icon: 'hot-dog',
    },
    'veggie-mince': {
      en: 'veggie mince, vegan mince, vegetarian mince, plant based mince, meat free mince, soya mince, quorn mince, meatless crumbles, plant based ground, textured vegetable protein, >soya chunks',
      de: 'veganes Hack, Veggie Hack, Sojahack, Sojagranulat, Sojaschnetzel, Mühlen Hack',
      parent: 'meat-substitute',
    },
    'veggie-nugget': {
      en: 'veggie nuggets, vegan nuggets, plant based nuggets, meat free nuggets, vegetable fingers, veggie fingers, vegan schnitzel',
      de: 'vegane Nuggets, veganes Schnitzel, vegane Schnitzel, Veggie Schnitzel, Gemüsestäbchen',
      parent: 'meat-substitute',
    },
    'vegan-chicken': {
      en: "vegan chicken, plant based chicken, meat free chicken, chicken style pieces, quorn pieces, chick'n",
      de: 'veganes Hähnchen, veganes Geschnetzeltes, vegane Filetstreifen',
      parent: 'meat-substitute',
    },
    'vegan-fish': {
      en: 'vegan fish, vegan fish fingers, fishless fingers',
      de: 'vegane Fischstäbchen, Fischalternative',
      parent: 'meat-substitute',
    },
    'veggie-meatball': {
      en: 'veggie meatballs, vegan meatballs, plant based meatballs, meat free meatballs, veggie balls',
      de: 'vegane Frikadellen, vegane Hackbällchen, Gemüsebällchen',
      parent: 'meat-substitute',
    },
    'vegan-deli-slice': {
      en: 'vegan deli slices, vegan ham, vegetarian ham, vegan bacon, meat free bacon, plant based bacon',
      de: 'veganer Aufschnitt, vegetarischer Aufschnitt, vegane Salami, vegane Wurst',
      parent: 'meat-substitute',
      usual: '100 g',
    },
    falafel: { en: 'falafel', de: 'Falafel, Falafelbällchen', icon: 'falafel' },
  },
};
