export const settings = {
  cardsHint: 'Switch on the stores whose loyalty card you have, and totals use their card prices.',
  haveCardOf: 'I have the {{store}} card',
  withCard: 'With store card',
  withoutCard: 'No store card',
  changeStores: 'Change stores',
  notifications: 'Notifications',
  push: {
    granted: 'Allowed. Choose in Watched what you want to hear about.',
    unasked: 'Not turned on yet. Allow them to hear when something you watch goes on sale.',
    denied: 'Blocked. Watched still shows new matches in the app.',
    unsupported: 'Not available on this device. Watched still shows new matches in the app.',
  },
  allowPush: 'Allow notifications',
  turnOnPush: 'Turn on in settings',
  language: 'Language',
  data: 'Your data',
  export: 'Export my data',
  delete: 'Delete account and data',
  deleteQuestion: 'Delete your account?',
  deleteWarning:
    'Your basket, list, watched items and store choices are removed from this device and from the server. This cannot be undone.',
  deleteConfirm: 'Delete everything',
  deleted: 'Your account was deleted',
  credits:
    'Illustrations: Fluent Emoji by Microsoft (MIT). Icons: Lucide (ISC). Type: Fira Sans (OFL).',
};
