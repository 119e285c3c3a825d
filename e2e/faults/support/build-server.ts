export { buildServer as setup } from '../../../server/dev/server-process';
