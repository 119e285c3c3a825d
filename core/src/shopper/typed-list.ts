import { unitPattern } from '../catalog/unit';

/** As she wrote it: the term may be too long, and the quantity out of range. */
export interface TypedItem {
  term: string;
  quantity: number;
}

const amount = String.raw`\d+(?:[.,]\d+)? ?(?:%|${unitPattern}\.?)`;
const times = String.raw`(?: [x*]| ?×) ?\d{1,4}| \d{1,4} ?[x×]| \((?:[x×] ?\d{1,4}|\d{1,4} ?[x×])\)`;

// No item ends at a comma in brackets, in a number ("1,5 l") or before a bare amount ("Milch, 3,5%").
const piece = new RegExp(
  String.raw`(?:\([^()]*\)|\d,\d|,(?= ?(?:${amount}(?:${times})?|\d+) ?(?:[,;](?!\d)|$))|[^,;•])+`,
  'gi',
);
const heading = /^#+ |:$/;
const markers = /^(?:[-–—*+>·◦▪●○‣☐☑✓✔✅\s]|\uFE0F|\[[ x]?\]|\(?\d{1,3}[.)](?!\d)|(?:and|und) )+/i;

// "6 x 33 cl cola" states an amount, which the matcher reads.
const quantityFirst = new RegExp(String.raw`^(\d{1,4}) ?(?:[x*] |×)(?! ?${amount}(?: |$))`, 'i');
const quantityLast = new RegExp(String.raw`(?:${times}|, \d{1,4})$`, 'i');

function readItem(text: string): TypedItem {
  const bare = text.replace(markers, '').trim();
  const [stated = ''] = quantityLast.exec(bare) ?? [];
  const [leading = ''] = stated ? [] : (quantityFirst.exec(bare) ?? []);
  return {
    term: bare.slice(leading.length, bare.length - stated.length).trim(),
    quantity: Number((leading + stated).replace(/\D/g, '') || 1),
  };
}

/** Reads one item, or a list as people type or paste it: by lines or commas, with bullets and "x 2". */
export function readTypedList(text: string): TypedItem[] {
  const lines = text
    .split(/[\n\r\u2028\u2029]/)
    // A spreadsheet's second column is the quantity.
    .map((line) => line.trim().replace(/\t(?=\d+$)/, ' x '))
    .map((line) => line.replace(/[\s\u200B\u2060\p{Cc}\p{Cs}]+/gu, ' ').trim())
    .filter(Boolean);
  return lines
    .filter((line) => lines.length === 1 || !heading.test(line))
    .flatMap((line) => line.match(piece) ?? [])
    .map(readItem)
    .filter(({ term }) => term !== '');
}

/** Items as text for the field, which `readTypedList` reads back. */
export function typedListText(items: readonly TypedItem[]): string {
  return items
    .map(({ term, quantity }) => (quantity === 1 ? term : `${term} x ${quantity}`))
    .join('\n');
}
