import { act, screen, waitFor } from '@testing-library/react-native';
import { anOffer, aStore } from '../../core/test/support/offers';
import { renderApp } from './support/render-app';

const store = { ...aStore(), offers: [anOffer('Salted Butter 250 g', 199)] };
const offlineBanner = /^Offline – prices from (1 Mar|Mar 1)/;

test('a cold start with no network compares from the copy, and catches up when it is back', async () => {
  const { user, server, services, restart } = await renderApp({
    stores: [store],
    now: '2027-03-01T12:00:00Z',
  });
  await waitFor(() => expect(services.storage.values.has('catalog-ledger')).toBe(true));
  server.failure = 'offline';
  await restart();

  await user.paste(await screen.findByLabelText('Add to the basket'), 'butter');
  await user.press(screen.getByRole('button', { name: 'Add' }));
  await user.press(await screen.findByRole('button', { name: 'Compare', disabled: false }));
  await screen.findByText('£1.99');
  expect(screen.getByText(offlineBanner)).toBeOnTheScreen();

  server.publish({ ...store, offers: [anOffer('Salted Butter 250 g', 149)] });
  server.failure = null;
  await act(async () => services.network.emit(true));
  await screen.findByText('£1.49');
  await waitFor(() => expect(screen.queryByText(offlineBanner)).toBeNull());
  expect(server.records().basket).toMatchObject([{ term: 'butter' }]);
});
