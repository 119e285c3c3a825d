import { createHash } from 'node:crypto';
import { addDays, type Day, daysBetween } from '@grocery/core/catalog/day';
import { departments, type Product, products } from './products';
import type { SampleStore } from './stores';

const dealsPerPage = 7;
const aMonday = '2024-01-01';

/** From 0 to 1, and always the same for the same parts, so that a day's sample never changes. */
function chance(...parts: (string | number)[]): number {
  return createHash('sha256').update(parts.join()).digest().readUInt32BE() / 2 ** 32;
}

/** Rounds as shops do, to a price that ends in 5 or 9. */
export function shopRound(pence: number): number {
  const rounded = Math.round(pence / 5) * 5;
  return rounded % 10 === 0 ? rounded - 1 : rounded;
}

export const pounds = (pence: number) => `£${(pence / 100).toFixed(2)}`;

/** The number of the store's flyer week that a day lies in. */
export function weekOf(store: SampleStore, day: Day): number {
  return Math.floor((daysBetween(aMonday, day) - store.flyerDay) / 7);
}

export function daysOfWeek(store: SampleStore, week: number) {
  const first = addDays(aMonday, week * 7 + store.flyerDay);
  return { valid_from: first, valid_to: addDays(first, 6) };
}

function sells(store: SampleStore, product: Product): boolean {
  return product.staple || chance('range', store.name, product.id) < store.range;
}

export function shelfPence(store: SampleStore, product: Product, week: number): number {
  const level = store.priceLevel * (0.93 + 0.14 * chance('level', store.name, product.id));
  const lowered = chance('lowered', store.name, product.id, week) < 0.05;
  return shopRound(product.pence * level * (lowered ? 0.88 : 1));
}

export interface Priced {
  product: Product;
  pence: number;
  wasPence?: number;
  cardPence?: number;
  promotion?: string;
}

export function shelfOf(store: SampleStore, week: number): Priced[] {
  return products
    .filter((product) => sells(store, product))
    .map((product) => ({ product, pence: shelfPence(store, product, week) }));
}

// A product always gets the same deal, so one that comes round again is no new low.
function dealOn(store: SampleStore, product: Product, week: number): Priced {
  const pence = shelfPence(store, product, week);
  const cut = shopRound(pence * (0.6 + 0.25 * chance('depth', store.name, product.id)));
  const sort = chance('sort', store.name, product.id);
  if (sort < 0.15) return { product, pence, promotion: `2 for ${pounds(shopRound(2 * cut))}` };
  if (sort < 0.35 && store.hasCard) return { product, pence, cardPence: cut };
  return { product, pence: cut, wasPence: pence };
}

/** A week's deals, page by page. */
export function dealsOf(store: SampleStore, week: number): { title: string; deals: Priced[] }[] {
  const turn = (product: Product) => chance('turn', store.name, product.id, week);
  return departments.map((department) => ({
    title: department.title,
    deals: department.products
      .filter((product) => sells(store, product))
      .sort((a, b) => turn(a) - turn(b))
      .slice(0, dealsPerPage)
      .map((product) => dealOn(store, product, week)),
  }));
}
