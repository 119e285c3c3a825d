import { AccessibilityInfo } from 'react-native';
import { getToastDurationMs } from '../src/ui/toast-duration';

test.each([
  { hasAction: false, isScreenReaderEnabled: true, expectedMs: 4000 },
  { hasAction: true, isScreenReaderEnabled: false, expectedMs: 8000 },
  { hasAction: true, isScreenReaderEnabled: true, expectedMs: 30_000 },
])(
  'a toast lasts $expectedMs ms with hasAction $hasAction and screen reader $isScreenReaderEnabled',
  async ({ hasAction, isScreenReaderEnabled, expectedMs }) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);

    expect(await getToastDurationMs(hasAction)).toBe(expectedMs);
  },
);

test("the system's recommended timeout overrides the toast duration", async () => {
  AccessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValueOnce(120_000);

  expect(await getToastDurationMs(true)).toBe(120_000);
});
