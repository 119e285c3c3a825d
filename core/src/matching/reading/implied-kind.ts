import type { Category } from '../../catalog/category';
import type { Department } from '../lexicon/departments';
import { kindById, type Kind } from '../lexicon/tree';
import { statedSize } from './phrase';
import type { Piece } from './pieces';

interface ImpliedKindRule {
  kindId: string;
  /** The rule applies only in a department whose `main` includes one of these. */
  categories: readonly Category[];
  /** Normalised words, in any language, one of which must end the name. */
  lastWords: RegExp;
}

const rules: readonly ImpliedKindRule[] = [
  {
    kindId: 'bread',
    categories: ['bakery'],
    lastWords:
      /^(?:white|wholemeal|wheat|multigrain|farmhouse|seeded|rye|sliced|(?:voll|mehr)korn|dinkel|roggen|geschnitten)$/,
  },
  { kindId: 'ground-coffee', categories: ['coffee'], lastWords: /^(?:ground|gemahlen)$/ },
  { kindId: 'instant-coffee', categories: ['coffee', 'drinks'], lastWords: /^granules$/ },
  { kindId: 'still-water', categories: ['drinks'], lastWords: /^(?:still|naturell)$/ },
  { kindId: 'red-wine', categories: ['drinks'], lastWords: /^(?:tinto|crianza|reserva)$/ },
  { kindId: 'wine', categories: ['drinks'], lastWords: /^(?:trocken|lieblich|feinherb|docg?)$/ },
  { kindId: 'sliced-cheese', categories: ['dairy'], lastWords: /^scheiben$/ },
  { kindId: 'grated-cheese', categories: ['dairy'], lastWords: /^(?:grated|shredded|gerieben)$/ },
  {
    kindId: 'cheese',
    categories: ['dairy'],
    lastWords: /^(?:mature|tasty|vintage|w[uü]rzig|nussig|herzhaft)$/,
  },
  { kindId: 'laundry-detergent', categories: ['household'], lastWords: /^(?:washes|wl)$/ },
];

/** Finds the kind of a name that omits its noun, such as "Farmhouse Wholemeal 800 g" in a bakery. */
export function findImpliedKind(
  pieces: readonly Piece[],
  department: Department | null,
): Kind | null {
  if (!department) return null;
  const words = pieces.filter(({ cue }) => cue !== 'size' && cue !== 'number' && cue !== 'break');
  const lastWord = words.filter(({ last }) => last.text !== 'x').pop()?.last.text ?? '';
  const rule = rules.find(
    ({ categories, lastWords }) =>
      categories.some((category) => department.main.includes(category)) && lastWords.test(lastWord),
  );
  if (rule) return kindById(rule.kindId);
  // Bread makers name loaves by product line alone: "Harry Morgenstund".
  const isLoaf =
    department.main.includes('bakery') &&
    pieces[0]?.maker?.main[0] === 'bakery' &&
    statedSize(pieces) !== null;
  return isLoaf ? kindById('bread') : null;
}
