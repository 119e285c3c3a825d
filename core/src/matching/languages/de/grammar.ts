import { foldUmlauts } from '../../text';
import type { Language } from '../language';
import { cues } from './cues';

function singular(word: string): string {
  const folded = foldUmlauts(word);
  // Short words stay whole, so that "Eis" is not "Ei", nor "Reis" "Rei".
  return folded.length < 5 ? folded : folded.replace(/(?:en|es|e)$|([lr])n$|([^s])s$/, shorten);
}

function shorten(ending: string, beforeN = '', beforeS = '', at = 0, word = ''): string {
  if (word.endsWith('eis')) return ending;
  return at < 4 && ending[0] === 'e' ? 'e' : beforeN + beforeS;
}

export const german: Language = {
  code: 'de',
  regions: [['DE'], ['AT'], ['CH', 'LI']],
  singular,
  link: foldUmlauts,
  compounds: true,
  backwards: [],
  base: (word) =>
    foldUmlauts(word).replace(/^(.{3,}?)(?:(?:en)?e[rsnm]?|(?<=[lr])n|(?<!s)s)$/, '$1'),
  qualify: (name, adjective) => `${name} ${adjective}`,
  adjective: /(?:ig|lich|isch|bar|los|iert|end|^(?:un)?ge.+t)(?:e[rsnm]?)?$/,
  petTreat: /^(?:snack|stick|leckerl|kau|denta)/,
  cutProduce: /^(?:geschnitten|gewurfelt|geraspelt|wurfel|streifen|scheiben)/,
  cues,
  fillers: 'ein, eine, einen, etwas, der, die, das, von, Stück',
  everyday:
    'Milch, Brot, Eier, Butter, Käse, Tomaten, Äpfel, Bananen, Kaffee, Kartoffeln, Zwiebeln, Nudeln, Reis, Joghurt, Zucker, Mehl, Tee, Schinken, Hackfleisch, Hähnchen, Gurke, Paprika, Salat, Sahne, Quark, Orangensaft, Toilettenpapier, Karotten, Knoblauch, Zitronen, Trauben, Erdbeeren, Lachs, Wurst, Brötchen, Müsli, Schokolade, Bier, Wasser, Wein, Olivenöl, Salz, Honig, Marmelade, Frischkäse, Champignons, Brokkoli, Spinat, Pizza, Thunfisch, Ketchup, Senf, Chips, Shampoo, Duschgel, Zahnpasta, Spülmittel, Waschmittel, Essig',
  synonyms: [
    'bio, öko, organic, demeter, bioland, naturland',
    'light, leicht, fettarm, fettreduziert',
    'zuckerfrei, ohne Zucker, zero, ungesüßt',
    'entkoffeiniert, koffeinfrei',
    'vegan, pflanzlich',
    'vegetarisch, veggie, vegan',
    'laktosefrei, lactosefrei',
    'alkoholfrei, 0,0%',
  ],
};
