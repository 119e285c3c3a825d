export const stores = {
  welcome: 'Where do you shop?',
  intro:
    'Pick your stores. We compare your basket across them and show which one is worth the trip.',
  yours: 'Your stores',
  continue: 'Continue',
  save: 'Save',
  haveAccount: 'I already have an account',
  find: 'Find a store',
  noneNamed: 'No store has that name',
  none: 'No stores yet',
  noneHint: 'Stores appear here as soon as their prices have been loaded.',
  useLocation: 'Use my location',
  location: {
    found: 'Nearest first. Your location stays on this device.',
    denied: 'Location access was denied, so stores are listed alphabetically.',
    unavailable: 'Your location could not be found, so stores are listed alphabetically.',
  },
};
