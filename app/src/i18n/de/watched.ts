import type { watched as english } from '../en/watched';

export const watched: typeof english = {
  channel: 'Angebote für beobachtete Artikel',
  watchThis: 'Beobachten',
  watchTerm: '„{{term}}“ beobachten',
  watching: 'Wird beobachtet',
  watchingTerm: '„{{term}}“ wird beobachtet',
  added: 'Du beobachtest jetzt „{{term}}“',
  full: 'Du kannst bis zu {{limit}} Artikel beobachten. Entferne zuerst einen.',
};
