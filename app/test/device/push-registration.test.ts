import * as Notifications from 'expo-notifications';
import { createPushRegistration } from '../../src/device/push-registration';

const mockSqliteRows = new Map();

jest.mock('expo-sqlite/kv-store', () => ({
  SQLiteStorage: jest.fn(() => ({
    getItem: async (key) => mockSqliteRows.get(key) ?? null,
    setItem: async (key, value) => mockSqliteRows.set(key, value),
    removeItem: async (key) => mockSqliteRows.delete(key),
  })),
}));
jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'first' })),
  getExpoPushTokenAsync: async ({ devicePushToken }) => ({
    data: `ExponentPushToken[${devicePushToken.data}]`,
  }),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

async function registerDevice() {
  const registration = createPushRegistration('project-id');
  await registration.token();
  return registration;
}

beforeEach(() => {
  mockSqliteRows.clear();
  jest.clearAllMocks();
});

test('a device that never fetched a token is not unregistered', async () => {
  await createPushRegistration('project-id').unregisterDevice();

  expect(Notifications.unregisterForNotificationsAsync).not.toHaveBeenCalled();
});

test('repeated calls unregister a device once', async () => {
  const registration = await registerDevice();

  await Promise.all([registration.unregisterDevice(), registration.unregisterDevice()]);

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('unregistering disables the automatic registration at launch', async () => {
  const registration = await registerDevice();

  await registration.unregisterDevice();

  expect(Notifications.setAutoServerRegistrationEnabledAsync).toHaveBeenCalledWith(false);
});

test('a failed unregistration is retried after a restart', async () => {
  const registration = await registerDevice();
  Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('No network'));
  await registration.unregisterDevice();

  await createPushRegistration('project-id').unregisterDevice();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(2);
});

test('a new token is fetched after unregistering', async () => {
  const registration = await registerDevice();
  await registration.unregisterDevice();
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: 'second' });

  expect(await registration.token()).toBe('ExponentPushToken[second]');
});
