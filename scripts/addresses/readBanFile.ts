import {open} from 'node:fs/promises';
import {PassThrough, pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';

import {CsvError, parse} from 'csv-parse';
import {difference, zipObject} from 'es-toolkit';

import {type BanRow, banRowSchema, REQUIRED_COLUMNS} from './banRow';
import {ImportError} from './ImportError';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const MAX_RECORD_BYTES = 1_000_000;

interface CsvRecord {
  record: string[];
  info: {lines: number};
}

/** Looks at the content, since a browser can decompress a download and keep its ".gz" name. */
async function openCsvStream(filePath: string): Promise<Readable> {
  const file = await open(filePath);
  const {buffer} = await file.read({buffer: Buffer.alloc(GZIP_SIGNATURE.length), position: 0});
  const parser = parse({
    delimiter: ';',
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    info: true,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_RECORD_BYTES,
  });
  const decompressor = buffer.equals(GZIP_SIGNATURE) ? createGunzip() : new PassThrough();
  // An error in any stage destroys the parser with it, and so reaches the reader.
  return pipeline(file.createReadStream({start: 0}), decompressor, parser, () => undefined);
}

function parseHeader(record: string[]): string[] {
  const columns = record.map((name) => name.trim().toLowerCase());
  const missingColumns = difference(REQUIRED_COLUMNS, columns);
  if (missingColumns.length > 0) {
    throw new Error(
      `the header lacks ${missingColumns.join(', ')}. Expected a BAN file (adresses-XX.csv): ` +
        'UTF-8, separated by ";", with the column names on its first line',
    );
  }
  return columns;
}

function parseRow(record: string[], columns: string[]): BanRow {
  if (record.length !== columns.length) {
    throw new Error(`has ${record.length} fields, but the header has ${columns.length}`);
  }
  const fields = zipObject(columns, record);
  const {data, error} = banRowSchema.safeParse(fields);
  if (error) {
    const reasons = error.issues.map(({path, message}) => {
      const column = String(path[0]);
      return `${column} (${JSON.stringify(fields[column])}) ${message}`;
    });
    throw new Error(reasons.join('; '));
  }
  return data;
}

function describeError(error: unknown): string {
  const {code, message} = error as NodeJS.ErrnoException;
  return code?.startsWith('Z_')
    ? `the gzip data is damaged or incomplete (${message}). Download the file again`
    : message;
}

/** Streams the rows of a BAN file. Any error, `onRow`'s included, becomes an `ImportError`. */
export async function readBanFile(filePath: string, onRow: (row: BanRow) => void): Promise<void> {
  let columns: string[] | undefined;
  let lineNumber: number | undefined;
  try {
    for await (const {record, info} of (await openCsvStream(
      filePath,
    )) as AsyncIterable<CsvRecord>) {
      lineNumber = info.lines;
      // Files joined with `cat` repeat their header.
      if (!columns || record[0]?.toLowerCase() === columns[0]) {
        columns = parseHeader(record);
      } else {
        onRow(parseRow(record, columns));
      }
    }
  } catch (error) {
    const errorLineNumber = error instanceof CsvError ? Number(error.lines) : lineNumber;
    throw new ImportError(filePath, errorLineNumber, describeError(error));
  }
}
