import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../services';
import { useSelected } from '../use-observable';
import { createShopper, type Shopper } from './shopper';

const ShopperContext = createContext<Shopper | null>(null);

/** Shows its children once the stored records are read. It never waits for the network. */
export function ShopperProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [shopper] = useState(() => createShopper(services));
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    void shopper.file.load().then(() => setLoaded(true));
    return shopper.syncer.start();
  }, [shopper]);
  const userId = useSelected(shopper.file.document, ({ account }) => account?.userId ?? null);
  useEffect(() => services.monitor.identify(userId), [services, userId]);
  return loaded ? <ShopperContext value={shopper}>{children}</ShopperContext> : null;
}

export function useShopper(): Shopper {
  const shopper = use(ShopperContext);
  if (!shopper) throw new Error('useShopper needs a ShopperProvider above it.');
  return shopper;
}
