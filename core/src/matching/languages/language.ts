import type { Cue } from './cue';
import { german } from './de/grammar';
import { english } from './en/grammar';

/** What reading a term needs to know of a language. Lists are separated by commas. */
export interface Language {
  /** Also the field of a lexicon entry that holds its names. */
  code: 'en' | 'de';
  /** The countries that the lexicon tells apart, each with others that speak like it. The first is the default. */
  regions: readonly (readonly string[])[];
  /** What a noun shares with its plural. */
  singular: (word: string) => string;
  /** How a word is spelled in a name's key when another word follows it. */
  link: (word: string) => string;
  /** Whether nouns are run together, with the one that names the thing last. */
  compounds: boolean;
  /** The countries whose shops write names backwards: "Oil Olive Extra Virgin". */
  backwards: readonly string[];
  /** A word without the ending that its place in a phrase gives it. */
  base: (word: string) => string;
  /** A name with an adjective, as a shopping list has it. */
  qualify: (name: string, adjective: string) => string;
  /** How an adjective that no list holds is recognised. */
  adjective: RegExp;
  /** Matches a normalised word that marks pet food as a treat. */
  petTreat: RegExp;
  /** Matches a normalised word that marks fresh produce as cut up. */
  cutProduce: RegExp;
  /** The words for each cue, the usual one first. `=thins` counts only as it is spelled. */
  cues: Record<Cue, string>;
  /** Words of a term that ask for nothing. */
  fillers: string;
  /** What most lists hold, suggested first and in this order. */
  everyday: string;
  /** Qualifiers that mean the same. */
  synonyms: readonly string[];
}

export function listOf(items: string): string[] {
  return items.split(/,\s+/);
}

export const languages: readonly Language[] = [english, german];

/** Null where there is no lexicon for the locale's language. */
export function dialectOf(locale: string): { language: Language; region: string } | null {
  const [code, ...rest] = locale.toUpperCase().split(/[-_]/);
  const language = languages.find((candidate) => candidate.code.toUpperCase() === code);
  if (!language) return null;
  const alike = language.regions.find((group) => rest.some((part) => group.includes(part)));
  return { language, region: (alike ?? language.regions[0])?.[0] ?? '' };
}
