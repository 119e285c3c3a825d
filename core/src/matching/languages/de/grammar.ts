import { foldUmlauts } from '../../text';
import type { Language } from '../language';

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
  formWords: {
    fresh: 'frisch, frischer, roh',
    frozen:
      'TK, tiefgekühlt, tiefgekühlter, Tiefkühl, gefroren, gefrorene, gefrorener, tiefgefroren',
    tinned: 'Dose, Dosen, Konserve, Glas',
    dried: 'getrocknet, getrockneter, gerebelt, gemahlen, gemahlene, gemahlener',
    pickled: 'eingelegt, eingelegter',
    cooked: 'gekocht, gekochter, gegart, vorgekocht',
  },
  imitationWords: 'vegan, veganer, vegetarisch, vegetarischer, veggie, pflanzlich, pflanzlicher',
  fillers:
    'ein, eine, einen, etwas, der, die, das, von, vom, und, für, mit, in, im, aus, Packung, Päckchen, Pack, Flasche, Becher, Tüte, Bund, Netz, Kopf, Stück, Tafel, Kasten, Kiste',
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
