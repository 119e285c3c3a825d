import { fileURLToPath } from 'node:url';

// This file and the built bundle both lie one folder below the server's root.
export const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));
export const webAppFolder = fileURLToPath(new URL('../../app/dist', import.meta.url));
export const productFactsFile = fileURLToPath(
  new URL('../../app/assets/products.json', import.meta.url),
);
