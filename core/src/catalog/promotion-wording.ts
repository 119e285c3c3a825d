import { readTypedMoney } from './money';
import type { Promotion } from './promotion';

type Rule = NonNullable<Promotion['rule']>;

const numberWords = [
  /\b(?:one|eins|eine[ns]?|ein)\b/g,
  /\b(?:two|zwei)\b/g,
  /\b(?:three|drei)\b/g,
  /\b(?:four|vier)\b/g,
  /\b(?:five|fünf)\b/g,
  /\b(?:six|sechs)\b/g,
];

const cardWording =
  /club ?card|nectar|\bmore card|loyalty|\bmembers?\b|\bw(?:ith |\/ ?)(?:\S+ ){0,2}(?:card|app)\b|\b(?:card|app)[ -](?:price|preis)|lidl plus|kundenkarte|\bmit (?:\S+ ){0,2}\S*(?:karte|card|app)\b|\bmit (?:payback|jö)|mitglieder/;
const noCardWording = /\b(?:no|without|ohne) (?:\S+ )?\S*(?:card|karte|app)\b|gift card/;

const reward = String.raw`(free|gratis|umsonst|geschenkt|kostenlos|half (?:price|off)|halben preis|(\d+) ?%)`;
const buyGet = new RegExp(
  String.raw`\b(?:buy|kaufe?) (?:any )?(\d+)\b[^\d$£€]*?(?:get|erhalte|bekomme|,|und) (\d+) (?!%)[^\d$£€]*?${reward}`,
);
const nthReduced = new RegExp(
  String.raw`\b(\d)(?:nd|rd|th|\.) (?:(?:1|item|pack|packung|artikel|produkt|stück|flasche|at|is|for|zum) )*-?${reward}`,
);
const plusFree = /(?:^|[^\d.,])(\d+) ?\+ ?(\d+)(?: (?:free|gratis|geschenkt)|$)/;
const takePay =
  /\b(?:nimm|kaufe?|take|buy) (\d+)\W+(?:und |and )?(?:(?:be)?zahle?|pay(?: for)?) (\d+)(?![.,]?\d| ?€)/;
const countFor =
  /(?:^|[^\d.,$£€/])(\d+) ?(?:(?:stück|stk\.?|packungen|flaschen|packs) )?(for|für|fuer|um|\/) ?(?:only |nur |just )?([$£€] ?)?(\d+(?:[.,]\d+)?)(?![.,]?\d|\/| ?%)(?: ?(p\b|¢|c\b|cents?\b)| ?(€|eur|,-|\$))?/;
const fromCount = /\bab (\d+) \D*?je (?:€ ?)?(\d+[.,]\d+)/;

function buyGetRule(buy: number, get: number, percentOff: number): Rule | null {
  const isSound = buy >= 1 && get >= 1 && buy + get < 100 && percentOff >= 1 && percentOff <= 100;
  return isSound ? { type: 'buy-get', buy, get, percentOff } : null;
}

function multibuyRule(count: number, price: number | null): Rule | null {
  return count >= 2 && count < 100 && price && price < 1e9
    ? { type: 'multibuy', count, price }
    : null;
}

function percentOff(wording = '', percent?: string): number {
  return Number(percent ?? (wording.startsWith('hal') ? 50 : 100));
}

function readCountFor(found: RegExpExecArray, currency: string): Rule | null {
  const [, countText, link, signBefore, figure = '', minorSign, signAfter] = found;
  const count = Number(countText);
  const isWhole = /^\d+$/.test(figure);
  if (minorSign) return isWhole ? multibuyRule(count, Number(figure)) : null;
  if (isWhole && !signBefore && !signAfter) {
    // "2/5" may be a date. "3 for 2" counts packs, and "2 for 5" can only be money.
    if (link === '/') return null;
    if (Number(figure) < count) return buyGetRule(Number(figure), count - Number(figure), 100);
  }
  return multibuyRule(count, readTypedMoney(figure, currency));
}

function readRule(text: string, currency: string): Rule | null {
  let found = buyGet.exec(text);
  if (found) return buyGetRule(Number(found[1]), Number(found[2]), percentOff(found[3], found[4]));
  found = plusFree.exec(text);
  if (found) return buyGetRule(Number(found[1]), Number(found[2]), 100);
  found = takePay.exec(text);
  if (found) return buyGetRule(Number(found[2]), Number(found[1]) - Number(found[2]), 100);
  found = nthReduced.exec(text);
  if (found) return buyGetRule(Number(found[1]) - 1, 1, percentOff(found[2], found[3]));
  found = fromCount.exec(text);
  if (found) {
    return multibuyRule(
      Number(found[1]),
      Number(found[1]) * (readTypedMoney(found[2] ?? '', currency) ?? 0),
    );
  }
  found = countFor.exec(text);
  return found && readCountFor(found, currency);
}

const maxRuleLength = 200;

/** Reads a retailer's English or German wording. What it does not understand is kept as text, with no rule. */
export function readPromotion(wording: string, currency: string): Promotion | null {
  const text = wording.replace(/\s+/g, ' ').trim();
  if (!text) return null;
  const plain = numberWords
    .reduce(
      (rest, word, index) => rest.replace(word, String(index + 1)),
      text.slice(0, maxRuleLength).toLowerCase(),
    )
    .replace(/\bbogof?\b/, 'b1g1')
    .replace(
      /\bb(\d)g(\d)f?\b(?:\W+(\d+ ?%|half (?:price|off))|(?!.*[$£€]))/,
      'buy $1 get $2 $3 free',
    )
    .replace(/(\d+) (?:for the price of|zum preis von) /, 'take $1 pay ')
    .replace(/(\d+) kaufen\W+(\d+) (?:be)?zahlen/, 'take $1 pay $2')
    .replace(/\b(?:second|zweite[rsn]?)\b/, '2nd');
  return {
    text,
    rule: readRule(plain, currency),
    needsCard: cardWording.test(plain) && !noCardWording.test(plain),
  };
}
