import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Grocery Deals Planner',
  tabs: {
    Basket: 'Korb',
    Deals: 'Angebote',
    Flyers: 'Prospekte',
    List: 'Liste',
    Watched: 'Im Blick',
  },
  search: 'Suchen',
  settings: 'Einstellungen',
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  undo: 'Rückgängig',
  loading: 'Wird geladen',
  loadFailed: 'Das ließ sich nicht laden',
  loadFailedHint: 'Prüfe deine Verbindung. Korb und Liste bleiben auf diesem Gerät erhalten.',
  tryAgain: 'Erneut versuchen',
  shareFailed: 'Das Teilen hat nicht geklappt. Bitte versuche es erneut.',
  quantityOf: 'Menge von {{name}}',
  more: 'Mehr {{name}}',
  fewer: 'Weniger {{name}}',
  per: { kg: '{{price}}/kg', l: '{{price}}/l', piece: '{{price}}/Stück' },
  pieces_one: '{{count}} Stück',
  pieces_other: '{{count}} Stück',
};
