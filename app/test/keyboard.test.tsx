import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Keyboard } from 'react-native';
import { aStore } from '../../core/test/support/offers';
import { renderApp } from './support/render-app';

const portraitWindow = { width: 390, height: 844, scale: 3, fontScale: 1 };
const landscapeWindow = { ...portraitWindow, width: 844, height: 390 };
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

function renderBasket() {
  return renderApp({ stores: [aStore()], prepare: ({ basket }) => basket.add('milk') });
}

function emitKeyboardEvent(eventName) {
  const endCoordinates = { screenX: 0, screenY: 200, width: 390, height: 190 };
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

beforeEach(() => {
  Dimensions.set({ window: portraitWindow });
  DeviceEventEmitter.emit('keyboardDidHide');
  dismissKeyboard.mockClear();
});

test('the return key in an empty term field dismisses the keyboard', async () => {
  await renderBasket();

  fireEvent(screen.getByLabelText('Add to the basket'), 'submitEditing');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the keyboard stays open after the return key adds a term', async () => {
  const { user } = await renderBasket();

  await user.type(screen.getByLabelText('Add to the basket'), 'tea', { submitEditing: true });

  expect(await screen.findByRole('button', { name: 'Edit tea' })).toBeOnTheScreen();
  expect(dismissKeyboard).not.toHaveBeenCalled();
});

test('opening a sheet dismisses the keyboard', async () => {
  const { user } = await renderBasket();

  await user.press(screen.getByRole('button', { name: 'Edit milk' }));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('in portrait, the footer stays visible while the keyboard is open', async () => {
  await renderBasket();

  await emitKeyboardEvent('keyboardDidShow');

  expect(screen.getByRole('button', { name: 'Compare' })).toBeOnTheScreen();
});

test('in landscape, the footer is hidden only while the keyboard is open', async () => {
  Dimensions.set({ window: landscapeWindow });
  await renderBasket();

  await emitKeyboardEvent('keyboardDidShow');
  expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();

  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByRole('button', { name: 'Compare' })).toBeOnTheScreen();
});
