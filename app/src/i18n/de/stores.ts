import type { stores as english } from '../en/stores';

export const stores: typeof english = {
  welcome: 'Wo kaufst du ein?',
  intro: 'Wähle deine Geschäfte. Wir vergleichen deinen Korb und zeigen, wohin sich der Weg lohnt.',
  yours: 'Deine Geschäfte',
  continue: 'Weiter',
  save: 'Speichern',
  haveAccount: 'Ich habe schon ein Konto',
  find: 'Geschäft suchen',
  noneNamed: 'Kein Geschäft heißt so',
  none: 'Noch keine Geschäfte',
  noneHint: 'Geschäfte erscheinen hier, sobald ihre Preise geladen wurden.',
  useLocation: 'Meinen Standort nutzen',
  location: {
    found: 'Die nächsten zuerst. Dein Standort bleibt auf diesem Gerät.',
    denied: 'Der Zugriff auf den Standort wurde abgelehnt, daher ist die Liste alphabetisch.',
    unavailable: 'Dein Standort wurde nicht gefunden, daher ist die Liste alphabetisch.',
  },
};
