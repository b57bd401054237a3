import {readdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gzipSync} from 'node:zlib';

import {loadCommunes} from '@functions/addresses/data/loadCommunes';
import {readStreets} from '@functions/addresses/data/streetFiles';
import {copyAddressData} from '@tests/support/addressData';

import {BanImport} from './BanImport';

const HEADER = 'numero;rep;nom_voie;code_postal;code_insee;lon;lat';
const BOURG_ROW = '4;;Rue de l’Étoile;01000;01053;5.2251;46.2052';
const ANNECY_ROW = '12;;Rue des Lilas;74000;74010;6.1212;45.9112';
const BOURG = {departmentCode: '01', inseeCode: '01053'};
const BOURG_STREETS = [['Rue de l’Étoile', '01000', [['4', 46.2052, 5.2251]]]];

let dataDirectory: string;

beforeEach(() => {
  dataDirectory = copyAddressData();
});
afterEach(() => rmSync(dataDirectory, {recursive: true}));

function createCsv(...rows: string[]): string {
  return [HEADER, ...rows, ''].join('\n');
}

function importContents(contents: (string | Buffer)[], reportProgress = jest.fn()) {
  const filePaths = contents.map((content, index) => {
    const filePath = path.join(dataDirectory, `input-${index + 1}.csv`);
    writeFileSync(filePath, content);
    return filePath;
  });
  return new BanImport(dataDirectory, reportProgress).importFiles(filePaths);
}

test.each([
  ['plain', createCsv(BOURG_ROW)],
  ['gzipped', gzipSync(createCsv(BOURG_ROW))],
  ['with a byte order mark and CRLF', `\uFEFF${createCsv(BOURG_ROW).replaceAll('\n', '\r\n')}`],
  ['with empty rows', createCsv('', BOURG_ROW, ';;;;;;')],
  ['with an upper-case header', `${HEADER.toUpperCase()}\n${BOURG_ROW}`],
  ['saved by a spreadsheet', createCsv('4;;"Rue de l’Étoile";1000;1053;5,2251;46,2052')],
  ['with a repeated header and row', createCsv(BOURG_ROW, HEADER, BOURG_ROW)],
  ['with a number in the street name', createCsv(BOURG_ROW.replace('Rue', '4P1 Rue'))],
])('reads a file %s', async (_, content) => {
  await importContents([content]);

  expect(readStreets(dataDirectory, BOURG)).toEqual(BOURG_STREETS);
});

test.each([
  ['a missing column', 'numero;nom_voie\n', 'line 1: the header lacks rep, code_postal'],
  ['a short row', createCsv(BOURG_ROW, '4;;Rue'), 'line 3: has 3 fields, but the header has 7'],
  ['a bad number', createCsv(BOURG_ROW.replace('46.2052', 'n/a')), 'line 2: lat ("n/a") must be'],
  ['no street name', createCsv('4;;;01000;01053;5.2;46.2'), 'line 2: nom_voie ("") must not be'],
  ['swapped coordinates', createCsv('4;;Rue;01000;01053;46.2;5.2'), 'line 2: lat (5.2) and lon'],
  ['an unsorted department', createCsv(BOURG_ROW, ANNECY_ROW, BOURG_ROW), 'line 4: department 01'],
  [
    'Latin-1 text',
    Buffer.from(createCsv('4;;Allée;01000;01053;5;46'), 'latin1'),
    'line 2: nom_voie',
  ],
])('names the file and line of %s', async (_, content, expectedMessage) => {
  await expect(importContents([content])).rejects.toThrow(`input-1.csv, ${expectedMessage}`);
});

test.each([
  ['an empty file', '', 'holds no addresses'],
  ['a header alone', createCsv(), 'holds no addresses'],
  [
    'a truncated download',
    gzipSync(createCsv(BOURG_ROW)).subarray(0, -12),
    'damaged or incomplete',
  ],
])('rejects %s', async (_, content, expectedMessage) => {
  await expect(importContents([content])).rejects.toThrow(expectedMessage);
});

test('names a file that does not exist', async () => {
  const result = new BanImport(dataDirectory, jest.fn()).importFiles(['missing.csv']);

  await expect(result).rejects.toThrow('missing.csv: ENOENT');
});

test('changes nothing when a later file has an error', async () => {
  await importContents([createCsv(BOURG_ROW)]);
  const validFile = createCsv(BOURG_ROW.replace('Étoile', 'Église'));

  await expect(importContents([validFile, createCsv(ANNECY_ROW, 'bad')])).rejects.toThrow();

  expect(readStreets(dataDirectory, BOURG)).toEqual(BOURG_STREETS);
  expect(readdirSync(path.join(dataDirectory, 'streets'))).toEqual(['01']);
});

test('replaces a department that is imported again', async () => {
  await importContents([createCsv(BOURG_ROW.replace('Étoile', 'Église'))]);

  await importContents([createCsv(BOURG_ROW)]);

  expect(readStreets(dataDirectory, BOURG)).toEqual(BOURG_STREETS);
});

test('keeps the departments of an earlier import', async () => {
  await importContents([createCsv(BOURG_ROW)]);

  await importContents([createCsv(ANNECY_ROW)]);

  expect(readdirSync(path.join(dataDirectory, 'streets'))).toEqual(['01', '74']);
});

test('reports the rows that it skips', async () => {
  const unlocatedRow = '6;;Rue Neuve;01000;01053;;';
  const unknownCommuneRow = '1;;Rue Neuve;97500;97502;-56.17;46.78';

  const summary = await importContents([createCsv(BOURG_ROW, unlocatedRow, unknownCommuneRow)]);

  expect(summary).toMatchObject({
    addressCount: 1,
    unlocatedRowCount: 1,
    unknownInseeCodes: new Set(['97502']),
  });
});

test('reports progress for each file', async () => {
  const reportProgress = jest.fn();

  await importContents([createCsv(BOURG_ROW), createCsv(ANNECY_ROW)], reportProgress);

  expect(reportProgress.mock.calls).toEqual([
    [expect.stringContaining('input-1.csv: 1 rows read')],
    [expect.stringContaining('input-2.csv: 1 rows read')],
  ]);
});

test('replaces an estimated commune point with the median of its addresses', async () => {
  const rows = ['3.8', '3.81', '3.9'].map(
    (lat, index) => `${index + 1};;Rue du Bourg;97316;97362;-54.15;${lat}`,
  );

  await importContents([createCsv(...rows)]);

  const commune = loadCommunes(dataDirectory).find(({inseeCode}) => inseeCode === '97362');
  expect(commune).toMatchObject({lat: 3.81, lon: -54.15, isEstimated: false});
});
