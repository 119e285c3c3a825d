import { expect, test } from 'vitest';
import { readPromotion } from '../../src/catalog/promotion-wording';

const multibuy = (count: number, price: number) => ({ type: 'multibuy', count, price });
const buyGet = (buy: number, get: number, percentOff = 100) => ({
  type: 'buy-get',
  buy,
  get,
  percentOff,
});

test.each([
  ['3 for £3', multibuy(3, 300)],
  ['Any 3 for 3.00', multibuy(3, 300)],
  ['2/$5', multibuy(2, 500)],
  ['10 for $10', multibuy(10, 1000)],
  ['2 for 90p', multibuy(2, 90)],
  ['2 für 3,50 €', multibuy(2, 350)],
  ['3 für 2 €', multibuy(3, 200)],
  ['ab 2 Packungen je 1,49', multibuy(2, 298)],
  ['3 for 2', buyGet(2, 1)],
  ['Three for the price of two', buyGet(2, 1)],
  ['Nimm 3, zahl 2', buyGet(2, 1)],
  ['4 kaufen, 3 bezahlen', buyGet(3, 1)],
  ['2+1 gratis', buyGet(2, 1)],
  ['Buy 1 Get 1 Free', buyGet(1, 1)],
  ['Buy two, get one FREE', buyGet(2, 1)],
  ['Buy one get one half price', buyGet(1, 1, 50)],
  ['BOGO', buyGet(1, 1)],
  ['BOGOF', buyGet(1, 1)],
  ['BOGO 50%', buyGet(1, 1, 50)],
  ['B2G1 free', buyGet(2, 1)],
  ['Second one half price', buyGet(1, 1, 50)],
  ['2. Packung -50%', buyGet(1, 1, 50)],
  ['Buy 2 Get $2.00 Off', null],
  ['Buy 2, get 25% off', null],
  ['Buy 2 get 25 % off', null],
  ['BOGO for $1', null],
  ['Save Up To $3.38 On 2', null],
  ['Until 2/5', null],
  ['Ab 3. Mai 20% Rabatt', null],
  ['Until 3rd May: 20% off', null],
  ['1 for £2', null],
  ['15% Off', null],
])('"%s" has the rule %o', (text, rule) => {
  expect(readPromotion(text, 'EUR')).toEqual({ text, rule, needsCard: false });
});

test.each([
  ['3 for £5 Clubcard Price', true],
  ['2/$5 with card', true],
  ['Members: 2 for $4', true],
  ['2 für 3 € mit Kundenkarte', true],
  ['Nur mit der App', true],
  ['2/$5, no loyalty card needed', false],
  ['Free $5 Gift Card', false],
])('whether "%s" needs a card is %s', (text, needsCard) => {
  expect(readPromotion(text, 'EUR')?.needsCard).toBe(needsCard);
});

test('blank wording is no promotion', () => {
  expect(readPromotion(' \n', 'EUR')).toBeNull();
});
