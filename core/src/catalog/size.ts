import type { Amount } from './measure';
import type { Money } from './money';
import type { Offer } from './offer';
import { readSize } from './size-text';
import { readNumber, readUnit, times, unitPattern } from './unit';

const measure = `(?:(\\d+(?:[.,]\\d+)?) ?)?(${unitPattern}|each|ea|st)\\.?`;
const measureFirst = new RegExp(`(?:^|\\(|\\b(?:per|pro|je) )${measure} ?[=:] ?([^)]+)\\)?$`, 'i');
const measureLast = new RegExp(
  `(?:/ ?| (?:per|pro|je|a) )${measure}\\)?$| (${unitPattern}|each|ea)\\.?$`,
  'i',
);

/** Parts "£1.20/kg", "$3.99 lb" or "500g (1 kg = 3,98 €)" into the price's text and what it buys. */
export function splitPerMeasure(
  written: string,
  locale: string,
): { priceText: string; per: Amount } | null {
  const text = written.replace(/\s+/g, ' ').trim();
  const first = measureFirst.exec(text);
  const found = first ?? measureLast.exec(text);
  if (!found) return null;
  const unit = readUnit(found[2] ?? found[3] ?? '', locale) ?? { value: 1, measure: 'piece' };
  const per = times(unit, readNumber(found[1] ?? '1', locale));
  const priceText = first?.[3] ?? text.slice(text.lastIndexOf('(', found.index) + 1, found.index);
  return per.value > 0 && /\d/.test(priceText) ? { priceText: priceText.trim(), per } : null;
}

interface PackFacts {
  name: string;
  sizeText?: string | null;
  price?: Money | null;
  /** The measure that the price cell names. */
  pricedPer?: Amount | null;
  /** The retailer's own unit price. Its price may hold fractions of a minor unit. */
  unitPrice?: { price: number; per: Amount } | null;
}

/** The roundest size that gives the retailer's unit price, unless its rounding leaves over 2% open. */
function sizeByUnitPrice({ price, unitPrice }: PackFacts): Amount | null {
  if (!price || !unitPrice?.price) return null;
  const { per } = unitPrice;
  const exact = (price / unitPrice.price) * per.value;
  const fits = (value: number) => Math.abs((price / value) * per.value - unitPrice.price) <= 0.501;
  if (per.measure === 'piece') {
    const value = Math.round(exact);
    return fits(value) && !fits(value - 1) && !fits(value + 1) ? { value, measure: 'piece' } : null;
  }
  if (unitPrice.price < 25) return null;
  const value = [1, 2, 3, 4].map((digits) => Number(exact.toPrecision(digits))).find(fits);
  return value ? { value, measure: per.measure } : null;
}

const soldByMeasure = new RegExp(
  `(?:^|[ ,(])(?:per|pro) ${measure}\\)?$|^(?:je |/ ?)?(kg|lb)\\.?$`,
  'i',
);

/** "Chicken Thighs, per lb" names what the price buys. "250 g, £4 per kg" does not. */
function measureSoldBy(text: string, locale: string): Amount | null {
  const found = soldByMeasure.exec(text);
  if (!found || /\d ?[p€]?$/.test(text.slice(0, found.index))) return null;
  const unit = readUnit(found[2] ?? found[3] ?? '', locale);
  const per = unit && times(unit, readNumber(found[1] ?? '1', locale));
  return per?.value ? per : null;
}

const unitPriceInCell = /\([^()]*[=/][^()]*\)|\b1(?:00)? ?[a-z]+ ?=.*/i;

/** Whether the name is the surer of two sizes that differ. Cells hold slips such as "0,75ml" and fillers such as "1 piece". */
function isNameSurer(inName: Amount, inCell: Amount, byUnitPrice: Amount | null): boolean {
  const fits = ({ value }: Amount) => byUnitPrice && Math.abs(value / byUnitPrice.value - 1) < 0.05;
  if (fits(inCell)) return false;
  if (fits(inName) || inCell.value <= (inCell.measure === 'piece' ? 1 : 0.001)) return true;
  const places = Math.log10(inCell.value / inName.value);
  return inCell.measure === inName.measure && Math.abs(places - Math.round(places)) < 0.001;
}

/** An offer's size from its size cell, or else its name, or else its unit price; and whether it is sold by weight. */
export function readPack(facts: PackFacts, locale: string): Pick<Offer, 'size' | 'pricedPer'> {
  const sizeText = facts.sizeText?.trim() ?? '';
  const per =
    facts.pricedPer ?? measureSoldBy(sizeText, locale) ?? measureSoldBy(facts.name, locale);
  const pricedPer = per?.measure === 'piece' ? null : per;
  const inCell = sizeText ? readSize(sizeText.replace(unitPriceInCell, ''), locale) : null;
  const inName = readSize(facts.name, locale);
  const byUnitPrice = pricedPer ? null : sizeByUnitPrice(facts);
  const stated =
    inName && inCell && isNameSurer(inName, inCell, byUnitPrice) ? inName : (inCell ?? inName);
  // Flyers put "each" after the price of any pack, so it counts only where nothing else is known.
  return { size: stated ?? byUnitPrice ?? (pricedPer ? null : per), pricedPer };
}
