import { writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { productFactsFile } from '../folders';
import { findProductFacts, productFactsCredit } from '../import/product-facts';
import { Refused } from '../import/refusal';
import { fromCallersFolder, withDatabase } from './environment';
import { counted } from './report';

export function productsCommand(): Command {
  return new Command('products')
    .description("build the app's product facts for the barcodes on offer")
    .argument(
      '<export>',
      'an Open Food Facts export: CSV, TSV or JSON Lines, or its .gz',
      fromCallersFolder,
    )
    .option('--out <file>', 'default: app/assets/products.json', fromCallersFolder)
    .action(async (path: string, { out = productFactsFile }: { out?: string }) => {
      const facts = await withDatabase((db) => findProductFacts(db, path));
      if (facts instanceof Refused) throw facts;
      if (facts.size === 0)
        throw new Error(`No barcode on offer is in that export, so ${out} stays as it is.`);
      const file = {
        credit: productFactsCredit,
        ...Object.fromEntries([...facts].sort(([a], [b]) => a.localeCompare(b))),
      };
      await writeFile(out, `${JSON.stringify(file, null, 2)}\n`);
      console.log(`Wrote ${counted(facts.size, 'product')} to ${out}. Build the app to ship them.`);
    });
}
