import type { search as english } from '../en/search';

export const search: typeof english = {
  field: 'Angebote suchen',
  clear: 'Suche leeren',
  searching: 'Suche läuft',
  intro: 'Durchsuche alle aktuellen Angebote nach Produkt, Marke oder Kategorie.',
  yours: 'Aus deinem Korb und „Im Blick“',
  everyday: 'Für jeden Tag',
  examples: 'Milch, Brot, Kaffee, Eier, Käse, Hähnchen, Nudeln, Äpfel',
  found_one: '{{count}} Angebot',
  found_other: '{{count}} Angebote',
  firstFound: 'Die ersten {{number}}',
  none: 'Keine Angebote für „{{query}}“',
  noneHint: 'Behalte es im Blick, dann verpasst du das nächste Angebot nicht.',
};
