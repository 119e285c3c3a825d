import { Command } from 'commander';
import { Refused } from '../import/refusal';
import { undoImport } from '../import/undo';
import { withDatabase } from './environment';

export function undoCommand(): Command {
  return new Command('undo')
    .description("take back a source's last import that changed anything")
    .requiredOption('--store <name>')
    .option('--source <name>', "default: the sources of the store's last import")
    .action(async ({ store, source }: { store: string; source?: string }) => {
      const undone = await withDatabase((db) => undoImport(db, store, source));
      if (undone instanceof Refused) throw undone;
      for (const each of undone) {
        console.log(
          `${store} (${each.source}) is as it was before the import of ${each.importedAt.toUTCString()}.`,
        );
      }
    });
}
