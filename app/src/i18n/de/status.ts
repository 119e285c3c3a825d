import type { status as english } from '../en/status';

export const status: typeof english = {
  offline: 'Offline',
  offlineSince: 'Offline – Preise vom {{time}}',
  noSavedPrices: 'Keine gespeicherten Preise für {{stores}}',
  serverError: 'Der Server hat ein Problem. Deine Änderungen bleiben erhalten.',
  retry: 'Nochmal',
  understood: 'OK',
  storage: {
    failed: 'Speichern auf diesem Gerät fehlgeschlagen. Schaffe Platz und lass die App offen.',
    newer:
      'Eine neuere Version der App hat deine Daten gespeichert. Aktualisiere sie oder lade neu.',
    'set-aside': 'Die Daten auf diesem Gerät waren nicht lesbar und werden neu geladen.',
  },
  duplicate: {
    basket: '„{{name}}“ ist schon im Korb',
    list: 'Schon auf der Liste',
    watched: '„{{name}}“ hast du schon im Blick',
  },
  limit: {
    basket: '„{{name}}“ wurde nicht hinzugefügt: In den Korb passen höchstens {{limit}} Artikel',
    list: '„{{name}}“ wurde nicht hinzugefügt: Auf die Liste passen höchstens {{limit}} Einträge',
    watched: '„{{name}}“ wurde nicht hinzugefügt: Du kannst höchstens {{limit}} Artikel beobachten',
  },
  refused: {
    gone: 'Eine Änderung an „{{name}}“ wurde nicht gespeichert, weil es anderswo entfernt wurde',
    invalid: '„{{name}}“ ließ sich nicht speichern',
    profile: 'Eine Änderung deiner Einstellungen ließ sich nicht speichern',
  },
  moreRefused_one: 'und {{count}} weitere',
  moreRefused_other: 'und {{count}} weitere',
};
