import type { list as english } from '../en/list';

export const list: typeof english = {
  add: 'Auf die Liste setzen',
  empty: 'Deine Liste ist leer',
  emptyHint:
    'Speichere hier Angebote oder einen ganzen Einkauf. Die Liste funktioniert im Laden auch ohne Empfang.',
  browse: 'Angebote ansehen',
  anyStore: 'Egal wo',
  bought: '{{bought}} von {{all}} gekauft',
  soFar: 'bisher {{price}}',
  unpriced: '{{number}} ohne Preis',
  ended: 'Angebot beendet',
  from: 'Ab {{day}}',
  edit: '{{name}} bearbeiten',
  showOffer: 'Angebot ansehen',
  remove: 'Von der Liste entfernen',
  removed: '„{{name}}“ entfernt',
  clearBought: 'Gekauftes entfernen ({{number}})',
  cleared_one: '{{count}} Eintrag entfernt',
  cleared_other: '{{count}} Einträge entfernt',
  share: 'Liste teilen',
  copied: 'Liste kopiert',
};
