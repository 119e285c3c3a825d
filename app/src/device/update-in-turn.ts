import type { Storage } from './ports';
import { takeTurns } from './turns';

/** A phone runs one copy of the app, so taking turns is enough to make an update one step. */
export function updateInTurn(
  items: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>,
): Storage['update'] {
  const inTurn = takeTurns();
  return (key, change) =>
    inTurn(async () => {
      const old = await items.getItem(key);
      const value = change(old);
      if (value !== old) await (value === null ? items.removeItem(key) : items.setItem(key, value));
    });
}
