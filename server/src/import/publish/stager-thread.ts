import { workerData } from 'node:worker_threads';
import { createStager, type StagingJob } from './stager';

export default createStager(workerData as StagingJob);
