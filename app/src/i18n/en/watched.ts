export const watched = {
  channel: 'Deals on watched items',
  watchThis: 'Watch this',
  watchTerm: "Watch '{{term}}'",
  watching: 'Watching',
  watchingTerm: "Watching '{{term}}'",
  added: "'{{term}}' is now in Watched",
  full: 'You can watch up to {{limit}} items. Remove one first.',
};
