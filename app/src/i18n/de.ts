export { common } from './de/common';
export { status } from './de/status';
export { watched } from './de/watched';
export { stores } from './de/stores';
export { account } from './de/account';
export { settings } from './de/settings';
