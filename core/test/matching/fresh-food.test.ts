import { describe, expect, test } from 'vitest';
import { found, shelve } from './shelf';

describe('dry mixes', () => {
  test('a meal in a sachet is a seasoning mix', () => {
    expect(found('stew', ['Hillcrest Beef Stew 35g', 'Hillcrest Beef Stew 400g'])).toEqual([
      'Hillcrest Beef Stew 400g',
    ]);
  });

  test('a cake from a maker of dry goods is a baking mix', () => {
    expect(found('Kuchen', ['Ruf Sonntagskuchen 400g'], 'de-DE')).toEqual([]);
  });

  test('a multipack of small pots is not a sachet', () => {
    expect(shelve('Hillcrest Custard 6 x 50g').kinds).toEqual(['custard']);
  });
});

describe('a bare "cream" without a category', () => {
  test.each(['Hillcrest Creams 200g', 'Velura Radiance Cream 50ml'])('%s is not dairy', (name) => {
    expect(found('cream', [name])).toEqual([]);
  });

  test('is dairy after a brand alone', () => {
    expect(shelve('Hillcrest Cream 300ml').kinds).toEqual(['cream']);
  });
});

describe('an unknown word after produce in a noun-first name', () => {
  test('is a variety when there is no brand', () => {
    expect(shelve('Mango Zelora', 'en-AU').kinds).toEqual(['mango']);
  });

  test('is another product after a brand', () => {
    expect(shelve('Fizzco Mango Zelora', 'en-AU').kinds).toEqual(['mango:mixed']);
  });
});

describe('bread whose name omits the noun', () => {
  test('a sandwich with the weight of a loaf is bread', () => {
    expect(shelve('Hillcrest Wholemeal Sandwich 700g', 'en-AU').kinds).toEqual(['sandwich-bread']);
  });

  test("a bread maker's product line in the bakery is bread", () => {
    const product = { name: 'Harry Morgenstund 500g', category: 'Brot' };
    expect(shelve(product, 'de-DE').kinds).toEqual(['bread']);
  });
});

test('"double cream" after a cheese is its fat class', () => {
  expect(shelve('Hillcrest Camembert Double Cream', 'en-AU').kinds).toEqual(['camembert']);
});

test('"Wurst" includes sliced sausage, and "Würstchen" does not', () => {
  expect(found('Wurst', ['Talhof Salami'], 'de-DE')).toEqual(['Talhof Salami']);
  expect(found('Würstchen', ['Talhof Salami'], 'de-DE')).toEqual([]);
});

describe('an age in months', () => {
  test.each([
    ['Hillcrest Vanilla Custard 6+ Months', 'en-AU'],
    ['Talhof Birne ab dem 5. Monat', 'de-DE'],
  ])('marks %s as baby food', (name, locale) => {
    expect(shelve(name, locale).kinds).toEqual(['baby-food']);
  });

  test('is a ripening time on cheese', () => {
    expect(shelve('Hillcrest Gouda 12+ Months').kinds).toEqual(['gouda']);
  });
});

test('tea sold by the litre is iced tea', () => {
  expect(shelve('Hillcrest Green Tea 1.5l').kinds).toEqual(['iced-tea']);
});

test('a wine after a vinegar is its source', () => {
  expect(shelve('Hillcrest Wine Vinegar, White Wine').kinds).toEqual(['wine-vinegar']);
});

test('"Typ" before a number is a flour grade', () => {
  expect(shelve('Talhof Dinkelmehl Typ 1050', 'de-DE').kinds).toEqual(['spelt-flour']);
});

test('eggs in the meat department are eggs', () => {
  expect(shelve({ name: 'Hillcrest Eggs', category: 'Poultry' }).kinds).toEqual(['egg']);
});

test('a dried subcategory of produce marks fruit as dried', () => {
  const product = { name: 'Talhof Äpfel', category: 'Obst > Trockenfrüchte' };
  expect(shelve(product, 'de-AT').kinds).toContain('apple:dried');
});

test('a fruit with a sugar claim is a flavour', () => {
  expect(shelve('Fizzco Lemon Zero Sugar').kinds).toEqual(['lemon:mixed']);
});

test('a size joined to the noun is read separately', () => {
  expect(shelve('Hillcrest Green Olives340g').kinds).toEqual(['green-olive']);
});
