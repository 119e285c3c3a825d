import { describe, expect, test } from 'vitest';
import { classifierVersion } from '../../src/matching/classify';
import { shelve } from './shelf';

type Row = [name: string, kinds: string, category?: string];

function describeRule(rule: string, locale: string, rows: Row[]) {
  describe(rule, () => {
    test.each(rows.map(([name, kinds, category]) => ({ name, kinds, category })))(
      '$name is $kinds',
      ({ kinds, ...product }) => {
        expect(shelve(product, locale).kinds.join(' ')).toBe(kinds);
      },
    );
  });
}

describeRule('the last noun names the thing', 'en-GB', [
  ['Hillcrest Coffee & Walnut Biscuits 200g', 'biscuit'],
  ['Hillcrest Apple Pie Yogurt', 'yogurt'],
  ['Cream of Chicken Soup', 'chicken-soup'],
  ['Cherry Loaf', 'fruit-bread'],
]);

describeRule('a flavour does not, wherever it stands', 'en-GB', [
  ['Hillcrest Crisps Sea Salt', 'crisp'],
  ['Shampoo Coconut Milk 250ml', 'shampoo'],
  ['Cereal Bars - Carrot Cake', 'cereal-bar'],
  ['Tuna in Jelly Cat Food', 'cat-food'],
]);

describeRule('what is with it, in it or missing from it does not', 'en-GB', [
  ['Hummus with Olive Oil', 'hummus'],
  ['Tuna Chunks in Sunflower Oil', 'tuna'],
  ['Zingers Sugar Free', ''],
  ['Zingers Beef Flavour', ''],
  ['Hillcrest Zingers with Spinach', ''],
]);

describeRule('a plain thing with something added is no longer that thing', 'en-GB', [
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

describeRule('the words of a name may stand apart', 'en-GB', [
  ['Free Range Large Eggs', 'free-range-egg'],
  ['Grated Red Leicester', 'red-leicester grated-cheese'],
  ['Almond Unsweetened Drink 1l', 'almond-milk'],
  ['Dishwasher Lemon Tablets', 'dishwasher-tablet'],
  ['Rich & Smooth Tea', 'tea'],
]);

describeRule('names may be written backwards', 'en-AU', [
  ['Cucumber Lebanese Each', 'lebanese-cucumber'],
  ['Potato Sweet Gold Each', 'sweet-potato'],
  ['Hillcrest Milk Full Cream 2l', 'whole-milk'],
  ['Hillcrest Sugar Icing 500g', 'icing-sugar'],
  ['Hillcrest Muesli Bars Yoghurt & Apricot', 'cereal-bar'],
  ['Golden Chips 1kg', 'french-fry crisp:mixed', 'Freezer'],
]);

describeRule('the form comes from the words, the shelf, the maker or the size', 'en-US', [
  ['Peaches', 'peach'],
  ['Frozen Sliced Peaches', 'peach:frozen'],
  ['Peaches in Light Syrup', 'peach:tinned'],
  ['Peaches', 'peach:tinned', 'Canned Fruit & Vegetables'],
  ['Birds Eye Carrots', 'carrot:frozen'],
  ['Sliced Carrots, 14.5 oz', 'carrot:tinned'],
  ['Whole Tomatoes', 'tinned-tomato tomato:tinned', 'Pantry'],
  ['Grilled Chicken Thighs', 'cooked-chicken chicken-thigh:cooked'],
]);

describeRule('a size or a shelf can rule a reading out', 'en-GB', [
  ['Green Tea 330ml', 'green-tea:mixed'],
  ['Hillcrest Cola 200g', 'cola:mixed'],
  ['Hillcrest Gin 250ml', 'gin:mixed'],
  ['Fizzco Cherry 330ml', 'cherry:mixed'],
  ['Hillcrest Sea Salt', 'sea-salt:mixed', 'Crisps & Snacks'],
  ['Chicken Breast Fillets', 'pet-food', 'Pet Care'],
]);

describeRule("a flyer's line may name several products", 'en-CA', [
  ['Shampoo or Conditioner, 400 mL', 'shampoo conditioner'],
  ['Apple or Orange Juice', 'apple-juice orange-juice'],
  ['Chicken Breasts or Thighs', 'chicken-breast chicken-thigh'],
  ['Frozen Strawberries or Blueberries', 'strawberry:frozen blueberry:frozen'],
  ['LEMONS, 2 LB BAG OR ORANGE JUICE, 1 L', 'lemon orange-juice'],
]);

describeRule('a brand may stand for its product, and its own words name nothing', 'en-GB', [
  ['Fanta Lemon 2l', 'orangeade'],
  ['Pringles Sour Cream', 'crisp'],
  ['Whiskas Salmon in Gravy', 'cat-food'],
  ['Kerrygold Cheddar', 'cheddar'],
  ['HONEY FARM Salted Butter', 'salted-butter'],
]);

describeRule('a likeness is not the thing', 'en-GB', [
  ['Vegan Smoked Gouda', 'vegan-cheese gouda:imitation'],
]);

describeRule('a German compound is what its last part is', 'de-DE', [
  ['Bio-Rhabarberlimonade 0,5l', 'lemonade'],
  ['Rinder-Hackfleisch 500g', 'beef-mince'],
  ['Salamischeiben', 'salami'],
  ['Erdbeer-Flitzer', 'strawberry:mixed'],
  ['Sparpreis', ''],
]);

describeRule('German puts the thing first', 'de-AT', [
  ['Almhof Saft Orange 1l', 'orange-juice'],
  ['Almhof Schokolade Joghurt 100g', 'chocolate'],
  ['Pizza Thunfisch', 'pizza'],
  ['Erdäpfel speckig aus Österreich 2kg', 'waxy-potato'],
  ['Hühnerbrust 100g', 'chicken-breast:cooked'],
  ['Marillen- oder Erdbeermarmelade', 'apricot-jam strawberry-jam'],
  ['Almhof Peanut Butter', 'peanut-butter'],
]);

describeRule('an adjective before fresh produce is not a dish', 'en-GB', [
  ['Crisp & Tender Leeks', 'leek'],
  ['Crunchy Radishes', 'radish'],
  ['Radish Crunchies', 'radish:mixed'],
]);

describeRule('a phrase that ends in "of" introduces a flavour', 'en-GB', [
  ['Hillcrest Cream of Celery 400g', ''],
  ['Hillcrest Zingers Hint of Lime', ''],
]);

describeRule('a coating or marinade does not name the product', 'en-GB', [
  ['Yogurt Coated Apricots', 'apricot:mixed'],
  ['Hillcrest Cider Sausages', 'sausage'],
]);

describeRule('a trailing flavour, source milk or class does not name the product', 'en-GB', [
  ['Hillcrest Stock Cubes Red Wine', 'stock-cube'],
  ['Hillcrest Mozzarella Whole Milk', 'mozzarella'],
  ['Hillcrest Iced Tea Soft Drink 1l', 'iced-tea'],
  ['Hillcrest Prosecco Rosé Wine 75cl', 'prosecco'],
]);

describeRule('two nouns joined by "and" do not form one name', 'en-GB', [
  ['Hillcrest Pasta & Sauce', 'sauce'],
  ['Hillcrest Dry Gin & Tonic', 'premixed-cocktail'],
]);

describeRule('"roast" after a cut is a raw joint', 'en-AU', [
  ['Hillcrest Lamb Shoulder Roast', 'lamb-shoulder'],
  ['Hillcrest Roast Lamb Shoulder', 'lamb-shoulder:cooked'],
]);

describeRule('an exclusive brand overrides the nouns in a name', 'en-GB', [
  ['Haribo Pretzels 150g', 'gummy'],
]);

describeRule('a treat word turns pet food into a treat', 'en-GB', [
  ['Whiskas Salmon Snacks', 'cat-treat'],
  ['Pedigree Beef Treats', 'dog-treat'],
]);

describeRule('two non-food brands share the noun that follows them', 'en-US', [
  ['Ajax or Dawn Dish Soap', 'washing-up-liquid'],
]);

describeRule('the department supplies an omitted noun', 'en-GB', [
  ['Hillcrest Thick Wholemeal 800g', 'bread', 'Bakery'],
  ['Hillcrest Thick Wholemeal 800g', ''],
  ['Hillcrest Chilli Tortillas', 'tortilla-chip', 'Snacks'],
]);

describeRule('a German word that ends like a name is not a compound', 'de-DE', [
  ['Almhof Rothenburger', ''],
  ['Almhof Hessischer Pumpernickel', 'pumpernickel'],
]);

describeRule('a drained weight marks German produce as tinned', 'de-DE', [
  ['Almhof Champignons 230g', 'button-mushroom:tinned'],
  ['Almhof Champignons 250g', 'button-mushroom'],
]);

test('a brand field may contain the noun of the product', () => {
  const product = { name: 'Hillcrest Tequila Reposado', brand: 'Hillcrest Tequila' };
  expect(shelve(product).kinds).toEqual(['tequila']);
});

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
    ['Fizzco Peach & Raspberry', undefined, 'other'],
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
