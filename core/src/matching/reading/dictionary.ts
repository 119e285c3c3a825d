import { readUnit } from '../../catalog/unit';
import { Memo } from '../../memo';
import type { Language } from '../languages/language';
import type { LazyTable } from '../lexicon/lazy-table';
import { isJoiner } from '../lexicon/names';
import { kindById } from '../lexicon/tree';
import { vocabularyOf, type Vocabulary } from '../lexicon/vocabulary';
import { foldUmlauts, isMark, isNumber, tokenise } from '../text';
import { splitCompound } from './compound';
import { cueTableOf } from './cue-table';
import { unknown, type Sense, type Word } from './word';

/** Shelves everywhere carry English, but too many of its short words are false friends. */
const shortestBorrowed = 7;

const longestWritten = 60;

const descriptor: Sense = { ...unknown, cue: 'descriptor' };
const noSequels: ReadonlySet<string> = new Set();

function signSense(token: string): Sense | undefined {
  if (isNumber(token)) return { ...unknown, cue: 'number' };
  return isMark(token) ? { ...unknown, cue: '&+/'.includes(token) ? 'and' : 'break' } : undefined;
}

/** Inserts the space that a feed omitted before a size: "Olives920g". */
function separateSize(written: string): string {
  return written.replace(/([a-z]{4})(\d+(?:k?g|ml))$/i, '$1 $2');
}

/** Everything that can be looked up in one country's language: names, cues and makers. */
export class Dictionary {
  readonly language: Language;
  private readonly cues: LazyTable<Sense>;
  private readonly written = new Memo<string, readonly Word[]>(100_000);

  constructor(
    readonly vocabulary: Vocabulary,
    private readonly english: Vocabulary | null,
  ) {
    this.language = vocabulary.language;
    this.cues = cueTableOf(this.language);
  }

  /** The sense of a word, or of words run together. */
  senseOf(exact: string, loose: string): Sense | undefined {
    const names = this.vocabulary.names.pageOf(loose);
    let name = names?.get(`=${exact}`) ?? names?.get(loose);
    if (!name) {
      const cues = this.cues.pageOf(loose);
      const cue = cues?.get(`=${exact}`) ?? cues?.get(loose);
      if (cue || !this.english || exact.length < shortestBorrowed) return cue;
      name = this.english.names.get(this.english.language.singular(exact));
      if (name?.strength !== 'strong' || name.regions.length > 0) return undefined;
    }
    return { name, kind: kindById(name.id), cue: null, maker: null };
  }

  senseOfWord(text: string): Sense | undefined {
    const sense = this.senseOf(foldUmlauts(text), this.language.singular(text));
    if (sense) return sense;
    const base = this.language.base(text);
    return this.cues.get(base, '~') ?? (base.length === 3 ? this.cues.get(base) : undefined);
  }

  /** The words of a text with no spaces. A lone dash is a break, and a compound that is not known whole gives its parts. */
  read(written: string): readonly Word[] {
    return this.written.get(written, this.split);
  }

  private readonly split = (written: string): readonly Word[] =>
    tokenise(
      /^[-–—]$/.test(written) ? '|' : separateSize(written.slice(0, longestWritten)),
    ).flatMap((token) => {
      const word = this.createWord(token);
      if (word.sense !== unknown) return word;
      return (
        this.partsOf(word) ??
        (this.language.adjective.test(token) ? { ...word, sense: descriptor } : word)
      );
    });

  /** Null where the word is no compound. */
  partsOf({ link }: Word): Word[] | null {
    const parts = this.language.compounds ? splitCompound(link, this) : null;
    return (
      parts &&
      parts.map((part, at) => this.createWord(part, at < parts.length - 1 ? 'closed' : null))
    );
  }

  private createWord(text: string, bound: Word['bound'] = null): Word {
    const { language } = this;
    const unit = readUnit(text, `${language.code}-${this.vocabulary.region}`);
    const link = isJoiner(text) ? '' : language.link(text);
    return {
      text,
      exact: foldUmlauts(text),
      link,
      singular: language.singular(text),
      base: language.base(text),
      sense: signSense(text) ?? this.senseOfWord(text) ?? (unit ? descriptor : unknown),
      unit,
      bound,
      start: (link || text).slice(0, 2),
      sequels: link.length < 3 ? null : this.sequelsOf(link),
    };
  }

  private sequelsOf(link: string): ReadonlySet<string> {
    const sequels = new Set<string>();
    for (const table of [this.vocabulary.names, this.cues, this.english?.names]) {
      for (const key of table?.pageOf(link)?.keys() ?? []) {
        const end = key.indexOf(link) + link.length;
        if (end >= link.length && end < key.length)
          sequels.add(key.slice(end, end + 2)).add(key.charAt(end));
      }
    }
    return sequels.size > 0 ? sequels : noSequels;
  }
}

const forTerms = new Memo<Vocabulary, Dictionary>(Infinity);
const forProducts = new Memo<Vocabulary, Dictionary>(Infinity);

/** The words of a language alone, as terms and searches use it. */
export function dictionaryOf(vocabulary: Vocabulary): Dictionary {
  return forTerms.get(vocabulary, () => new Dictionary(vocabulary, null));
}

/** A language with the English that product names mix into it. */
export function shelfDictionaryOf(vocabulary: Vocabulary): Dictionary {
  if (vocabulary.language.code === 'en') return dictionaryOf(vocabulary);
  return forProducts.get(vocabulary, () => new Dictionary(vocabulary, vocabularyOf('en')));
}
