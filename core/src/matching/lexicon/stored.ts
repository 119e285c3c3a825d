import type { Form } from './entry';
import { kindById, type Kind } from './tree';

/** How a product departs from what its kind's name means. `mixed` is flavoured or made into a dish. */
export type Variant = Form | 'mixed' | 'imitation';

/** A kind as an offer stores it: `tomato`, or `tomato:dried`. */
export function storedKind(id: string, variant: Variant | null): string {
  return variant ? `${id}:${variant}` : id;
}

/** Null for a kind that a later release added. */
export function readStoredKind(stored: string): { kind: Kind; variant: string | null } | null {
  const [id = '', variant = null] = stored.split(':');
  const kind = kindById(id);
  return kind && { kind, variant };
}
