import type { Amount } from '../../catalog/measure';
import { readNumber, readUnit, times, unitPattern } from '../../catalog/unit';

const numberWords = new Map<string, number>([
  ...['half a', 'half', 'a half', 'ein halbes', 'ein halber', 'halbes', 'halber', '½'].map(
    (word) => [word, 0.5] as const,
  ),
  ...[
    'one two three four five six seven eight nine ten eleven twelve',
    'ein zwei drei vier fünf sechs sieben acht neun zehn elf zwölf',
    'a',
    'an',
    'eine',
    'einen',
  ].flatMap((words) => words.split(' ').map((word, at) => [word, at + 1] as const)),
]);

const figure = '\\d+(?:[.,/]\\d+)?';
const spoken = [...numberWords.keys()].sort((a, b) => b.length - a.length).join('|');
const leading = new RegExp(
  `^(?:(\\d+) ?[x×] ?(?=\\d))?(?:(${figure}|(?:${spoken})(?= )) ?)?(${unitPattern})?\\.? (?:of )?(?=\\S)`,
  'i',
);
const trailing = new RegExp(`[ ,(]+(?:(\\d+) ?[x×] ?)?(${figure}) ?(${unitPattern})\\.?\\)?$`, 'i');
// "2 bottles of wine" and "2x wine" count packs, as "2 wine" does.
const packWords = new RegExp(
  `^(\\d+|${spoken}) ?(?:[x×]|(?:pack|packet|bottle|bag|box|carton|tub|bunch)(?:e?s)?(?: of)?|(?:packung|flasche|tüte|tafel)(?:e?n)?|päckchen|becher|bund) (?=\\D)`,
  'i',
);
// These numbers describe the product.
const notCounted =
  /^0+ |^\d+ (?:ply|in|inch|minutes?|star|seed|grain|years?|months?|lagig|korn|minuten)\b/i;

const maxAmount = 1000;

/** Parts "2 l milk", "milk 2l" or "a dozen eggs" into the amount and the rest. */
export function splitAmount(text: string, locale: string): { amount: Amount; rest: string } | null {
  if (notCounted.test(text)) return null;
  const counted = text.replace(/^(\D+) [x×] ?(\d+)$/i, '$2 $1').replace(packWords, '$1 ');
  const found = trailing.exec(counted) ?? leading.exec(counted);
  if (!found) return null;
  const [whole, packs = '1', count, unitWord] = found;
  // "Pound cake" and "a coffee" state no amount.
  if (!count && !/^(?:dozen|dutzend)$/i.test(unitWord ?? '') && !/ of $/i.test(whole)) return null;
  if (!unitWord && !/^\d+$/.test(count ?? '') && spokenNumber(count) <= 1) return null;

  const unit = readUnit(unitWord ?? 'piece', locale);
  const number = count && /^\d/.test(count) ? readNumber(count, locale) : spokenNumber(count);
  const amount = unit && times(unit, number * Number(packs));
  const rest = counted.replace(whole, '');
  return amount && amount.value > 0 && amount.value <= maxAmount && rest && !readUnit(rest, locale)
    ? { amount, rest }
    : null;
}

function spokenNumber(word = ''): number {
  return numberWords.get(word.toLowerCase()) ?? 1;
}
