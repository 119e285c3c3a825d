import type { Sense } from './word';

const longestWord = 40;

// Little words end too many others by chance.
const partCues = new Set<Sense['cue']>([
  'descriptor',
  'dish',
  'accessory',
  'seasoned',
  'pack',
  'loose',
  'imitation',
  'organic',
  'flavoured',
  'free',
  'fresh',
  'frozen',
  'tinned',
  'dried',
  'cooked',
]);

/** Names that also end unrelated words: "Sparpreis", "Lüneburger". */
const ambiguousSuffixes = new Set(['reis', 'burger']);

interface Senses {
  senseOfWord: (text: string) => Sense | undefined;
}

function partSense(text: string, senses: Senses): Sense | undefined {
  const sense = senses.senseOfWord(text);
  const isPart = sense?.name
    ? sense.name.strength !== 'brand'
    : text.length > 2 && partCues.has(sense?.cue ?? null);
  return isPart ? sense : undefined;
}

/** Parts "bioerdbeerjoghurt" into bio, erdbeer and joghurt, taking the longest known ending first. */
export function splitCompound(text: string, senses: Senses, depth = 4): string[] | null {
  if (text.length > longestWord || depth === 0) return null;
  for (let index = 2; index < text.length - 1; index++) {
    const end = text.slice(index);
    const sense = partSense(end, senses);
    if (!sense) continue;
    const whole = text.slice(0, index);
    const start = (partSense(whole, senses) ? null : splitCompound(whole, senses, depth - 1)) ?? [
      whole,
    ];
    // A short or ambiguous suffix is accepted only after a known word.
    const isUnambiguous =
      index > 2 && end.length > (sense.name ? 3 : 4) && !ambiguousSuffixes.has(end);
    const before = partSense(start[start.length - 1] ?? '', senses);
    if (isUnambiguous || (before && before.kind?.category !== 'other')) return [...start, end];
  }
  return null;
}
