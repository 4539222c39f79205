import Papa from 'papaparse';
import { readFileText, type ImportFile } from './fileText';
import { IMPORT_FORMATS, type Cell, type ImportFormat, type WrittenBottle } from './formats';
import type { Pace } from './pace';
import { plainWord } from './plainWord';
import { ImportRefusal, MAX_ROWS } from './refusal';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 100;
const CHARACTERS_PER_CHUNK = 32_000;

export interface TableRow extends WrittenBottle {
  line: number;
  /** An unquoted separator has pushed cells out of their columns. */
  hasExtraCells: boolean;
}

/** A file's bottle rows, before any question about them is settled. */
export interface Table {
  rows: TableRow[];
  isMonthFirst: boolean;
}

interface Header {
  format: ImportFormat;
  delimiter: string;
  columns: string[];
  line: number;
  bodyStart: number;
}

function findHeader(text: string): Header {
  let bodyStart = 0;
  for (const [index, line] of text.split('\n', HEADER_WITHIN_LINES).entries()) {
    bodyStart += line.length + 1;
    if (line.length > CHARACTERS_PER_CHUNK) continue;
    for (const delimiter of SEPARATORS) {
      const columns = (Papa.parse<string[]>(line, { delimiter }).data[0] ?? []).map(plainWord);
      const format = IMPORT_FORMATS.find(({ needs }) =>
        needs.every((names) => names.some((name) => columns.includes(name))),
      );
      if (format) return { format, delimiter, columns, line: index + 1, bodyStart };
    }
  }
  throw new ImportRefusal(text.trim() === '' ? 'empty' : 'unknownTable');
}

/** Counts without parsing, so that a file past the limit is refused at once. */
function refuseTooManyRows(body: string): void {
  const filledLine = /[^\s,;|][^\n]*/g;
  const countOver = (text: string): boolean => {
    let rows = 0;
    filledLine.lastIndex = 0;
    while (rows <= MAX_ROWS && filledLine.test(text)) rows++;
    return rows > MAX_ROWS;
  };
  if (countOver(body) && countOver(body.replace(/"[^"]*"/g, 'q'))) {
    throw new ImportRefusal('tooManyRows');
  }
}

function forEachRecord(
  body: string,
  header: Header,
  pace: Pace,
  visit: (cells: string[], line: number) => void,
): Promise<void> {
  let line = header.line + 1;

  async function readChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    for (const [row, cells] of data.entries()) {
      // After a broken quote, the rows that follow would vanish into one cell.
      if (row === errors[0]?.row) throw new ImportRefusal('brokenQuotes', line);
      const content = cells.join('');
      if (content.trim() !== '') visit(cells, line);
      line += content.split('\n').length;
    }
    await pace(meta.cursor / Math.max(body.length, 1));
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(body, {
      delimiter: header.delimiter,
      newline: '\n',
      chunkSize: CHARACTERS_PER_CHUNK,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        const isLast = results.meta.cursor >= body.length;
        readChunk(results).then(isLast ? resolve : (): void => parser.resume(), reject);
      },
      complete: () => resolve(),
    });
  });
}

/** Rejects with an ImportRefusal if the file is no table of bottles. */
export async function readTable(file: ImportFile, pace: Pace): Promise<Table> {
  const text = (await readFileText(file)).replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const { format, columns } = header;
  if ('refusal' in format) throw new ImportRefusal(format.refusal);
  if (format.needs.flat().some((name) => columns.indexOf(name) !== columns.lastIndexOf(name))) {
    throw new ImportRefusal('repeatedColumn', header.line);
  }
  const body = text.slice(header.bodyStart);
  refuseTooManyRows(body);

  const positions = new Map(columns.map((name, position) => [name, position]));
  const rows: TableRow[] = [];
  await forEachRecord(body, header, pace, (cells, line) => {
    const cell: Cell = (...names) => {
      for (const name of names) {
        const value = cells[positions.get(name) ?? cells.length]?.trim();
        if (value) return value;
      }
      return '';
    };
    const written = format.read(cell, file.name);
    if (!written) return;
    const extra = cells.slice(columns.length);
    // "92,5," between commas leaves only an empty cell over, but its 5 in the note.
    const hasExtraCells =
      extra.length > 0 && (extra.join('').trim() !== '' || /^\d+$/.test(written.note));
    rows.push({ ...written, line, hasExtraCells });
  });
  return { rows, isMonthFirst: format.isMonthFirst ?? false };
}
