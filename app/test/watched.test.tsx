import { act, screen, waitFor } from '@testing-library/react-native';
import { anOffer, aStore } from '../../core/test/support/offers';
import { memoryPush } from './support/memory-push';
import { memoryServer } from './support/memory-server';
import { renderApp } from './support/render-app';

const coffee = anOffer('Ground Coffee 500 g', 599);
const shop = { ...aStore({ name: 'Corner Shop' }), offers: [coffee] };
const toggle = () => screen.findByRole('switch', { name: 'Notify me about coffee' });

function openApp(push) {
  return renderApp({
    stores: [shop],
    now: `${coffee.validFrom}T12:00:00Z`,
    prepare: (shopper) => shopper.watched.add('coffee'),
    services: { push },
  });
}

test('permission is asked for when notify is first turned on, and a changed token is sent again', async () => {
  const push = memoryPush();
  const { user, server } = await openApp(push);
  await user.press(screen.getByRole('tab', { name: 'Watched' }));
  await screen.findByText(/5\.99 at Corner Shop/);
  expect(push.state.asked).toBe(0);

  await user.press(await toggle());
  await waitFor(() => expect(server.records().profile.pushToken).toBe('ExponentPushToken[first]'));
  expect(push.state.asked).toBe(1);

  await act(async () => push.changeToken('ExponentPushToken[second]'));
  await waitFor(() => expect(server.records().profile.pushToken).toBe('ExponentPushToken[second]'));
});

test("a denial leads to the phone's settings, and the token is sent when she comes back with a yes", async () => {
  const push = memoryPush({ answer: 'denied' });
  const { user, server, services } = await openApp(push);
  await user.press(screen.getByRole('tab', { name: 'Watched' }));
  await user.press(await toggle());

  await user.press(await screen.findByRole('button', { name: 'Turn on in settings' }));
  expect([push.state.settingsOpened, server.records().profile.pushToken]).toEqual([1, null]);

  push.state.status = 'granted';
  await act(async () => services.foreground.emit(true));
  await waitFor(() => expect(server.records().profile.pushToken).toBe(push.state.token));
  expect(screen.queryByText('Turn on in settings')).toBeNull();
});

test('an offline sign-out unregisters the device from pushes', async () => {
  const email = 'shopper@example.com';
  const push = memoryPush({ status: 'granted' });
  const server = memoryServer({ stores: [shop] });
  const { user } = await renderApp({
    server,
    stores: [shop],
    services: { push },
    async prepare({ session, watched }) {
      watched.add('coffee', { notify: true });
      await session.requestCode({ email });
      await session.verifyCode({ email, code: server.codeFor(email) });
    },
  });
  await waitFor(() => expect(server.records().profile.pushToken).toBe(push.state.token));
  await user.press(screen.getByRole('button', { name: 'Settings' }));
  expect(push.state.isRegistered).toBe(true);

  server.failure = 'offline';
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(push.state.isRegistered).toBe(false));
});

test('a push that started the app opens its offer, with the tabs behind it', async () => {
  const push = memoryPush({ status: 'granted' });
  push.tap({ offerId: coffee.id });

  const { user } = await openApp(push);

  expect(await screen.findByRole('heading', { name: 'Ground Coffee 500 g' })).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByRole('tab', { name: 'Basket' })).toBeOnTheScreen();
});
