import type { Amount } from '../../catalog/measure';
import type { Form } from '../lexicon/entry';
import type { Kind } from '../lexicon/tree';
import type { Phrase } from './head';
import type { Piece } from './pieces';

/** The size of one pack, as the name states it. */
export function statedSize(pieces: readonly Piece[]): Amount | null {
  return (
    pieces.find(({ cue, last }) => cue === 'size' && last.unit?.measure !== 'piece')?.last.unit ??
    null
  );
}

/** Each outweighs those after it: frozen cooked chicken is not raw. */
export const forms: readonly Form[] = ['pickled', 'dried', 'tinned', 'cooked', 'frozen', 'fresh'];

export function statedForm(pieces: readonly Piece[]): Form | undefined {
  return forms.find((form) =>
    pieces.some(({ cue, clause }) => cue === form && (clause === 'main' || clause === 'in')),
  );
}

const liquids = ['water', 'juice', 'syrup', 'cooking-oil', 'vinegar'];

/** "in spring water", "in light syrup" */
export function isPackingLiquid({ clause, kind }: Piece): boolean {
  return clause === 'in' && kind !== null && liquids.some((id) => kind.lineage.includes(id));
}

const spiceJarKg = 0.1;
const slicedMeatKg = 0.19;

/** How a perishable food is kept: by the name's own words, or else its shelf, or else its size. */
export function formOf(
  kind: Kind,
  usual: readonly Form[],
  unused: readonly Piece[],
  { pieces, department }: Phrase,
): Form | undefined {
  // Dry goods are roasted and ground, and are something else only when they are sold cold.
  if (usual.length === 1 && usual[0] === 'dried') {
    const isCold =
      department?.keeps === 'frozen' || (department?.keeps === 'fresh' && kind.role !== 'flavour');
    return isCold ? 'cooked' : 'dried';
  }
  const stated = statedForm(unused);
  // Fruit that is ready to eat is only ripe.
  if (stated && stated !== 'fresh' && (stated !== 'cooked' || kind.category !== 'fruit'))
    return stated;
  if (pieces.some(isPackingLiquid)) return 'tinned';

  const size = statedSize(pieces);
  const kg =
    size?.measure === 'kg' && !pieces.some(({ cue }) => cue === 'loose') ? size.value : Infinity;
  const made = stated ? null : pieces.find(({ maker }) => maker)?.maker?.keeps;
  const isOwnShelf = department?.keeps === 'fresh' && department.main.includes(kind.category);
  const keeps =
    department?.keeps === 'frozen' || isOwnShelf ? department.keeps : (made ?? department?.keeps);
  if (keeps === 'ambient') {
    const own = usual.find((form) => form === 'tinned' || form === 'dried' || form === 'pickled');
    return own ?? (kind.category === 'fruit' || kg <= spiceJarKg ? 'dried' : 'tinned');
  }
  if (keeps && keeps !== 'fresh') return keeps;
  // No raw bird is sold in so small a pack.
  if (kind.lineage.includes('poultry') && kg <= slicedMeatKg) return 'cooked';
  if (
    kind.usual.measure !== 'l' &&
    pieces.some(({ cue, last }) => cue === 'size' && last.text.endsWith('ml'))
  )
    return 'tinned';
  return (keeps ?? stated) && usual.includes('fresh') ? 'fresh' : usual[0];
}
