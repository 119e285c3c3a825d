import type { Amount } from './measure';
import { readNumber, readUnit, times, unitPattern } from './unit';

/** A place where a text names an amount. */
export interface Mention {
  /** One of the things that `count` counts: the "330 ml" of "6 x 330 ml". */
  each: Amount;
  count: number;
  /** "6 pack" or "x6", as against "6 pieces". */
  isPack: boolean;
  from: number;
  to: number;
}

const wordEnd = '(?![a-zà-ž\\d])';
const number = String.raw`[13]/[248](?!\d)|\d+(?:[.,]\d+)?`;
const packWords =
  'packs?|pk|pck|er[- ]?(?:pack|packung|set)|cans|bottles|dosen|flaschen|pouches|cartons';
const pieceWords =
  'rolls?|rollen?|(?:tea ?)?bags|(?:tee)?beutel|sachets|capsules|kapseln|pods|pads|tablets|tabletten|tabs|' +
  'caplets|wipes|nappies|diapers|windeln|eggs|eier|washes|wl|waschladungen|loads|st';

/** A number with a unit, and any "6 x" before it or "x 6" after it. */
const mentionPattern = new RegExp(
  `(?:(\\d+) ?[x×*] ?)?(?:(\\d+) ?[x×*] ?)?(${number})[ -]?(?:(${unitPattern})|(${packWords})|${pieceWords})` +
    `(?:\\.? ?[x×] ?(\\d+)(?![.,]?\\d| ?(?:${unitPattern}|[cm]?m)${wordEnd})|${wordEnd})`,
  'g',
);

/** Before a number that is part of a model's name, a price, a limit or a grade. */
const noSizeBefore =
  /(?:[£$€#<>=]|\b(?:size|größe|gr\.|no\.|stage|omega|up to|bis(?: zu)?|under|max\.|holds|per|pro|je) ?|\d ?\/ ?|\b[a-wyz]{1,2})$/;
/** After a drained weight, or an amount of something in the product. */
const noSizeAfter =
  /^(?:\*?\+(?! ?\d)|\*\)| (?:of )?(?:protein|eiweiß|eiweiss|fibre|fiber|carbs?|net carbs?|capacity|per serving|drained)(?![a-z]))/;
const rangeStart = new RegExp(
  `(${number}) ?(?:${unitPattern})?(?:[-–]| (?:to|bis|or|oder) |( [-–] | ?/ ?))$`,
);

const portions = /tea ?bags|pods|capsules|sachets|tablets|slices/;

const piece: Amount = { value: 1, measure: 'piece' };

function readMention(found: RegExpExecArray, text: string, locale: string): Mention | null {
  const [whole, outer = 1, inner = 1, figure = '', unitWord, packWord, trailing = 1] = found;
  const from = found.index;
  const to = from + whole.length;
  const before = text.slice(Math.max(0, from - 16), from);
  const unit = (unitWord && readUnit(unitWord, locale)) || piece;
  // Nothing is sold by the thousand litres or the thousandth of a gram, whatever the locale.
  const mark = unit.measure !== 'piece' && unit.value > 0.02 ? '.' : ',';
  const read = (digits: string) => readNumber(digits.replace(/[.,](?=\d{3})/, mark), 'en');

  // She can count on the low end of a range only. A much lower number is no range: "Omega 3 - 250 g".
  const [, lowFigure, looseLink] = rangeStart.exec(before) ?? [];
  const high = read(figure);
  const low = lowFigure ? read(lowFigure) : high;
  const isRange = low < high && low * (looseLink ? 3 : 8) >= high;
  if ((!isRange && noSizeBefore.test(before)) || noSizeAfter.test(text.slice(to))) return null;

  const each = times(unit, isRange ? low : high);
  // "Tea Bags 232g x80" gives the weight of all eighty.
  const count =
    Number(outer) * Number(inner) * (trailing === 1 || portions.test(text) ? 1 : Number(trailing));
  return each.value > 0 && count > 0 ? { each, count, isPack: Boolean(packWord), from, to } : null;
}

const gadget = /phone|galaxy|pixel|moto|\dGB|LTE|\bSIM\b|router|tablet\b/i;

/** The text in lower case, with the several ways to write a number or a count brought to one. */
export function plainSizeText(written: string): string {
  return written
    .replace(/\b[345]G\b/, (network) => (gadget.test(written) ? '' : network))
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(?:^| )(?=\.\d)/, ' 0')
    .replace(/\bhalf[ -](?=gal|dozen|pint)| ?½ ?/, ' 1/2 ')
    .replace(/\b(\d) 1\/2\b/, '$1.5')
    .replace(/\b(?:pack|box|set|case) of (\d+)\b(?! ?x)/, '$1 pack')
    .replace(/(^|[a-z,%] )x(\d{1,3})(?= \d|,| \()/, '$1$2 pack')
    .replace(/\btwin ?pack(?: x ?2)?\b/, '2 pack')
    .trim();
}

export function findMentions(text: string, locale: string): Mention[] {
  const mentions: Mention[] = [];
  mentionPattern.lastIndex = 0;
  for (let found = mentionPattern.exec(text); found; found = mentionPattern.exec(text)) {
    const mention = readMention(found, text, locale);
    if (mention) mentions.push(mention);
  }
  return mentions;
}
