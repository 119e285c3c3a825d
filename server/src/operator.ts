import { Command } from 'commander';
import { describeFault } from './operator/faults';
import { importCommand } from './operator/import';
import { productsCommand } from './operator/products';
import { sourcesCommand } from './operator/sources';
import { storeCommand } from './operator/store';
import { undoCommand } from './operator/undo';

const clock = () => new Date();

const program = new Command('operator')
  .description('Loads and looks after the stores, offers and flyers that shoppers see.')
  .addCommand(importCommand(clock))
  .addCommand(sourcesCommand(clock))
  .addCommand(undoCommand())
  .addCommand(storeCommand())
  .addCommand(productsCommand());

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFault(error));
  process.exitCode = 1;
}
