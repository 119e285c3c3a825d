export const status = {
  offline: 'Offline',
  offlineSince: 'Offline – prices from {{time}}',
  noSavedPrices: 'No saved prices for {{stores}}',
  serverError: 'The server has a problem. Your edits are kept.',
  retry: 'Retry',
  understood: 'OK',
  storage: {
    failed: 'Could not save on this device. Free some space, and keep the app open.',
    newer: 'A newer version of the app saved your data. Update or reload to make changes.',
    'set-aside': 'The data on this device could not be read, so it is being fetched again.',
  },
  duplicate: {
    basket: '“{{name}}” is already in your basket',
    list: 'Already in list',
    watched: 'You already watch “{{name}}”',
  },
  limit: {
    basket: '“{{name}}” was not added: the basket holds at most {{limit}} items',
    list: '“{{name}}” was not added: the list holds at most {{limit}} entries',
    watched: '“{{name}}” was not added: you can watch at most {{limit}} items',
  },
  refused: {
    gone: 'A change to “{{name}}” was not saved, because it was removed elsewhere',
    invalid: '“{{name}}” could not be saved',
    profile: 'A change to your settings could not be saved',
  },
  moreRefused_one: 'and {{count}} more',
  moreRefused_other: 'and {{count}} more',
};
