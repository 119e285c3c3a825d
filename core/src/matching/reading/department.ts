import type { Category } from '../../catalog/category';
import { Memo } from '../../memo';
import { listOf } from '../languages/language';
import { departments, type Department } from '../lexicon/departments';
import { isFood } from '../lexicon/tree';
import { foldUmlauts, normalise, wordsOf } from '../text';

const spell = (text: string) => foldUmlauts(wordsOf(text).join(' '));

const patterns = new Memo<string, RegExp>(Infinity);

function patternOf(words: string): RegExp {
  const each = listOf(words)
    .map(spell)
    .map((word) => (word.length < 5 ? `${word}(?:e?s|e)?\\b` : word));
  return new RegExp(`\\b(?:${each.join('|')})`);
}

/** "Meat & Fish" holds what either does. */
function readLevel(text: string): Department | null {
  const named = departments.filter(({ words }) => patterns.get(words, patternOf).test(spell(text)));
  const overriding = named.find(({ overrides }) => overrides);
  const isBeside = (other: Department) => other.main.length === 0 || !other.main.every(isFood);
  const joined = overriding
    ? named.filter((other) => other === overriding || isBeside(other))
    : named;
  // "Fresh Fruit" holds no more than "Fruit" does.
  const narrow = /[&,]| and | und /.test(normalise(text))
    ? []
    : joined.filter(({ main }) => main.length > 0);
  const all = narrow.length > 0 ? narrow : joined;
  const [first] = all;
  if (!first) return null;
  const ways = new Set(all.flatMap(({ keeps, main }) => (keeps || main.length > 0 ? [keeps] : [])));
  const isCold = ways.has('fresh') || ways.has('frozen');
  return {
    main: all.flatMap(({ main }) => main),
    also: all.flatMap(({ also }) => also),
    keeps: ways.size < 2 ? first.keeps : isCold ? null : 'ambient',
  };
}

const byCategory = new Memo<string, Department | null>(10_000);

/** Of a path such as "Food > Frozen > Peas", the first level that says something decides. */
export function departmentOf(category: string): Department | null {
  return byCategory.get(category, () => {
    const [first = null, second] = category
      .split(/[>|»/]/)
      .flatMap((level) => readLevel(level) ?? []);
    if (!first || !second) return first;
    const narrows =
      first.main.length === 0
        ? second.keeps === 'fresh'
        : first.keeps === 'ambient' && second.keeps === 'tinned';
    const isDriedProduce = first.main.includes('fruit') && second.keeps === 'dried';
    return narrows || isDriedProduce || second.keeps === 'frozen'
      ? second
      : { ...first, also: [...first.also, ...(first.main.every(isFood) ? second.main : [])] };
  });
}

/** With no department, anything may be there. */
export function holds(department: Department | null, category: Category): boolean {
  return !department || department.main.includes(category) || department.also.includes(category);
}
