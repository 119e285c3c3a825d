import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../services';
import { useShopper } from '../shopper/ShopperProvider';
import { useSelected } from '../use-observable';
import { createCatalog, type Catalog } from './catalog';

const CatalogContext = createContext<Catalog | null>(null);

/** Signing out gives the device a new id. All below then starts afresh, with nothing of hers in memory. */
export function CatalogProvider({ children }: { children: ReactNode }) {
  const deviceId = useSelected(useShopper().file.document, (document) => document.deviceId);
  return <ShoppersCatalog key={deviceId}>{children}</ShoppersCatalog>;
}

function ShoppersCatalog({ children }: { children: ReactNode }) {
  const services = useServices();
  const shopper = useShopper();
  const [catalog] = useState(() => createCatalog(services, shopper));
  useEffect(() => {
    const stop = catalog.start();
    return () => {
      stop();
      // The screens below let go of their queries after this clean-up.
      services.timers.after(0, () => catalog.client.removeQueries({ type: 'inactive' }));
    };
  }, [catalog, services]);
  return (
    <CatalogContext value={catalog}>
      <QueryClientProvider client={catalog.client}>{children}</QueryClientProvider>
    </CatalogContext>
  );
}

export function useCatalog(): Catalog {
  const catalog = use(CatalogContext);
  if (!catalog) throw new Error('useCatalog needs a CatalogProvider above it.');
  return catalog;
}
