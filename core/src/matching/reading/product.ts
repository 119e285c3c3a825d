import { listOf } from '../languages/language';
import type { Variant } from '../lexicon/stored';
import { isA, kindById, type Kind } from '../lexicon/tree';
import { holds } from './department';
import { formOf } from './form';
import { headOf, isMention, rankOf, type Mention, type Phrase } from './head';
import { isFlavoured, isOtherThing } from './mixed';
import { readPieces, readWords, type Piece } from './pieces';
import { scatteredNames } from './scattered';

/** One thing that a product is. */
export interface Reading {
  kind: Kind;
  variant: Variant | null;
}

interface Named {
  head: Piece;
  kind: Kind;
  /** Further varieties: grated cheese that is also cheddar. */
  others: Kind[];
  /** The pieces that had no part in naming it. */
  unused: readonly Piece[];
}

/** Lets words elsewhere in the name narrow the head ("Juice, Orange") or change it ("Milk, Almond"). */
function refine(head: Mention, phrase: Phrase): Named {
  let { kind } = head;
  const used: Piece[] = [head];
  let found = scatteredNames(kind, head, phrase);
  const other = found.find((name) => !name.isVariety && !isA(kind, name.kind));
  if (other && head.name.strength !== 'brand') {
    kind = other.kind;
    used.push(...other.used);
    found = [...found, ...scatteredNames(kind, head, phrase)].filter((name) =>
      isA(name.kind, other.kind),
    );
  } else found = found.filter((name) => name.isVariety || isA(kind, name.kind));

  const others: Kind[] = [];
  for (const name of found) {
    used.push(...name.used);
    if (isA(name.kind, kind)) kind = name.kind;
    else others.push(name.kind);
  }
  return {
    head,
    kind,
    others: others.filter((one) => !isA(kind, one)),
    unused: phrase.pieces.filter((piece) => !used.includes(piece)),
  };
}

function nameProduct(phrase: Phrase): Named | null {
  const { pieces, department } = phrase;
  const fits = (kind: Kind) => !department || holds(department, kind.category);
  const head = headOf(phrase);
  if (head?.name.strength !== 'strong' || head.kind.role !== 'product') {
    const apart = scatteredNames(null, null, phrase).find(({ kind }) => fits(kind));
    const last = apart?.used[apart.used.length - 1];
    if (apart && last && !(head && isA(head.kind, apart.kind))) {
      return {
        head: last,
        kind: apart.kind,
        others: [],
        unused: pieces.filter((piece) => !apart.used.includes(piece)),
      };
    }
  }
  if (!head) return null;
  const named = refine(head, phrase);
  // A weak name still beats its own flavour: "Cherry Loaf", "Peanut Bar".
  const weak = named.unused
    .filter(isMention)
    .find(
      ({ name, kind, clause, at, segment }) =>
        name.strength === 'weak' &&
        clause === 'main' &&
        at > head.at &&
        segment === head.segment &&
        fits(kind) &&
        !(
          department?.keeps === 'fresh' &&
          department.main.includes(named.kind.category) &&
          !department.main.includes(kind.category)
        ) &&
        named.kind.role !== 'product' &&
        rankOf(kind) > rankOf(named.kind),
    );
  return weak && head.name.strength !== 'brand' ? refine(weak, phrase) : named;
}

/** The kind that the lexicon has for a kind in a form, such as tinned tomatoes or vegan cheese. */
function kindFor(
  variant: Exclude<Variant, 'mixed'>,
  { kind, head }: Named,
  phrase: Phrase,
): Kind | undefined {
  const { dictionary } = phrase;
  const words = listOf(dictionary.language.cues[variant]).slice(0, variant === 'dried' ? 2 : 1);
  const said = words.flatMap((word) => readPieces(readWords(word, dictionary), dictionary));
  return scatteredNames(kind, head, { ...phrase, pieces: [...said, head] }).find(({ used }) =>
    said.some((piece) => used.includes(piece)),
  )?.kind;
}

function isImitation({ kind, unused }: Named): boolean {
  const isAnimal =
    kind.category === 'meat' || kind.category === 'fish' || kind.category === 'dairy';
  return (
    isAnimal &&
    !kind.themes.includes('plant-based') &&
    unused.some(({ cue, clause }) => cue === 'imitation' && clause !== 'with' && clause !== 'for')
  );
}

/** What the name of one product says that it is. */
export function readProduct(phrase: Phrase): Reading[] {
  const named = nameProduct(phrase);
  if (!named) return [];
  const { kind, head, others, unused } = named;
  const beside = (variant: Variant, plain?: Kind | null): Reading[] => [
    ...(plain ? [{ kind: plain, variant: null }] : []),
    { kind, variant },
  ];

  if (isImitation(named)) return beside('imitation', kindFor('imitation', named, phrase));
  if (isOtherThing(kind, head, unused, phrase)) return beside('mixed');
  // Orange and mango juice is not orange juice, but it is still juice.
  if (isFlavoured(kind, head, unused))
    return beside(
      'mixed',
      kind.lineage.map(kindById).find((wider) => !wider?.plain),
    );

  const form = kind.forms && formOf(kind, kind.forms, unused, phrase);
  if (form && !kind.forms?.includes(form)) return beside(form, kindFor(form, named, phrase));
  return [kind, ...others.filter((other) => !isFlavoured(other, head, unused))].map((one) => ({
    kind: one,
    variant: form && one.forms && form !== one.forms[0] ? form : null,
  }));
}
