import type { Place } from '@grocery/core/catalog/store';
import { Command, InvalidArgumentError, Option } from 'commander';
import { webAddress } from '../import/pictures/address';
import { Refused } from '../import/refusal';
import { editStore, type StoreEdit } from '../import/stores/edit';
import { fromCallersFolder, withDatabase } from './environment';

function addBranch(text: string, earlier: Place[] = []): Place[] {
  const [, lat, lng] = /^(-?[\d.]+), ?(-?[\d.]+)$/.exec(text.trim()) ?? [];
  if (!lat || !lng) throw new InvalidArgumentError('Write LATITUDE,LONGITUDE, such as 51.5,-0.12.');
  return [...earlier, { lat: Number(lat), lng: Number(lng) }];
}

export function storeCommand(): Command {
  return new Command('store')
    .description('show, edit or deactivate a store')
    .argument('<store>')
    .option('--name <name>')
    .option('--locale <locale>')
    .option('--currency <code>', 'relabels its prices, and converts nothing')
    .option('--time-zone <zone>')
    .option(
      '--logo <file>',
      'a picture, or its address',
      (text) => webAddress(text) ?? fromCallersFolder(text),
    )
    .option('--branch <lat,lng>', 'repeatable; together they replace its branches', addBranch)
    .addOption(new Option('--deactivate', 'hide it from shoppers').implies({ active: false }))
    .addOption(
      new Option('--activate', 'show it again').implies({ active: true }).conflicts('deactivate'),
    )
    .action(async (name: string, changes: StoreEdit) => {
      const store = await withDatabase((db) => editStore(db, name, changes));
      if (store instanceof Refused) throw store;
      const facts = [
        store.active ? 'active' : 'deactivated',
        store.locale,
        store.currency,
        store.timeZone,
        `branches: ${store.branches.length}`,
        `logo: ${store.logoUrl ?? 'none'}`,
      ];
      console.log(`${store.name}: ${facts.join(', ')}`);
    });
}
