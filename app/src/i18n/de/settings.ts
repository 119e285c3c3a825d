import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  cardsHint: 'Schalte die Geschäfte ein, deren Kundenkarte du hast. Dann zählen ihre Kartenpreise.',
  haveCardOf: 'Ich habe die Karte von {{store}}',
  withCard: 'Mit Kundenkarte',
  withoutCard: 'Ohne Kundenkarte',
  changeStores: 'Geschäfte ändern',
  notifications: 'Mitteilungen',
  push: {
    granted: 'Erlaubt. Unter „Im Blick“ wählst du, wovon du hören möchtest.',
    unasked: 'Noch nicht eingeschaltet. Erlaube sie, um von neuen Angeboten zu erfahren.',
    denied: 'Blockiert. „Im Blick“ zeigt neue Treffer weiterhin in der App.',
    unsupported: 'Auf diesem Gerät nicht verfügbar. „Im Blick“ zeigt neue Treffer in der App.',
  },
  allowPush: 'Mitteilungen erlauben',
  turnOnPush: 'In den Einstellungen einschalten',
  language: 'Sprache',
  data: 'Deine Daten',
  export: 'Meine Daten exportieren',
  delete: 'Konto und Daten löschen',
  deleteQuestion: 'Dein Konto löschen?',
  deleteWarning:
    'Korb, Liste, beobachtete Artikel und gewählte Geschäfte werden von diesem Gerät und vom Server entfernt. Das lässt sich nicht rückgängig machen.',
  deleteConfirm: 'Alles löschen',
  deleted: 'Dein Konto wurde gelöscht',
  credits:
    'Illustrationen: Fluent Emoji von Microsoft (MIT). Symbole: Lucide (ISC). Schrift: Fira Sans (OFL).',
};
