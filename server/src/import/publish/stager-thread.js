import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

// A thread does not inherit the loader of TypeScript.
register();
const { createStager } = await import('./stager.ts');

export default createStager(workerData);
