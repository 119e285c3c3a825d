import type { Amount } from './measure';
import { readNumber, readUnit, times, unitPattern } from './unit';

const letter = 'a-zà-ž';
const wordEnd = `(?![${letter}\\d])`;
const number = String.raw`[13]/[248]|\d+(?:[.,]\d+)?|\.\d+`;
const packWords =
  'packs?|pk|pck|er[- ]?(?:pack|packung|set)|cans|bottles|dosen|flaschen|pouches|cartons';
const pieceWords =
  'rolls?|rollen?|(?:tea ?)?bags|(?:tee)?beutel|sachets|capsules|kapseln|pods|pads|tablets|tabletten|tabs|' +
  'caplets|wipes|nappies|diapers|windeln|eggs|eier|washes|wl|waschladungen|loads|st';

/** A number with a unit, and any "6 x" before it or "x 6" after it. */
const mentions = new RegExp(
  `(?:(\\d+) ?[x×*] ?)?(?:(\\d+) ?[x×*] ?)?(${number})[ -]?(?:(${unitPattern})|(${packWords})|${pieceWords})` +
    `(?:\\.? ?[x×] ?(\\d+)(?![.,]?\\d| ?(?:${unitPattern}|[cm]?m)${wordEnd})|${wordEnd})`,
  'g',
);

/** Before a number that is part of a model's name, a price, a limit or a grade. */
const noSizeBefore =
  /(?:[£$€#+<>=]|\b(?:size|größe|gr\.|no\.|stage|up to|bis(?: zu)?|under|over|max\.?|holds|per|pro|je) ?|\d\/|\b[a-wyz]{1,2})$/;
/** After an amount of something in the product, or of what it is for. */
const noSizeAfter =
  /^(?:\+(?! ?\d)| (?:of )?(?:protein|eiweiß|eiweiss|fibre|fiber|carbs?|net carbs?|capacity|per serving)\b)/;
const rangeStart = new RegExp(
  `(${number}) ?(?:${unitPattern})?(?:[-–]| (?:to|bis|or|oder) |( [-–] ))$`,
);
/** Things whose litres or kilograms say what they hold or bear. */
const holders =
  /\b(?:(?:bin|trash|garbage|refuse|waste|freezer|storage|sandwich|food|kitchen|caddy|slider|zip\w*|drawstring|rubble|garden|handle|top) (?:bags?|liners?|sacks?)|bin|air ?fryer|fryer|cooker|kettle(?! (?:chips|cooked|corn|style|crisps))|microwave oven|saucepan|stock ?pot with|dutch oven|tumbler|flask|backpack|luggage|(?:storage|food) (?:box|containers?|totes?)|dumbbells?|kettlebell|watering can|measuring (?:jug|cup)|travel mug|humidifier)\b|(?:müll|gefrier|abfall|frischhalte|zipper|allzweck)-?(?:beutel|säcke|sack|tüten)|wasserkocher/;
const wornByWeight =
  /\b(?:napp(?:y|ies)(?! (?:cream|rash|care))|diapers|pants|pull[- ]ups)\b|windeln/;
const onePiece =
  /(?:^|[ ,(/])(?:each|ea\.?|single|stück|stk\.?)\)?$|\bloose\b(?! (?:leaf|tea|powder|fit|setting|face))|\blose$/;
const bareCount =
  /(?:^| )x ?(\d{1,3})$|\b(\d{1,3})(?:'?s|er)$|(?:^|[a-z] )(\d{1,3}) (?:[a-z']+ ){1,5}(?:eggs|rolls|tea ?bags)$/;

interface Mention {
  /** One of the things that `count` counts. */
  each: Amount;
  count: number;
  /** "6 pack", as against "6 pieces". */
  isPack: boolean;
  from: number;
  to: number;
}

function readMention(found: RegExpExecArray, text: string, locale: string): Mention | null {
  const [whole, outer = 1, inner = 1, figure = '', unitWord, packWord, trailing = 1] = found;
  const from = found.index;
  const to = from + whole.length;
  const before = text.slice(Math.max(0, from - 16), from);
  if (noSizeBefore.test(before) || noSizeAfter.test(text.slice(to))) return null;
  const unit = (unitWord && readUnit(unitWord, locale)) || { value: 1, measure: 'piece' as const };
  // Nothing is sold by the thousand kilograms or litres, so "1.136 l" is a decimal in any locale.
  const isLarge = unit.measure !== 'piece' && unit.value > 0.02;
  const read = (digits: string) =>
    readNumber(digits.replace(/[.,](?=\d{3})/, isLarge ? '.' : ','), 'en');
  let value = read(figure);
  const [, lowFigure, spacedDash] = rangeStart.exec(before) ?? [];
  if (lowFigure) {
    // She can count on the low end only. A much lower number is no range: "Omega 3 - 250 g".
    const low = read(lowFigure);
    if (low < value && low * (spacedDash ? 2 : 5) >= value) value = low;
  }
  const each = times(unit, value);
  const count = Number(outer) * Number(inner) * Number(trailing);
  return each.value > 0 && count > 0 ? { each, count, isPack: Boolean(packWord), from, to } : null;
}

const total = ({ each, count }: Mention) => times(each, count);
const isNear = (a: number, b: number) => Math.abs(a - b) <= 0.06 * Math.max(a, b);

/** Several weights or volumes give a size only where they are one amount said twice, or a whole and its parts. */
function reconcile(measured: Mention[], pieces: number): Amount | null {
  const [first, ...rest] = measured.map(total);
  if (!first) return null;
  const alike = [first, ...rest.filter(({ measure }) => measure === first.measure)];
  if (alike.every(({ value }) => isNear(value, first.value))) return first;
  return (
    alike.find((whole) => alike.some((part) => isNear(part.value * pieces, whole.value))) ?? null
  );
}

/** "4 pack 500 g" may give the whole or each of the four. Solids are labelled by the whole, drinks by the can. */
function withCount(measured: Mention, counted: Mention, text: string): Amount | null {
  const one = measured.each;
  const pieces = total(counted).value;
  const between = text.slice(counted.to, measured.from);
  const saysEach = /^\.? (?:each|cans|bottles|boxes|cups|pouches|bags|pots|tins)\b/.test(
    text.slice(measured.to),
  );
  if (saysEach || /(?:^| )(?:x|à|a|of) ?$/.test(between)) return times(one, pieces);
  if (one.measure === 'kg' || pieces === 1 || !counted.isPack) return one;
  return one.value <= 0.75 && !/\b(?:ice|lolli?|cones?)|eis\b/.test(text)
    ? times(one, pieces)
    : null;
}

function countOnly(counted: Mention[], text: string): Amount | null {
  if (counted.length > 0) return reconcile(counted, 0);
  const [, afterX, beforeS, beforeNoun] = bareCount.exec(text) ?? [];
  const value = Number(afterX ?? beforeS ?? beforeNoun);
  if (value > 0 && !/\d\S* ?x ?\d+$/.test(text)) return { value, measure: 'piece' };
  return onePiece.test(text) ? { value: 1, measure: 'piece' } : null;
}

const maxTextLength = 400;
const maxValue = { kg: 100, l: 200, piece: 5000 };

/** The size of the whole pack that a name or a size cell states. In doubt, null. */
export function readSize(written: string, locale: string): Amount | null {
  if (written.length > maxTextLength) return null;
  // "5G" among lower-case letters is a network, but "YEAST 5G" is a weight.
  const text = written
    .replace(/\b[345]G\b/, (found) =>
      /phone|galaxy|pixel|moto|\dGB|LTE|\bSIM\b|router|tablet\b/i.test(written) ? '' : found,
    )
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/\bhalf[ -](?=gal|dozen|pint)|½ ?/, '1/2 ')
    .replace(/\b(\d+) 1\/2\b/, '$1.5')
    .trim();
  let measured: Mention[] = [];
  const counted: Mention[] = [];
  mentions.lastIndex = 0;
  for (let found = mentions.exec(text); found; found = mentions.exec(text)) {
    const mention = readMention(found, text, locale);
    if (mention) (mention.each.measure === 'piece' ? counted : measured).push(mention);
  }
  if (measured.length > 0 && (holders.test(text) || wornByWeight.test(text))) measured = [];

  const [first] = measured;
  const [count] = counted;
  let size: Amount | null;
  if (!first) size = countOnly(counted, text);
  else if (count && measured.length === 1 && first.count === 1)
    size = withCount(first, count, text);
  else size = reconcile(measured, count ? total(count).value : 0);
  return size && size.value <= maxValue[size.measure] ? size : null;
}
