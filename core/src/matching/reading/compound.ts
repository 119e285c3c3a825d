import type { Dictionary, Word } from './dictionary';

const longestWord = 40;

// Little words end too many others by chance.
const partCues = new Set([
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

function canBePart({ sense: { name, cue }, text }: Word): boolean {
  return name ? name.strength !== 'brand' : partCues.has(cue ?? '') && text.length > 2;
}

/** Parts "Bioerdbeerjoghurt" into bio, erdbeer and joghurt, taking the longest known ending first. */
export function splitCompound(text: string, dictionary: Pick<Dictionary, 'wordOf'>): Word[] | null {
  if (text.length > longestWord) return null;
  for (let at = 2; at < text.length - 1; at++) {
    const head = dictionary.wordOf(text.slice(at));
    if (!canBePart(head)) continue;
    const whole = dictionary.wordOf(text.slice(0, at));
    const start = (canBePart(whole) ? null : splitCompound(whole.text, dictionary)) ?? [whole];
    // A short ending counts only after a known word: "Sparpreis" is no rice.
    const isSure = at > 2 && head.text.length > (head.sense.name && head.text !== 'reis' ? 3 : 4);
    if (isSure || start.slice(-1).every(canBePart)) {
      return [...start.map((word) => ({ ...word, bound: true })), head];
    }
  }
  return null;
}
