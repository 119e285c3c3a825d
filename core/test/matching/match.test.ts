import { describe, expect, test } from 'vitest';
import { preferNamed } from '../../src/matching/match';
import { found, shelve, termIn } from './shelf';

describe('an offer matches when it is the thing', () => {
  test('milk is neither milk chocolate nor coconut milk', () => {
    expect(
      found('milk', ['Milk Chocolate 100 g', 'Coconut Milk 400 ml', 'Whole Milk 1 l']),
    ).toEqual(['Whole Milk 1 l']);
  });

  test('butter is not beans, peanut butter or croissants, and peanut butter finds its own', () => {
    const shelf = ['Butter Beans', 'Peanut Butter', 'All Butter Croissants'];
    expect(found('butter', shelf)).toEqual([]);
    expect(found('peanut butter', shelf)).toEqual(['Peanut Butter']);
  });

  test('sugar is not a product that has none', () => {
    expect(found('sugar', ['Cola Zero Sugar', 'Apple Sauce No Added Sugar'])).toEqual([]);
  });

  test('coffee is not the filters in its category', () => {
    expect(
      found('coffee', [{ name: 'Coffee Filters', category: 'coffee' }, 'Ground Coffee 500 g']),
    ).toEqual(['Ground Coffee 500 g']);
  });

  test('cheese finds cheddar, but cheddar does not find any cheese', () => {
    expect(found('cheese', ['Mature Cheddar 400 g'])).toHaveLength(1);
    expect(found('cheddar', ['Grated Cheese'])).toEqual([]);
  });

  test('ham is not in shampoo or graham crackers', () => {
    expect(found('ham', ['Shampoo', 'Graham Crackers'])).toEqual([]);
  });

  test('tomatoes are fresh, and tinned tomatoes are chopped ones', () => {
    const shelf = ['Chopped Tomatoes 400 g', 'Vine Tomatoes 500 g'];
    expect(found('tomatoes', shelf)).toEqual(['Vine Tomatoes 500 g']);
    expect(found('tinned tomatoes', shelf)).toEqual(['Chopped Tomatoes 400 g']);
  });

  test.each(['courgette', 'aubergine'])('%s finds "Green Zucchini or Eggplant"', (term) => {
    expect(found(term, ['Green Zucchini or Eggplant'])).toHaveLength(1);
  });

  test('Milch is the last part of a compound, and not every one', () => {
    expect(
      found('Milch', ['Vollmilchschokolade', 'Buttermilch', 'Frische Vollmilch 1 l'], 'de-DE'),
    ).toEqual(['Frische Vollmilch 1 l']);
  });

  test('bread is a loaf and not a roll', () => {
    expect(found('bread', ['Bread Roll', 'Farmhouse Loaf 800 g'])).toEqual([
      'Farmhouse Loaf 800 g',
    ]);
  });

  test("chips are what the store's country calls so", () => {
    expect(found('chips', ['Oven Chips', 'Potato Crisps'], 'en-GB')).toEqual(['Oven Chips']);
    expect(found('chips', ['Potato Chips', 'French Fries'], 'en-US')).toEqual(['Potato Chips']);
  });
});

describe('terms as people type them', () => {
  test.each(['Käse', 'KAESE', 'kase'])('%s finds the same cheese', (term) => {
    expect(
      found(term, ['Gouda jung 400 g', 'Bergkäse', 'Käsekuchen', 'Leberkäse'], 'de-DE'),
    ).toEqual(['Gouda jung 400 g', 'Bergkäse']);
  });

  test('bananna is corrected, and batter is not', () => {
    expect(found('bananna', ['Bananas'])).toHaveLength(1);
    expect(termIn('bananna').corrected).toBe('bananas');
    expect(found('batter', ['Butter'])).toEqual([]);
  });

  const milks = [
    'Organic Whole Milk',
    '2% Reduced Fat Milk',
    'Hillcrest 1% Milk',
    'Organic Chocolate Milk',
    'Organic Milk Chocolate',
  ];

  test.each([
    ['organic milk', 'Organic Whole Milk'],
    ['milk, organic', 'Organic Whole Milk'],
    ['2% milk', '2% Reduced Fat Milk'],
    ['Hillcrest milk', 'Hillcrest 1% Milk'],
  ])('%s finds only what meets every word', (term, name) => {
    expect(found(term, milks, 'en-US')).toEqual([name]);
  });

  test('a brand may stand in its own field, or for the product', () => {
    expect(
      found('Hillcrest butter', [{ name: 'Salted Butter', brand: 'Hillcrest' }, 'Butter']),
    ).toEqual(['Salted Butter']);
    expect(found('nutella', ['Nutella 350 g', 'Hazelnut Spread'])).toEqual(['Nutella 350 g']);
    expect(found('coke', ['Coca-Cola 2 l', 'Value Cola 2 l'])).toEqual(['Coca-Cola 2 l']);
  });

  test('a qualifier is met by a synonym, or by a part of a compound', () => {
    expect(found('low fat yogurt', ['Light Yogurt', 'Yogurt'])).toEqual(['Light Yogurt']);
    expect(
      found(
        'Erdbeerjoghurt',
        ['Joghurt Erdbeere 150g', 'Bio-Erdbeerjoghurt', 'Joghurt Kirsche'],
        'de-DE',
      ),
    ).toEqual(['Joghurt Erdbeere 150g', 'Bio-Erdbeerjoghurt']);
  });

  test('a form, a flavour or a likeness is found only when it is asked for', () => {
    const shelf = [
      'Closed Cup Mushrooms',
      { name: 'Sliced Mushrooms', category: 'Frozen Food' },
      'Garlic Mushrooms',
      'Streaky Bacon',
      'Plant Based Smoky Bacon',
    ];
    expect(found('mushrooms', shelf)).toEqual(['Closed Cup Mushrooms']);
    expect(found('frozen mushrooms', shelf)).toEqual(['Sliced Mushrooms']);
    expect(found('garlic mushrooms', shelf)).toEqual(['Garlic Mushrooms']);
    expect(found('bacon', shelf)).toEqual(['Streaky Bacon']);
    expect(found('vegan bacon', shelf)).toEqual(['Plant Based Smoky Bacon']);
  });

  test('a name that is narrower than its kind needs its own word', () => {
    const shelf = ['Kitchen Scissors', 'Desk Stapler'];
    expect(found('scissors', shelf)).toEqual(['Kitchen Scissors']);
    expect(found('stationery', shelf)).toEqual(shelf);
  });

  test("a term in the shopper's language finds a store's products in another", () => {
    expect(found('orange juice', ['Orangensaft 1 l', 'Orangen 2 kg'], 'de-DE', 'en-GB')).toEqual([
      'Orangensaft 1 l',
    ]);
    expect(found('Erdäpfel', ['Baking Potatoes'], 'en-AU', 'de-AT')).toHaveLength(1);
  });

  test.each(['milk (1l', '100%', 'a_b', '🥛'])('%s is text like any other', (term) => {
    const expected = { 'milk (1l': ['Whole Milk 1 l'], '100%': ['100% Orange Juice'] }[term] ?? [];
    expect(found(term, ['Whole Milk 1 l', '100% Orange Juice'])).toEqual(expected);
  });
});

describe('without a kind', () => {
  test('mleko finds Mléko in a language that has no word list', () => {
    expect(found('mleko', ['Mléko polotučné 1 l', 'Máslo 250 g'], 'cs-CZ', 'en-GB')).toEqual([
      'Mléko polotučné 1 l',
    ]);
  });

  test("there, a word that the shopper's language knows is still met as a word", () => {
    expect(found('mozzarella', ['Mozzarella 125 g'], 'cs-CZ', 'en-GB')).toHaveLength(1);
  });

  test('whole words are met in the name, the brand, the keywords or the category', () => {
    const shelf = [
      'Zorblat Deluxe',
      'Zorblatter',
      { name: 'Rings', brand: 'Zorblat' },
      { name: 'Hoops', keywords: ['zorblat'] },
    ];
    expect(found('zorblats', shelf)).toEqual(['Zorblat Deluxe', 'Rings', 'Hoops']);
    expect(found('dairy', ['Whole Milk', 'Bananas'])).toEqual(['Whole Milk']);
  });

  test('offers that the word names are preferred, if there are any', () => {
    const term = termIn('mlijeko', 'hr-HR');
    const [milk, biscuit] = ['Mlijeko trajno 1 l', 'Keks mlijeko i med 200 g'].map((name) =>
      shelve(name, 'hr-HR'),
    );
    expect(preferNamed(term, [biscuit, milk])).toEqual([milk]);
    expect(preferNamed(term, [biscuit])).toEqual([biscuit]);
  });
});
