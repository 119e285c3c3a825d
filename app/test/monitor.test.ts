import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const dsn = 'http://key@127.0.0.1:9/1';
const userId = '5f0c1a52-7d1e-4b0a-9c55-000000000002';
const markers = ['quince', 'marker@example.com', 'secret-token'];

/** Stands for Sentry's native SDK, which takes the options and delivers each report. */
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: 'app', version: '1.0.0', build: '1' }),
  disableNativeFramesTracking: jest.fn(),
  addBreadcrumb: jest.fn(),
  setUser: jest.fn(),
};
const reports = () => native.captureEnvelope.mock.calls.map(([bytes]) => atob(bytes));

// Importing Sentry starts an interval that would keep the Jest worker alive.
const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
afterAll(() => {
  for (const { value: interval } of setIntervalSpy.mock.results) clearInterval(interval);
});

let monitor;
beforeAll(async () => {
  NativeModules.RNSentry = native;
  ErrorUtils.setGlobalHandler(() => undefined);
  monitor = jest.requireActual('../src/device/monitor-sentry').connectSentry(dsn);
  await waitFor(() => expect(native.initNativeSdk).toHaveBeenCalled());
});
beforeEach(() => native.captureEnvelope.mockClear());

test('reports hold the user id and the stack, and none of her words, address or tokens', async () => {
  const { addBreadcrumb } = jest.requireActual('@sentry/react-native');
  monitor.identify(userId);
  addBreadcrumb({ type: 'http', data: { url: '/search?q=quince' } });
  const faults = [
    new TypeError('Cannot read quince', { cause: new Error('marker@example.com') }),
    new SyntaxError(
      'Bad text:\n    at quince (http://127.0.0.1/search?q=quince:1:2)\nmarker@example.com',
    ),
    Object.assign(new RangeError('Refused'), { accessToken: 'secret-token' }),
    { quince: 'secret-token' },
    'quince',
  ];
  faults.forEach(monitor.report);

  await waitFor(() => expect(reports()).toHaveLength(faults.length));
  const event = JSON.parse(reports()[0].split('\n')[2]);
  expect(event.user).toEqual({ id: userId });
  expect(event.release).toBe('app@1.0.0+1');
  expect(event.exception.values[0].type).toBe('TypeError');
  expect(event.exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
  const sent = JSON.stringify([
    reports(),
    native.addBreadcrumb.mock.calls,
    native.setUser.mock.calls,
  ]);
  for (const marker of markers) expect(sent).not.toContain(marker);
});

test('an uncaught error is reported in the same way, and names nobody after a sign-out', async () => {
  monitor.identify(null);
  ErrorUtils.getGlobalHandler()(new URIError('quince'), true);

  await waitFor(() => expect(reports()).toHaveLength(1));
  expect(reports()[0]).toContain('URIError');
  expect(reports()[0]).not.toMatch(new RegExp(`quince|${userId}`));
});

test('the native SDK is told to record nothing of its own', () => {
  expect(native.initNativeSdk.mock.calls[0][0]).toMatchObject({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableCaptureFailedRequests: false,
  });
});
