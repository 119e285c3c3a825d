import type { Amount } from '../../catalog/measure';
import { readUnit } from '../../catalog/unit';
import { Memo } from '../../memo';
import type { Cue } from '../languages/cue';
import { listOf, type Language } from '../languages/language';
import { departments, type Department } from '../lexicon/departments';
import { isJoiner, keyOf, vocabularyOf, type Name, type Vocabulary } from '../lexicon/names';
import { kindById, type Kind } from '../lexicon/tree';
import { isMark, isNumber, normalise } from '../text';
import { splitCompound } from './compound';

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
  link: string;
  singular: string;
  base: string;
  sense: Sense;
  unit: Amount | null;
  /** It only qualifies the next word, to which it is joined. */
  bound: boolean;
}

const cuesByLanguage = new Memo<Language, Map<string, Sense>>(Infinity);

function compileCues(language: Language): Map<string, Sense> {
  const senses = new Map<string, Sense>();
  for (const maker of departments) {
    const sense = { ...unknown, maker };
    for (const text of maker.makers ? listOf(maker.makers) : [])
      senses.set(keyOf(text, language), sense);
  }
  for (const [cue, list] of Object.entries(language.cues) as [Cue, string][]) {
    const sense = { ...unknown, cue };
    for (const text of listOf(list)) {
      // German nouns have capitals, so a word without one takes an adjective's endings.
      const key = /^[a-zäöüß]{4,}$/.test(text)
        ? `~${language.base(normalise(text))}`
        : keyOf(text, language, text[0] === '=');
      if (!senses.has(key)) senses.set(key, sense);
    }
  }
  return senses;
}

/** Everything that can be looked up in one country's language: names, cues and makers. */
export class Dictionary {
  readonly language: Language;
  private readonly cues: Map<string, Sense>;
  private readonly words = new Memo<string, readonly Word[]>(100_000);

  constructor(readonly vocabulary: Vocabulary) {
    this.language = vocabulary.language;
    this.cues = cuesByLanguage.get(this.language, compileCues);
  }

  senseOf(key: string): Sense | undefined {
    const name = this.vocabulary.names.get(key);
    return name ? { name, kind: kindById(name.id), cue: null, maker: null } : this.cues.get(key);
  }

  /** One word, or the parts of a compound that is not known whole. */
  read(token: string): readonly Word[] {
    return this.words.get(token, this.split);
  }

  private readonly split = (token: string): readonly Word[] => {
    const word = this.wordOf(token);
    if (word.sense !== unknown) return [word];
    const parts = this.language.compounds ? splitCompound(word.link, this) : null;
    if (parts) return parts;
    return [
      this.language.adjective.test(token)
        ? { ...word, sense: { ...unknown, cue: 'descriptor' } }
        : word,
    ];
  };

  wordOf(text: string): Word {
    const { language } = this;
    const singular = language.singular(text);
    const base = language.base(text);
    const sense =
      signSense(text) ??
      this.senseOf(`=${text}`) ??
      this.senseOf(singular) ??
      this.cues.get(`~${base}`) ??
      (base.length === 3 ? this.cues.get(base) : undefined);
    const unit = readUnit(text, `${language.code}-${this.vocabulary.region}`);
    return {
      text,
      link: isJoiner(text) ? '' : language.link(text),
      singular,
      base,
      sense: sense ?? (unit ? { ...unknown, cue: 'descriptor' } : unknown),
      unit,
      bound: false,
    };
  }
}

function signSense(token: string): Sense | undefined {
  if (isNumber(token)) return { ...unknown, cue: 'number' };
  if (isMark(token)) return { ...unknown, cue: '&+/'.includes(token) ? 'and' : 'break' };
}

const byVocabulary = new Memo<Vocabulary, Dictionary>(Infinity);
const byLocale = new Memo<string, Dictionary | null>(1000);

/** Null where there is no lexicon for the locale's language. */
export function dictionaryOf(locale: string): Dictionary | null {
  return byLocale.get(locale, () => {
    const vocabulary = vocabularyOf(locale);
    return vocabulary && byVocabulary.get(vocabulary, () => new Dictionary(vocabulary));
  });
}
