import { productPictures } from '../assets/drawn/product-pictures';
import products from '../assets/products.json';
import { productFactsIn } from '../src/screens/offer/product-facts';

test.each([
  ['711719814153', '0711719814153'],
  ['0711719814153', '711719814153'],
])('the key %s is found by the barcode %s', (key, barcode) => {
  const file = { [key]: { productName: 'Hazelnut spread', nutriscoreGrade: 'E' } };
  expect(productFactsIn(file, barcode)).toEqual({
    productName: 'Hazelnut spread',
    nutriscoreGrade: 'e',
    credit: null,
  });
});

test("facts carry their file's credit, and no grade that is off the scale", () => {
  const file = {
    credit: 'From an open database',
    '2000000000022': { productName: 'Tea', nutriscoreGrade: 'unknown' },
  };
  expect(productFactsIn(file, '2000000000022')).toEqual({
    productName: 'Tea',
    credit: file.credit,
  });
  for (const barcode of ['2000000000039', 'credit', ''])
    expect(productFactsIn(file, barcode)).toBeNull();
});

test('every picture that the bundled file names is bundled', () => {
  const named = Object.values(products).flatMap(({ imageFront }) => imageFront ?? []);
  expect(Object.keys(productPictures)).toEqual(expect.arrayContaining(named));
});
