import { Command } from 'commander';
import { describeFault } from './operator/faults';
import { importCommand } from './operator/import';

const program = new Command('operator')
  .description('Loads and looks after the stores, offers and flyers that shoppers see.')
  .addCommand(importCommand(() => new Date()));

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFault(error));
  process.exitCode = 1;
}
