import type { Amount } from '@grocery/core/catalog/measure';
import { splitPerMeasure } from '@grocery/core/catalog/size';

/** What "/lb", "per 100 g" or "kg" says that a price buys. */
export function readMeasure(text: string, locale: string): Amount | null {
  if (!text || text.length > 40) return null;
  return splitPerMeasure(`1/${text.replace(/^(?:\/|per|pro|je) ?/i, '')}`, locale)?.per ?? null;
}
