import { stripVTControlCharacters } from 'node:util';

const untidy = /[^!-~ ¡-ſ€’–]|^ | $| {2}/;

/** One line of text, with single spaces and nothing that is invisible or that PostgreSQL refuses. */
export function tidy(text: string): string {
  if (!untidy.test(text)) return text;
  return stripVTControlCharacters(text)
    .replace(/[\u200b\ufeff\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

const noValue = /^(?:#?n\/a|na|nan|none|null|undefined|k\. ?a\.|\\N|#|[-–—]+)$/i;
/** What databases export for "no date" and "no end date". */
const sentinelDate = /^(?:0000-00-00|9999-12-31|31[./]12[./]9999|12\/31\/9999)/;

export function cellText(cell: string): string {
  const text = tidy(cell);
  return noValue.test(text) || sentinelDate.test(text) ? '' : text;
}

const maxItems = 50;
const maxItemLength = 100;

export function readList(text: string): string[] {
  if (!text) return [];
  const items = text.split(/[|;,]/).map((item) => item.trim());
  return [...new Set(items.filter((item) => item && item.length <= maxItemLength))].slice(
    0,
    maxItems,
  );
}
