import {
  maxQuantity,
  maxTermLength,
  quantitySchema,
  termSchema,
} from '@grocery/core/shopper/fields';
import { readTypedList } from '@grocery/core/shopper/typed-list';
import type { TFunction } from 'i18next';
import type { Refusal } from '../data/shopper/document';
import { refusalText } from '../i18n/refusal-text';

const maxListLength = 10_000;
const quotedLength = 20;

/** What is wrong with a term, in her words, if anything is. */
export function termFault(t: TFunction, term: string): string | undefined {
  const code = termSchema.safeParse(term).error?.issues[0]?.code;
  if (code !== 'too_big') return code && t('terms.blank');
  return t('terms.tooLong', {
    start: Array.from(term).slice(0, quotedLength).join(''),
    limit: maxTermLength,
  });
}

/** The first thing wrong with a typed list. */
export function listFault(t: TFunction, text: string): string | undefined {
  if (text.length > maxListLength) return t('terms.listTooLong');
  const items = readTypedList(text);
  if (items.length === 0) return t('terms.blank');
  const miscounted = items.find(({ quantity }) => !quantitySchema.safeParse(quantity).success);
  if (miscounted) return t('terms.quantity', { term: miscounted.term, limit: maxQuantity });
  return items.map(({ term }) => termFault(t, term)).find(Boolean);
}

/** A line for each reason, however many items it kept out. */
export function refusalsText(t: TFunction, refusals: readonly Refusal[]): string {
  return refusals
    .flatMap((refusal) => {
      const [first, ...others] = refusals.filter(({ code }) => code === refusal.code);
      if (refusal !== first) return [];
      const text = refusalText(t, refusal);
      return others.length > 0
        ? `${text} (${t('status.moreRefused', { count: others.length })})`
        : text;
    })
    .join('\n');
}
