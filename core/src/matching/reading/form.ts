import { forms, type Form } from '../lexicon/entry';
import { isOwnShelf, isPlural, says, statedSize, type Named } from './phrase';
import type { Piece } from './pieces';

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

/** Fresh food is not sold by the millilitre, nor in the weights of standard tins. */
const tinSizes = /ml$|^(?:14\.5|15|15\.25|15\.5|28|29) oz$|^(?:41[015]|42[05]|44[05]|82[05]) g$/;
const spiceJarKg = 0.1;
const slicedMeatKg = 0.19;

/** Produce that is rarely tinned, and whose fresh packs have any weight. */
const rarelyTinnedIds = [
  'salad',
  'cherry-tomato',
  'vine-tomato',
  'courgette',
  'berry',
  'grape',
  'banana',
  'avocado',
  'melon',
];

/** German names state a tin's drained weight. A fresh pack is a multiple of 25 g, or one piece. */
function isDrainedWeight(kg: number, { kind, head }: Named): boolean {
  if (kg <= 0.1 || kg >= 1 || Math.round(kg * 1000) % 25 === 0) return false;
  if (rarelyTinnedIds.some((id) => kind.lineage.includes(id))) return false;
  const pieceCount = (kg * 1000) / (kind.pieceGrams ?? Infinity);
  const isOnePiece = !isPlural(head) && !head.last.bound && pieceCount > 0.6 && pieceCount < 1.6;
  return !isOnePiece;
}

/** How a perishable food is kept: by the name's own words, or else its shelf, or else its size. */
export function inferForm(usual: readonly Form[], named: Named): Form | undefined {
  const { kind, unused, pieces, department, dictionary } = named;
  // Dry goods are roasted and ground, and are something else only when they are sold cold.
  if (usual.length === 1 && usual[0] === 'dried') {
    const isCold =
      department?.keeps === 'frozen' || (department?.keeps === 'fresh' && kind.role !== 'flavour');
    return isCold ? 'cooked' : 'dried';
  }
  const stated = statedForm(unused);
  // A jar of herbs holds dried ones.
  if (stated === 'tinned' && kind.lineage.includes('herb')) return 'dried';
  // Fruit that is ready to eat is only ripe.
  if (stated && stated !== 'fresh' && (stated !== 'cooked' || kind.category !== 'fruit'))
    return stated;
  if (pieces.some(isPackingLiquid)) return 'tinned';
  if (kind.category === 'fish' && usual.includes('tinned') && says(pieces, 'in')) return 'tinned';

  const size = statedSize(pieces);
  const kg = size?.measure === 'kg' && !says(pieces, 'loose') ? size.value : Infinity;
  const made = stated ? null : pieces.find(({ maker }) => maker)?.maker?.keeps;
  const keeps =
    department?.keeps === 'frozen' || isOwnShelf(kind, department)
      ? department?.keeps
      : (made ?? department?.keeps);
  if (keeps === 'ambient') {
    const own = usual.find((form) => form === 'tinned' || form === 'dried' || form === 'pickled');
    const isDried = kind.category === 'fruit' || kind.lineage.includes('herb') || kg <= spiceJarKg;
    return own ?? (isDried ? 'dried' : 'tinned');
  }
  if (keeps && keeps !== 'fresh') return keeps;
  // No raw bird is sold in so small a pack.
  if (kind.lineage.includes('poultry') && kg <= slicedMeatKg) return 'cooked';
  const isProduce = kind.category === 'fruit' || kind.category === 'vegetables';
  if (
    isProduce &&
    !keeps &&
    !stated &&
    (pieces.some(({ cue, last }) => cue === 'size' && tinSizes.test(last.text)) ||
      (dictionary.language.code === 'de' && isDrainedWeight(kg, named)))
  )
    return 'tinned';
  return (keeps ?? stated) && usual.includes('fresh') ? 'fresh' : usual[0];
}
