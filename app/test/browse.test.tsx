import { fireEvent, screen } from '@testing-library/react-native';
import { anOffer, aStore } from '../../core/test/support/offers';
import { renderApp } from './support/render-app';

const flyerId = '00000000-0000-4000-8000-0000000f1e00';
const week = { validFrom: '2027-03-01', validTo: '2027-03-07' };
const butter = anOffer('Salted Butter 250 g', 199, {
  flyerId,
  source: 'flyer',
  priorLow: 249,
  ...week,
});
const oats = anOffer('Porridge Oats 1 kg', 120, { barcode: '2000000000015' });
const page = {
  imageUrl: '/pictures/page.webp',
  thumbnailUrl: '/pictures/small.webp',
  widthPx: 600,
  heightPx: 900,
};
const hotspots = [{ offerId: butter.id, x: 0, y: 0, w: 0.5, h: 0.5 }];
const pages = [[], hotspots].map((each, index) => ({
  ...page,
  id: `page ${index}`,
  index,
  hotspots: each,
}));
const store = {
  ...aStore(),
  offers: [butter, oats],
  flyers: [{ id: flyerId, title: null, ...week, pages }],
  history: { [butter.id]: [{ from: '2027-01-01', to: '2027-02-28', price: 249 }] },
};

const open = () => renderApp({ stores: [store], now: '2027-03-01T10:00:00Z' });
const button = (name) => screen.findByRole('button', { name });

test('a deal leads to its history and its flyer page, where one tap saves it', async () => {
  const { user } = await open();
  await user.press(screen.getByRole('tab', { name: 'Deals' }));
  await screen.findByText('Porridge Oats 1 kg');
  await user.press(screen.getByRole('radio', { name: 'Dairy' }));
  await screen.findByText('Real cut');
  expect(screen.queryByText('Porridge Oats 1 kg')).toBeNull();

  await user.press(screen.getByText('Salted Butter 250 g'));
  await screen.findByText('Lowest in 30 days');
  await user.press(await button('Show in flyer'));
  await screen.findByText('Page 2 of 2');
  const layout = { width: 400, height: 600 };
  fireEvent(screen.getByLabelText('Flyer'), 'layout', { nativeEvent: { layout } });
  await user.press(await button('Close'));
  await user.press(await button('Salted Butter 250 g, £1.99'));
  await user.press(await button('+ List: Salted Butter 250 g'));

  await user.press(await button('In list: Salted Butter 250 g'));
  await screen.findByText('Already in list');
  await user.press(await button('Open list'));
  expect(await screen.findByRole('checkbox', { name: /Salted Butter/ })).toHaveTextContent(
    /£1\.99/,
  );
});

test('a search finds an offer with its nutrition, or else offers to watch', async () => {
  const { user } = await open();
  await user.press(await button('Search'));
  await user.paste(await screen.findByLabelText('Search offers'), 'saffron');
  await user.press(await button("Watch 'saffron'"));
  await button("Watching 'saffron'");

  await user.paste(screen.getByLabelText('Search offers'), 'oats');
  await user.press(await screen.findByText('Porridge Oats 1 kg'));

  expect(await screen.findByText('Nutri-Score A')).toBeOnTheScreen();
});
