import type { terms as english } from '../en/terms';

export const terms: typeof english = {
  add: 'Hinzufügen',
  suggestions: 'Vorschläge',
  blank: 'Gib zuerst einen Artikel ein',
  tooLong: '„{{start}}…“ ist zu lang: Ein Artikel darf {{limit}} Zeichen haben',
  listTooLong: 'Dieser Text ist zu lang für eine Einkaufsliste',
  quantity: 'Die Menge von „{{term}}“ muss zwischen 1 und {{limit}} liegen',
};
