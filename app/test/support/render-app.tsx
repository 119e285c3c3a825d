import { setTimeout as sleep } from 'node:timers/promises';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createShopper } from '../../src/data/shopper/shopper';
import { memoryServer } from './memory-server';
import { memoryServices } from './memory-services';

/** React Navigation's tab view updates its state 32 ms after its mount animation. */
const tabViewSettleMs = 50;

/**
 * Opens the whole app on a server in memory, and waits for its first screen.
 * - `stores`: each is `{ ...aStore(), offers, flyers, history }`.
 * - `chosen`: the stores that she has picked, by default all. With none she starts at onboarding.
 * - `prepare(shopper)`: gives her records, through the app's own actions.
 * - `now`: stops the clock. `services`: replace those of the same names.
 */
export async function renderApp({ stores = [], chosen = stores, prepare, now, ...options } = {}) {
  const clock = () => new Date(now ?? Date.now());
  const server = options.server ?? memoryServer({ clock, stores });
  const services = { ...memoryServices(), api: server.api, clock, ...options.services };

  const shopper = createShopper(services);
  await shopper.file.load();
  if (chosen.length > 0)
    shopper.changeProfile({ storeIds: chosen.map(({ id }) => id), locale: 'en-GB' });
  await prepare?.(shopper);
  await shopper.syncer.sync();

  async function mountApp() {
    render(<App services={services} />);
    await screen.findAllByRole('heading');
    await act(() => sleep(tabViewSettleMs));
  }
  await mountApp();
  return {
    user: userEvent.setup(),
    server,
    services,
    restart() {
      screen.unmount();
      return mountApp();
    },
  };
}
