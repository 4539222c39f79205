export { exportCsv } from './exportCsv';
export type { ImportFile } from './fileText';
export { interpretTable, type ImportReading, type RowRemark } from './interpretTable';
export { newBottlesAmong } from './newBottles';
export { inBatches, stageOf, unpaced, type Pace } from './pace';
export type { ImportAnswers, ImportQuestion } from './questions';
export { readTable, type Table } from './readTable';
export { ImportRefusal, MAX_FILE_MB, MAX_ROWS } from './refusal';
