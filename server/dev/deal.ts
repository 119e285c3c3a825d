// `npm run dev:deal -- coffee` imports a new sample deal, to set off a watched item.
import { connect } from '../src/database/connect';
import { prepareDevDatabase } from './database';
import { findProduct, importExtraDeal } from './sample/extra-deal';
import { loadSample } from './sample/load';

const text = process.argv.slice(2).join(' ') || 'coffee';
const product = findProduct(text);
const db = connect(await prepareDevDatabase());

if (!product) {
  console.error(`The sample has no product for "${text}". Try coffee, butter or nappies.`);
  process.exitCode = 1;
} else if ((await loadSample(db, new Date())) === 'own-stores') {
  console.error('This database holds stores of your own, so no sample deal was added.');
  process.exitCode = 1;
} else {
  await importExtraDeal(db, product, new Date());
  console.log(`${product.name} is half price for three days. A watched item gets one push a day.`);
}
await db.$client.end();
