import { screen, waitFor } from '@testing-library/react-native';
import { anOffer, aStore } from '../../core/test/support/offers';
import { renderApp } from './support/render-app';

const button = (name) => screen.findByRole('button', { name });
const store = (name, prices) => ({
  ...aStore({ name }),
  offers: Object.entries(prices).map(([offer, price]) => anOffer(offer, price)),
});

test('a typed basket is compared, swapped, watched and saved to the list', async () => {
  const { user, server } = await renderApp({
    stores: [
      store('Alder', {
        'Salted Butter 250 g': 199,
        'Farm Butter 200 g': 179,
        'Whole Milk 1 l': 109,
      }),
      store('Birch', { 'Salted Butter 250 g': 219, 'Whole Milk 1 l': 99 }),
    ],
  });
  expect(screen.getByText('Add things you usually buy')).toBeOnTheScreen();
  expect(await button('Compare')).toBeDisabled();
  await user.press(screen.getByRole('checkbox', { name: 'milk' }));
  await user.type(screen.getByLabelText('Add to the basket'), 'butter, saffron', {
    submitEditing: true,
  });
  await user.press(await button('More butter'));
  await user.press(await button('Compare'));

  expect(await screen.findByText(/^Alder is cheapest: £0.30 less than Birch/)).toBeOnTheScreen();
  expect(screen.getAllByText('2/3 items')).toHaveLength(2);
  await user.press(screen.getByText('£5.07'));
  expect(await screen.findByText('£3.98')).toBeOnTheScreen();
  await user.press(await button('Watch this'));
  await user.press(await button('Swap butter'));
  await user.press(await screen.findByText('Farm Butter 200 g'));
  expect(await screen.findByText('£4.67')).toBeOnTheScreen();

  await user.press(await button('Save trip to list'));
  await user.press(await button('Saved – open list'));
  expect(await screen.findByText('2 × Farm Butter 200 g')).toBeOnTheScreen();
  expect(screen.getByText('£4.67')).toBeOnTheScreen();
  await waitFor(() => expect(server.records().list).toHaveLength(3));
  expect(server.records().watched).toMatchObject([{ term: 'saffron' }]);
});

test.each([
  [
    { 'Milk 1 l': 100, Honey: 200 },
    { 'Milk 1 l': 120 },
    'Alder has more of your items than Birch, and is £0.20 less on 1 item, like for like.',
  ],
  [
    { 'Milk 1 l': 100, Honey: 200 },
    { 'Milk 1 l': 120, Honey: 200 },
    'Alder looks cheapest: £0.20 less than Birch on 1 item, like for like.',
  ],
  [
    { 'Milk 1 l': 120, Honey: 100 },
    { 'Milk 1 l': 100, Honey: 200 },
    'Unknown pack sizes leave open whether Alder or Birch is cheaper.',
  ],
  [
    { Shampoo: 100 },
    { Shampoo: 120 },
    'None of your stores has a price for these items on this day.',
  ],
])('the verdict on %j against %j is no surer than the prices', async (alder, birch, verdict) => {
  const { user } = await renderApp({
    stores: [store('Alder', alder), store('Birch', birch)],
    prepare: ({ basket }) => basket.addMany([{ term: 'milk' }, { term: 'honey' }]),
  });
  await user.press(await button('Compare'));
  expect(await screen.findByText(verdict)).toBeOnTheScreen();
});
