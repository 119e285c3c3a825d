import { execSync } from 'node:child_process';
import { createTemplate } from '../../../server/test/support/template';

/** Builds both web apps, unless WEB_APP_FOLDER names a build, and a database for tests to clone. */
export default async function setup() {
  if (!process.env.WEB_APP_FOLDER) {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    execSync('npm run build -w @grocery/app -w @grocery/app-dev', { stdio: 'inherit', env });
  }
  const { name, url, drop } = await createTemplate();
  process.env.TEMPLATE_DATABASE = JSON.stringify({ name, url });
  return drop;
}
