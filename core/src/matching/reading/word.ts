import type { Amount } from '../../catalog/measure';
import type { Cue } from '../languages/cue';
import type { Department } from '../lexicon/departments';
import type { Name } from '../lexicon/names';
import type { Kind } from '../lexicon/tree';

/** What a word or phrase means. At most one of `name`, `cue` and `maker` is set. */
export interface Sense {
  name: Name | null;
  kind: Kind | null;
  cue: Cue | 'break' | 'number' | 'size' | null;
  maker: Department | null;
}

export const unknown: Sense = { name: null, kind: null, cue: null, maker: null };

/** A token, or a part of a compound, with all that can be known of it alone. */
export interface Word {
  text: string;
  exact: string;
  /** Its spelling in a key, where another word follows it. Empty for "and". */
  link: string;
  singular: string;
  base: string;
  sense: Sense;
  /** One of the unit that it names or, for a size, the whole amount. */
  unit: Amount | null;
  /** How it is joined to the next word. */
  bound: 'closed' | 'hyphen' | null;
  /** Its first two letters. */
  start: string;
  /** The starts of all words that follow it in a known phrase. Null where it is too short to tell. */
  sequels: ReadonlySet<string> | null;
}
