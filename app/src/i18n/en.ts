export { common } from './en/common';
export { status } from './en/status';
export { watched } from './en/watched';
export { stores } from './en/stores';
export { account } from './en/account';
export { settings } from './en/settings';
