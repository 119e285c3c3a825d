import { act, screen } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { aStore } from '../../core/test/support/offers';
import { renderApp } from './support/render-app';

const hapticMock = Platform.select({ ios: impactAsync, android: performAndroidHapticsAsync });

beforeEach(() => hapticMock.mockClear());

test('checking a list entry plays the toggle haptic', async () => {
  const { user } = await renderApp({
    stores: [aStore()],
    prepare: ({ list }) => list.addPlain('candles'),
  });
  await user.press(screen.getByRole('tab', { name: 'List' }));

  await user.press(await screen.findByRole('checkbox', { name: 'candles' }));

  const expectedEffect = Platform.select({ ios: 'light', android: 'virtual-key' });
  expect(hapticMock.mock.calls).toEqual([[expectedEffect]]);
});

test('touching a drag handle plays the drag start haptic', async () => {
  await renderApp({ stores: [aStore()], prepare: ({ basket }) => basket.add('milk') });

  await act(async () => screen.getByLabelText('Drag to move milk').props.onResponderGrant());

  const expectedEffect = Platform.select({ ios: 'medium', android: 'long-press' });
  expect(hapticMock.mock.calls).toEqual([[expectedEffect]]);
});
