import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { aStore } from '../../core/test/support/offers';
import { renderApp } from './support/render-app';

const announceMock = Platform.select({
  ios: AccessibilityInfo.announceForAccessibilityWithOptions,
  android: AccessibilityInfo.announceForAccessibility,
});

function getAnnouncements() {
  return announceMock.mock.calls.map(([text]) => text);
}

function renderBasket() {
  return renderApp({ stores: [aStore()], prepare: ({ basket }) => basket.add('milk') });
}

beforeEach(() => announceMock.mockClear());

test('a validation error is announced', async () => {
  const { user } = await renderBasket();

  await user.press(screen.getByRole('button', { name: 'Add' }));
  await screen.findByText('Type an item first');

  expect(getAnnouncements()).toEqual(['Type an item first']);
});

test('a changed quantity is announced', async () => {
  const { user } = await renderBasket();

  await user.press(screen.getByRole('button', { name: 'More milk' }));

  expect(getAnnouncements()).toEqual(['2']);
});

test('the offline banner is announced once while two tabs are mounted', async () => {
  const { user, server, services } = await renderBasket();
  await user.press(screen.getByRole('tab', { name: 'List' }));

  server.failure = 'offline';
  await act(async () => services.network.emit(false));
  await screen.findByText(/^Offline/);

  expect(getAnnouncements()).toEqual([expect.stringMatching(/^Offline/)]);
});

test('the accessibility escape gesture closes a sheet', async () => {
  const { user } = await renderBasket();
  await user.press(screen.getByRole('button', { name: 'Edit milk' }));

  await act(async () => fireEvent(screen.getByText('Position 1 of 1'), 'accessibilityEscape'));

  expect(screen.queryByText('Position 1 of 1')).toBeNull();
});
