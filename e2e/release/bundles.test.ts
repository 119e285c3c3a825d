import { execSync } from 'node:child_process';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { expo } from './expo';

/** The project's own files in the bundles below a folder, by their source maps. */
async function sourcesIn(folder) {
  const maps = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.map'));
  const texts = await Promise.all(maps.map((name) => readFile(join(folder, name), 'utf8')));
  return texts
    .flatMap((text) => JSON.parse(text).sources)
    .filter((source) => !source.includes('node_modules'));
}

function expectNoStandIn(sources, realAdapter) {
  expect(sources).toContainEqual(expect.stringContaining(realAdapter));
  expect(sources.filter((source) => /(^|\/)(dev|test|e2e|bench)\//.test(source))).toEqual([]);
}

test.each(['ios', 'android', 'web'])(
  'the %s bundle builds, and holds no stand-in',
  async (platform) => {
    const folder = `.expo/export-${platform}`;
    onTestFinished(() => rm(join('app', folder), { recursive: true, force: true }));
    // Hermes ships no compiler for Linux on Arm.
    const bytecode =
      process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

    await expo([
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      folder,
      ...bytecode,
    ]);

    expectNoStandIn(await sourcesIn(join('app', folder)), 'src/api/http.ts');
  },
);

test('the server builds, and holds no stand-in', async () => {
  execSync('npm run build -w @grocery/server');

  expectNoStandIn(await sourcesIn('server/dist'), 'src/mail/smtp-mailer.ts');
});
