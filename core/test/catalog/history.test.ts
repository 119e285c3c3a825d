import { describe, expect, test } from 'vitest';
import { addDays } from '../../src/catalog/day';
import { dealOf } from '../../src/catalog/deal';
import { priorLowOf, readHistory, type PricePeriod } from '../../src/catalog/history';

const today = '2027-03-31';
const ago = (days: number) => addDays(today, -days);
const period = (fromAgo: number, toAgo: number, price: number) => ({
  from: ago(fromAgo),
  to: ago(toAgo),
  price,
});

function offerAfter(
  periods: PricePeriod[],
  price: number,
  ageDays: number,
  regularPrice: number | null = null,
) {
  const validFrom = ago(ageDays);
  const offer = {
    price,
    regularPrice,
    validFrom,
    validTo: ago(-9),
    priorLow: priorLowOf(periods, validFrom),
  };
  return { deal: dealOf(offer, today), ...readHistory(periods, offer, today) };
}

test('1.29, "was 1.69", is no real cut when it was 1.29 ten days ago', () => {
  expect(offerAfter([period(30, 10, 129), period(9, 1, 169)], 129, 0, 169)).toMatchObject({
    deal: { type: 'claimed', was: 169, percent: 24 },
    verdict: { type: 'same', daysAgo: 10 },
    low: 129,
  });
});

test('a drop from an earlier shelf price is a real cut, with no claim from the retailer', () => {
  expect(offerAfter([period(60, 3, 200)], 150, 2)).toMatchObject({
    deal: { type: 'real', was: 200, percent: 25 },
    verdict: { type: 'lowest', days: 30 },
    low: 150,
  });
});

test('a real cut is measured from the earlier low, not from a higher claim', () => {
  expect(offerAfter([period(30, 1, 200)], 150, 0, 300).deal).toEqual({
    type: 'real',
    was: 200,
    percent: 25,
  });
});

test('a price that was lower says when, and that is the low', () => {
  expect(offerAfter([period(40, 1, 200), period(20, 14, 99)], 150, 0)).toMatchObject({
    deal: null,
    verdict: { type: 'cheaper', daysAgo: 14, price: 99 },
    low: 99,
  });
});

test('a cut that has stood for 30 days is the usual price', () => {
  expect(offerAfter([period(90, 31, 200)], 150, 30)).toMatchObject({
    deal: null,
    verdict: { type: 'steady', days: 30 },
  });
});

test("the offer's own period is not an earlier price", () => {
  expect(offerAfter([period(30, 3, 200), period(2, -9, 150)], 150, 2).verdict).toEqual({
    type: 'lowest',
    days: 30,
  });
});

test("a coming offer is set against today's price too", () => {
  expect(offerAfter([period(30, 1, 200), period(0, 0, 100)], 150, -3).verdict).toEqual({
    type: 'cheaper',
    daysAgo: 0,
    price: 100,
  });
});

describe('with little history', () => {
  test("a drop from yesterday's shelf price is a deal", () => {
    expect(offerAfter([period(1, 1, 200)], 150, 0).deal).toEqual({
      type: 'real',
      was: 200,
      percent: 25,
    });
  });

  test('six days of earlier prices give no verdict and no 30-day low', () => {
    expect(offerAfter([period(6, 1, 200)], 150, 0)).toMatchObject({
      verdict: { type: 'unknown' },
      low: null,
    });
  });

  test('a discount without any earlier price is only claimed', () => {
    expect(offerAfter([], 150, 0, 200)).toMatchObject({
      deal: { type: 'claimed' },
      verdict: { type: 'unknown' },
      chart: null,
    });
  });

  test('a low counts only the days that are known', () => {
    expect(offerAfter([period(12, 1, 200)], 150, 0).verdict).toEqual({ type: 'lowest', days: 12 });
    expect(offerAfter([period(28, 21, 200)], 150, 0).verdict).toEqual({ type: 'lowest', days: 8 });
  });
});

test('an offer with no price, or under half a percent off, is no deal', () => {
  const offer = { priorLow: null, validFrom: today };
  expect(dealOf({ ...offer, price: null, regularPrice: 200 }, today)).toBeNull();
  expect(dealOf({ ...offer, price: 999, regularPrice: 1000 }, today)).toBeNull();
});

test('the chart has a step for each price and leaves gaps empty', () => {
  expect(offerAfter([period(9, 6, 200), period(3, 2, 150)], 100, 1).chart).toEqual({
    from: ago(9),
    to: today,
    low: 100,
    high: 200,
    steps: [
      { ...period(9, 6, 200), x0: 0, x1: 0.4, y: 1 },
      { ...period(3, 2, 150), x0: 0.6, x1: 0.8, y: 0.5 },
      { ...period(1, 0, 100), x0: 0.8, x1: 1, y: 0 },
    ],
  });
});
