import type { Amount } from './measure';
import { findMentions, plainSizeText, type Mention } from './size-mentions';
import { times } from './unit';

const anyOf = (...patterns: string[]) => new RegExp(patterns.join('|'));

/** Things whose litres or kilograms say what they hold or whom they fit. */
const notMeasured = anyOf(
  '\\b(?:trash|garbage|refuse|waste|freezer|storage|sandwich|food|kitchen|caddy|slider|zip\\w*|drawstring|rubble|garden|handle) (?:bags|liners?|sacks?)',
  '\\b(?:bin(?! \\d+ )|fryer \\d|cooker \\d|saucepan|dutch oven|tumbler|flask|backpack|luggage|dumbbells?|kettlebell|humidifier|pyrex)\\b',
  '\\b(?:storage (?:box|container|tote)|food container|watering can|(?:measuring|filter) (?:jug|cup)|mixing bowl|travel mug|mason jar)',
  '(?:electric|cordless|jug|\\dl) kettle|(?:qt|quart|\\dl) .*(?:fryer|cooker)',
  '\\b(?:napp(?:y|ies)(?! (?:cream|rash|care))|diapers|pants|pull[- ]ups|stroller|pushchair|pram|car seat|highchair|birth (?:to|-) \\d+ ?kg)\\b',
  '(?:müll|gefrier|abfall|frischhalte|zipper|allzweck)-?(?:beutel|säcke|sack|tüten)|wasserkocher|klappbox|windeln',
);
const onePiece =
  /(?:^|[ ,(/])(?:each|ea\.?|single|stück|stk\.?)\)?$|\bloose\b(?!.*\b(?:leaf|tea|powder|fit))|\blose$/;
const countedNouns =
  'eggs|rolls|bags|teabags|liners|sacks|wraps|bagels|buns|baps|crumpets|muffins|croissants|pittas|' +
  'nappies|wipes|towels|apples|pears|bananas|oranges|lemons|limes|avocados|peppers';
const bareCount = anyOf(
  '(?:^|[^\\d ] )x ?(\\d{1,3})$',
  "(?:^| )(\\d{1,3})(?:'?s|er)$",
  `(?:^|[a-z] )(\\d{1,3}) (?:[a-z'&-]+ ){0,6}(?:${countedNouns})(?: \\d+ ?l(?:itres?)?)?$`,
);
const notACount =
  /\b(?:size|stage|omega|no) \d+ [a-z]|\d (?:ply|in|seed|grain|cheese|day|inch|mile|star)\b|\d(?:[cm]?m|"|in|ft) x/;
const saysEach = /^\.? (?:each|cans?|bottles?|boxes|cups|pouches|bags|pots|tins)\b/;
const canOrBottle =
  /^(?:(?:15|20|25|30|33|38|44|50|66|75)0|175|275|355|375|473|568) ?ml|^(?:25|33|50|75) ?cl|^0[.,](?:2|25|33|5) ?l|fl/;
/** Matches the text before a pack count where that text ends in a food that is sold in tins. */
const tinnedFood =
  /\b(?:bean[sz]|soup|tomatoes|corn|sweetcorn|(?:chick)?peas|spaghetti|ravioli|tuna(?: chunks)?)(?: in [a-z ]+)?,? $/;
const standardTinWeight = /^(?:145|198|20[05]|220|300|325|340|390|40[05]|41[05]|42[05]) ?g/;
const soldByTotalVolume = /\b(?:ice cream|ices|lolli?|cones?|shots|bars)|eis\b/;

const total = ({ each, count }: Mention) => times(each, count);
const isCounted = ({ each }: Mention) => each.measure === 'piece';
const isNear = (a: number, b: number) => Math.abs(a - b) <= 0.06 * Math.max(a, b);

/** Several amounts give a size only where they are one amount said twice, or a whole and its parts. */
function reconcile(mentions: Mention[], pieces = 0): Amount | null {
  const [first, ...rest] = mentions.map(total);
  if (!first) return null;
  const alike = [first, ...rest.filter(({ measure }) => measure === first.measure)];
  if (alike.every(({ value }) => isNear(value, first.value))) return first;
  const parts = pieces || Math.max(...mentions.map(({ count }) => count));
  return (
    alike.find(
      (whole) => parts > 1 && alike.some((part) => isNear(part.value * parts, whole.value)),
    ) ?? null
  );
}

/**
 * "4 pack 400 g" may give the whole or each of the four. Solids are labelled by the whole,
 * drinks and tins by the container. Where it is ambiguous, only the count is returned.
 */
function combineWithCount(measured: Mention, counted: Mention, text: string): Amount {
  const one = measured.each;
  const pieces = total(counted);
  const all = times(one, pieces.value);
  const link = text.slice(counted.to, measured.from);
  if (saysEach.test(text.slice(measured.to)) && (counted.isPack || one.value < 0.6)) return all;
  if (/^ ?(?:x|à|a|of) ?$/.test(link)) return all;
  // In any language, "60 l, 20 pieces" is bags.
  if (pieces.value > 1 && one.measure === 'l' && one.value >= 10) return pieces;
  if (pieces.value === 1 || !counted.isPack) return one;
  const wording = text.slice(measured.from, measured.to);
  if (one.measure === 'l') {
    if (one.value < 0.02) return one;
    return canOrBottle.test(wording) && !soldByTotalVolume.test(text) ? all : pieces;
  }
  if (
    standardTinWeight.test(wording) &&
    tinnedFood.test(text.slice(0, Math.min(counted.from, measured.from)))
  )
    return all;
  if (measured.from < counted.from)
    return one.value / pieces.value < 0.016 && text.includes('multipack') ? all : one;
  const couldBeOne = one.value <= (wording.includes('oz') ? 0.18 : 0.06) && pieces.value <= 6;
  return couldBeOne ? pieces : one;
}

function countIn(counted: Mention[], text: string): Amount | null {
  if (counted.length > 0) return reconcile(counted);
  const [, afterX, beforeS, beforeNoun] = bareCount.exec(text) ?? [];
  const value = Number(afterX ?? beforeS ?? beforeNoun);
  if (value > 0 && !notACount.test(afterX ? text.slice(-12) : text))
    return { value, measure: 'piece' };
  return onePiece.test(text) && !/\btea\b|tee\b/.test(text) ? { value: 1, measure: 'piece' } : null;
}

function sizeIn(text: string, locale: string): Amount | null {
  const mentions = findMentions(text, locale);
  const counted = mentions.filter(isCounted);
  const measured = mentions.filter((mention) => !isCounted(mention));
  const [first] = measured;
  const [count] = counted;
  if (!first || notMeasured.test(text)) return countIn(counted, text);
  // "Jam 500 ml or Peanut Butter 1 kg" has a size for each product and none for the offer.
  if (/ (?:or|oder) /.test(text.slice(mentions[0]?.to, mentions[mentions.length - 1]?.from)))
    return null;
  if (count && measured.length === 1 && first.count === 1)
    return combineWithCount(first, count, text);
  return reconcile(measured, count && total(count).value);
}

const maxTextLength = 400;
const maxValue = { kg: 100, l: 200, piece: 5000 };

/** The size of the whole pack that a name or a size cell states. In doubt, null. */
export function readSize(written: string, locale: string): Amount | null {
  if (written.length > maxTextLength) return null;
  const size = sizeIn(plainSizeText(written), locale);
  return size && size.value <= maxValue[size.measure] ? size : null;
}

/** The number of pieces that a name states, also where it gives their weight: "80 Tea Bags 250 g". */
export function readCount(name: string): Amount | null {
  const text = plainSizeText(name.slice(0, maxTextLength));
  return reconcile(findMentions(text, 'en').filter(isCounted));
}

/** How many cans, pots or bottles a name says that a pack holds: 4 for "Lager 4 x 440 ml". */
export function readContainers(name: string): number {
  const mentions = findMentions(plainSizeText(name.slice(0, maxTextLength)), 'en');
  return Math.max(
    1,
    ...mentions.map((mention) => (mention.isPack ? total(mention).value : mention.count)),
  );
}
