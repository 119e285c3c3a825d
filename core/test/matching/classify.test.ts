import { describe, expect, test } from 'vitest';
import { classifierVersion } from '../../src/matching/classify';
import { shelve } from './shelf';

type Row = [name: string, kinds: string, category?: string];

function reads(rule: string, locale: string, rows: Row[]) {
  describe(rule, () => {
    test.each(rows.map(([name, kinds, category]) => ({ name, kinds, category })))(
      '$name is $kinds',
      ({ kinds, ...product }) => {
        expect(shelve(product, locale).kinds.join(' ')).toBe(kinds);
      },
    );
  });
}

reads('the last noun names the thing', 'en-GB', [
  ['Hillcrest Coffee & Walnut Biscuits 200g', 'biscuit'],
  ['Hillcrest Apple Pie Yogurt', 'yogurt'],
  ['Cream of Chicken Soup', 'chicken-soup'],
  ['Cherry Loaf', 'fruit-bread'],
]);

reads('a flavour does not, wherever it stands', 'en-GB', [
  ['Hillcrest Crisps Sea Salt', 'crisp'],
  ['Shampoo Coconut Milk 250ml', 'shampoo'],
  ['Cereal Bars - Carrot Cake', 'cereal-bar'],
  ['Tuna in Jelly Cat Food', 'cat-food'],
]);

reads('what is with it, in it or missing from it does not', 'en-GB', [
  ['Hummus with Olive Oil', 'hummus'],
  ['Tuna Chunks in Sunflower Oil', 'tuna'],
  ['Zingers Sugar Free', ''],
  ['Zingers Beef Flavour', ''],
  ['Hillcrest Zingers with Spinach', ''],
]);

reads('a plain thing with something added is no longer that thing', 'en-GB', [
  ['Lemon & Herb Chicken Thighs', 'chicken-thigh:mixed'],
  ['Marinated Salmon Fillets', 'salmon-fillet:mixed'],
  ['Potato Lattices', 'potato:mixed'],
  ['Banana Hammockette', 'banana:mixed'],
  ['Liver & Bacon 400g', 'bacon:mixed'],
  ['Bang Bang Chicken 400g', 'chicken:mixed'],
  ['Pizza Kit', 'pizza:mixed'],
  ['Orange & Mango Juice 1l', 'fruit-juice mango-juice:mixed'],
  ['Egg Tagliatelle', 'tagliatelle'],
  ['Honey Roast Ham', 'cooked-ham'],
]);

reads('the words of a name may stand apart', 'en-GB', [
  ['Free Range Large Eggs', 'free-range-egg'],
  ['Grated Red Leicester', 'red-leicester grated-cheese'],
  ['Almond Unsweetened Drink 1l', 'almond-milk'],
  ['Dishwasher Lemon Tablets', 'dishwasher-tablet'],
  ['Rich & Smooth Tea', 'tea'],
]);

reads('names may be written backwards', 'en-AU', [
  ['Cucumber Lebanese Each', 'lebanese-cucumber'],
  ['Potato Sweet Gold Each', 'sweet-potato'],
  ['Hillcrest Milk Full Cream 2l', 'whole-milk'],
  ['Hillcrest Sugar Icing 500g', 'icing-sugar'],
  ['Hillcrest Muesli Bars Yoghurt & Apricot', 'cereal-bar'],
  ['Golden Chips 1kg', 'french-fry crisp:mixed', 'Freezer'],
]);

reads('the form comes from the words, the shelf, the maker or the size', 'en-US', [
  ['Peaches', 'peach'],
  ['Frozen Sliced Peaches', 'peach:frozen'],
  ['Peaches in Light Syrup', 'peach:tinned'],
  ['Peaches', 'peach:tinned', 'Canned Fruit & Vegetables'],
  ['Birds Eye Carrots', 'carrot:frozen'],
  ['Sliced Carrots, 14.5 oz', 'carrot:tinned'],
  ['Whole Tomatoes', 'tinned-tomato tomato:tinned', 'Pantry'],
  ['Grilled Chicken Thighs', 'cooked-chicken chicken-thigh:cooked'],
]);

reads('a size or a shelf can rule a reading out', 'en-GB', [
  ['Green Tea 500ml', 'green-tea:mixed'],
  ['Hillcrest Cola 200g', 'cola:mixed'],
  ['Hillcrest Gin 250ml', 'gin:mixed'],
  ['Fizzco Cherry 330ml', 'cherry:mixed'],
  ['Hillcrest Sea Salt', 'sea-salt:mixed', 'Crisps & Snacks'],
  ['Chicken Breast Fillets', 'pet-food', 'Pet Care'],
]);

reads("a flyer's line may name several products", 'en-CA', [
  ['Shampoo or Conditioner, 400 mL', 'shampoo conditioner'],
  ['Apple or Orange Juice', 'apple-juice orange-juice'],
  ['Chicken Breasts or Thighs', 'chicken-breast chicken-thigh'],
  ['Frozen Strawberries or Blueberries', 'strawberry:frozen blueberry:frozen'],
  ['LEMONS, 2 LB BAG OR ORANGE JUICE, 1 L', 'lemon orange-juice'],
]);

reads('a brand may stand for its product, and its own words name nothing', 'en-GB', [
  ['Fanta Lemon 2l', 'orangeade'],
  ['Pringles Sour Cream', 'crisp'],
  ['Whiskas Salmon in Gravy', 'cat-food'],
  ['Kerrygold Cheddar', 'cheddar'],
  ['HONEY FARM Salted Butter', 'salted-butter'],
]);

reads('a likeness is not the thing', 'en-GB', [
  ['Vegan Smoked Gouda', 'vegan-cheese gouda:imitation'],
]);

reads('a German compound is what its last part is', 'de-DE', [
  ['Bio-Rhabarberlimonade 0,5l', 'lemonade'],
  ['Rinder-Hackfleisch 500g', 'beef-mince'],
  ['Salamischeiben', 'salami'],
  ['Erdbeer-Flitzer', 'strawberry:mixed'],
  ['Sparpreis', ''],
]);

reads('German puts the thing first', 'de-AT', [
  ['Almhof Saft Orange 1l', 'orange-juice'],
  ['Almhof Schokolade Joghurt 100g', 'chocolate'],
  ['Pizza Thunfisch', 'pizza'],
  ['Erdäpfel speckig aus Österreich 2kg', 'waxy-potato'],
  ['Hühnerbrust 100g', 'chicken-breast:cooked'],
  ['Marillen- oder Erdbeermarmelade', 'apricot-jam strawberry-jam'],
  ['Almhof Peanut Butter', 'peanut-butter'],
]);

describe('the rest of a classification', () => {
  test('keywords and a deep category name a product whose name does not', () => {
    expect(shelve({ name: 'Hillcrest Gold', keywords: ['butter'] }).kinds).toEqual(['butter']);
    expect(shelve({ name: 'Hillcrest 2019', category: 'Drinks > Red Wine' }).kinds).toEqual([
      'red-wine',
    ]);
    expect(shelve({ name: 'Milk Chocolate', keywords: ['milk'] }).kinds).toEqual([
      'milk-chocolate',
    ]);
  });

  test.each([
    ['Whole Milk', undefined, 'dairy'],
    ['Coffee Filters', 'coffee', 'coffee'],
    ['Frozen Raspberries', undefined, 'frozen'],
    ['Peaches in Syrup', undefined, 'pantry'],
    ['Zingers', 'Süßes & Salziges', 'snacks'],
    ['Zingers', undefined, 'other'],
  ])('%s under %s has the category %s', (name, category, expected) => {
    expect(shelve({ name, category }).category).toBe(expected);
  });

  test('themes come from the kind and the name', () => {
    expect(shelve('Organic Whole Milk').themes).toEqual(['breakfast', 'organic']);
  });

  test('a language with no word list has no kinds', () => {
    expect(shelve({ name: 'Pasta za zube', category: 'drugstore' }, 'hr-HR')).toMatchObject({
      kinds: [],
      category: 'drugstore',
    });
  });

  test("the version holds the rules' number and the lexicon's hash", () => {
    expect(classifierVersion()).toMatch(/^\d+-[a-z\d]{4,}$/);
  });
});
