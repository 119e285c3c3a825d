import { isA, isAnimal, isFood, isRaw, type Kind } from '../lexicon/tree';
import { holds } from './department';
import { findHead, rankOf } from './head';
import { isMention, isOwnShelf, type Mention, type Named, type Phrase } from './phrase';
import type { Piece } from './pieces';
import { findScatteredNames } from './scattered';

function named(
  { pieces, department, dictionary }: Phrase,
  head: Piece,
  kind: Kind,
  used: readonly Piece[],
  others: readonly Kind[] = [],
): Named {
  const unused = pieces.filter((piece) => piece !== head && !used.includes(piece));
  return { pieces, department, dictionary, head, kind, others, unused };
}

/** Lets words elsewhere in the name narrow the head ("Juice, Orange") or change it ("Milk, Almond"). */
function refine(head: Mention, phrase: Phrase): Named {
  let { kind } = head;
  const { department } = phrase;
  const used: Piece[] = [];
  let found = findScatteredNames(kind, head, phrase);
  const staysOnShelf = (other: Kind) =>
    head.kind.role === 'flavour' && isOwnShelf(kind, department)
      ? isOwnShelf(other, department)
      : holds(department, other.category);
  // Dried strawberries stay strawberries, in a form. `readProduct` adds that they are dried fruit.
  const isVariant = ({ cue }: Piece) =>
    cue === 'imitation'
      ? isAnimal(kind)
      : kind.forms !== null && (cue === 'dried' || cue === 'tinned');
  const other = found.find(
    (name) =>
      !name.isVariety &&
      !isA(kind, name.kind) &&
      staysOnShelf(name.kind) &&
      !name.used.every(isVariant),
  );
  if (other && head.name.strength !== 'brand') {
    kind = other.kind;
    used.push(...other.used);
    found = [...found, ...findScatteredNames(kind, head, phrase)].filter((name) =>
      isA(name.kind, other.kind),
    );
  } else found = found.filter((name) => name.isVariety || isA(kind, name.kind));

  const others: Kind[] = [];
  for (const name of found) {
    if (isA(name.kind, kind)) kind = name.kind;
    else others.push(name.kind);
    // The fruit that makes a yogurt a fruit yogurt still keeps it from being a natural one.
    used.push(
      ...name.used.filter(
        (piece) => !piece.kind || piece.kind.entry.umbrella === true || kind === name.kind,
      ),
    );
  }
  return named(
    phrase,
    head,
    kind,
    used,
    others.filter((one) => !isA(kind, one)),
  );
}

/** A weak name still beats the word before it: "Cherry Loaf", "Pretzel Spread". */
function findTrailingWeakNoun({
  head,
  kind: before,
  unused,
  department,
  dictionary,
}: Named): Mention | undefined {
  if (head.name?.strength === 'brand' || !isFood(before.category)) return undefined;
  return unused.filter(isMention).find(({ name, kind, clause, at, segment }) => {
    if (name.strength !== 'weak' || clause !== 'main' || at < head.at || segment !== head.segment)
      return false;
    if (
      !holds(department, kind.category) ||
      (isOwnShelf(before, department) && !isOwnShelf(kind, department))
    )
      return false;
    // In German these are adjectives after food: "Brötchen hell".
    if (dictionary.language.compounds && kind.category === 'drinks' && before.category !== 'fruit')
      return false;
    const isOtherFood =
      at === head.at + 1 &&
      isFood(kind.category) &&
      kind.category !== before.category &&
      !kind.entry.umbrella;
    return isRaw(before)
      ? rankOf(kind) > rankOf(before) ||
          (at === head.at + 1 && !kind.plain && kind.category === 'meat')
      : isOtherFood && !isRaw(kind);
  });
}

/** Finds the kind that a phrase names, and the words that name it. */
export function nameProduct(phrase: Phrase): Named | null {
  const head = findHead(phrase);
  if (head?.name.strength !== 'strong' || isRaw(head.kind)) {
    const apart = findScatteredNames(null, null, phrase).find(({ kind }) =>
      holds(phrase.department, kind.category),
    );
    const last = apart?.used[apart.used.length - 1];
    if (apart && last && !(head && isA(head.kind, apart.kind)))
      return named(phrase, last, apart.kind, apart.used);
  }
  if (!head) return null;
  const first = refine(head, phrase);
  const weak = findTrailingWeakNoun(first);
  return weak ? refine(weak, phrase) : first;
}
