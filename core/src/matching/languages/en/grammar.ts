import type { Language } from '../language';
import { cues } from './cues';

function singular(word: string): string {
  const last = word[word.length - 1];
  if (word.length < 4) return word;
  // "Cookies" and "chillies" cannot be told from "berries", so all three end alike.
  if (last === 'e' || last === 'i') return word.replace(/ie?$/, 'y');
  if (last !== 's' || word.endsWith('ss')) return word;
  if (/(?:ch|sh|ss|x|[^h]o)es$/.test(word) && !/(?:quich|brioch|mouss|slo|alo)es$/.test(word)) {
    return word.slice(0, -2);
  }
  return singular(word.slice(0, -1).replace(/(lea|loa|hal)ve$/, '$1f'));
}

export const english: Language = {
  code: 'en',
  regions: [['US'], ['GB', 'IE', 'IN', 'ZA', 'MT', 'SG'], ['CA'], ['AU', 'NZ']],
  singular,
  link: singular,
  compounds: false,
  backwards: ['AU'],
  base: singular,
  qualify: (name, adjective) => `${adjective} ${name}`,
  adjective: /..(?:ed|less|ly|ian|ish|ese|ful|able|ous|ic|est)$/,
  petTreat: /^(?:treat|snack|chew|stick|reward)s?$/,
  cutProduce: /^(?:sliced|slices|diced|chopped|grated|shredded|batons|chunks|fans|portion)$/,
  cues,
  fillers: 'a, an, the, some, any, of, head, piece',
  everyday:
    'milk, bread, eggs, butter, cheese, chicken, bananas, apples, coffee, tomatoes, potatoes, onions, pasta, rice, yogurt, sugar, flour, tea, ham, bacon, orange juice, toilet paper, carrots, lettuce, cucumber, garlic, lemons, grapes, strawberries, salmon, sausages, beef, cereal, chocolate, beer, wine, water, olive oil, salt, honey, jam, ice cream, mushrooms, broccoli, spinach, avocado, oranges, pizza, tuna, ketchup, mayonnaise, peanut butter, cream, shampoo, toothpaste, deodorant, nuts, vinegar',
  synonyms: [
    'organic, organics, bio',
    'wholemeal, wholewheat, wholegrain, whole wheat, whole grain',
    'light, lite, lighter, low fat, reduced fat, half fat',
    'sugar free, no sugar, zero sugar, no added sugar, sugarfree, unsweetened',
    'fat free, nonfat, non fat, 0%',
    'decaf, decaff, decaffeinated',
    'vegan, plant based',
    'vegetarian, veggie, meat free, meatless, vegan, plant based',
    'grated, shredded',
    'coke, coca cola',
    'sliced, slices',
    'alcohol free, non alcoholic, 0.0%',
  ],
};
