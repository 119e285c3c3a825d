import { limits } from '@grocery/core/shopper/records';
import type { TFunction } from 'i18next';
import type { Refusal } from '../data/shopper/document';

/** Why an edit was not made, in her words. */
export function refusalText(t: TFunction, { code, in: place, name }: Refusal): string {
  if (place === 'profile') return t('status.refused.profile');
  if (code === 'duplicate') return t(`status.duplicate.${place}`, { name });
  if (code === 'limit') return t(`status.limit.${place}`, { name, limit: limits[place] });
  return t(`status.refused.${code}`, { name });
}
