import type { Amount } from '@grocery/core/catalog/measure';
import { splitPerMeasure } from '@grocery/core/catalog/size';
import { unitPattern } from '@grocery/core/catalog/unit';

/** What "/lb", "per 100 g" or "kg" says that a price buys. */
export function readMeasure(text: string, locale: string): Amount | null {
  if (!text || text.length > 40) return null;
  return splitPerMeasure(`1/${text.replace(/^(?:\/|per|pro|je) ?/i, '')}`, locale)?.per ?? null;
}

const leadingMeasure = new RegExp(
  String.raw`^(?:avg\.? ?)?(?:\/ ?|per |pro |je )?((?:\d+(?:[.,]\d+)? ?)?(?:${unitPattern}|each|ea|st))(?!\p{L})[.,]*`,
  'iu',
);

/** Splits "/lb with card" into the measure and the remaining text. */
export function splitLeadingMeasure(
  text: string,
  locale: string,
): { per: Amount | null; remainder: string } {
  const [matchedText = '', measureText = ''] = leadingMeasure.exec(text) ?? [];
  return {
    per: readMeasure(measureText, locale),
    remainder: text.slice(matchedText.length).trim(),
  };
}
