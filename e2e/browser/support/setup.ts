import { execSync } from 'node:child_process';
import { createTemplate } from '../../../server/test/support/template';

/** Builds the web app, unless WEB_APP_FOLDER names a build, and a database for tests to clone. */
export default async function setup() {
  if (!process.env.WEB_APP_FOLDER) execSync('npm run build -w @grocery/app', { stdio: 'inherit' });
  const { name, url, drop } = await createTemplate();
  process.env.TEMPLATE_DATABASE = JSON.stringify({ name, url });
  return drop;
}
