import { unitSchema } from '@milkmark/core';
import {
  ImportRefusal,
  interpretTable,
  readTable,
  unpaced,
  type ImportQuestion,
} from '@milkmark/core/transfer';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod/v3';
import { questionText, refusalText, remarkText } from '../src/features/transfer/importTexts';
import { createI18n } from '../src/i18n/createI18n';

const USAGE =
  'Usage: npm run -s read-import -- FILE [--unit ml|floz] [--date-order dmy|mdy] [--child NAME]';

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z
    .object({ unit: unitSchema, 'date-order': z.enum(['dmy', 'mdy']), child: z.string() })
    .partial(),
});

const { t } = createI18n('en', 'en');

function optionFor(question: ImportQuestion): string {
  if (question.about === 'child') return `--child and one of: ${question.children.join(', ')}`;
  return question.about === 'unit' ? '--unit ml|floz' : '--date-order dmy|mdy';
}

async function describeFile(): Promise<string> {
  const text = { type: 'string' } as const;
  const given = argumentsSchema.safeParse(
    parseArgs({ allowPositionals: true, options: { unit: text, 'date-order': text, child: text } }),
  ).data;
  if (!given) throw new Error(USAGE);

  const { 'date-order': dateOrder, ...answers } = given.values;
  const file = path.resolve(process.env.INIT_CWD ?? '', given.positionals[0]);
  const table = await readTable(
    {
      name: path.basename(file),
      sizeBytes: (await stat(file)).size,
      readBytes: () => readFile(file),
    },
    unpaced,
  );
  const reading = await interpretTable(table, { ...answers, dateOrder }, Date.now(), unpaced);
  if ('about' in reading) throw new Error(`${questionText(t, reading)} Pass ${optionFor(reading)}`);

  return JSON.stringify({
    bottles: reading.bottles.map(({ loggedAt, amountMl, note }) => ({ loggedAt, amountMl, note })),
    skipped: reading.remarks.map((remark) => ({
      line: remark.line,
      reason: remarkText(t, remark),
    })),
  });
}

describeFile().then(console.log, (error: Error) => {
  console.error(error instanceof ImportRefusal ? refusalText(t, error) : error.message);
  process.exitCode = 1;
});
