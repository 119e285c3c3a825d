import { createSecrets } from '../../src/device/secrets';

const mockKeychain = new Map();
const mockSqliteRows = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('expo-sqlite/kv-store', () => ({
  SQLiteStorage: jest.fn(() => ({
    getItem: async (key) => mockSqliteRows.get(key) ?? null,
    setItem: async (key, value) => mockSqliteRows.set(key, value),
  })),
}));

beforeEach(() => {
  mockKeychain.clear();
  mockSqliteRows.clear();
});

test('a secret is readable after a restart', async () => {
  await createSecrets().update('session', () => 'token');

  expect(await createSecrets().getItem('session')).toBe('token');
});

test('a keychain item is ignored after a reinstall has deleted the SQLite files', async () => {
  await createSecrets().update('session', () => 'token');

  mockSqliteRows.clear();

  expect(await createSecrets().getItem('session')).toBeNull();
});

test('updating a secret to null deletes it from the keychain', async () => {
  const secrets = createSecrets();
  await secrets.update('session', () => 'token');

  await secrets.update('session', () => null);

  expect(mockKeychain.has('session')).toBe(false);
});
