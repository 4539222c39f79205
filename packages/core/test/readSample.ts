import { readFileSync } from 'node:fs';
import { interpretTable, readTable, unpaced, type ImportAnswers } from '../src/transfer';

export const NOW = Date.parse('2027-01-07T12:00:00Z');

export const sample = (name: string) => readFileSync(`${__dirname}/fixtures/${name}.csv`, 'utf8');

export function textFile(content: string | Uint8Array, name = 'bottles.csv') {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export async function read(
  content: string | Uint8Array,
  answers: ImportAnswers = {},
  name?: string,
) {
  return interpretTable(await readTable(textFile(content, name), unpaced), answers, NOW, unpaced);
}
