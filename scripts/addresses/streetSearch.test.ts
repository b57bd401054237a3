import {rmSync} from 'node:fs';
import path from 'node:path';

import {BundledAddressDirectory} from '@functions/addresses/BundledAddressDirectory';
import {copyAddressData} from '@tests/support/addressData';

import {BanImport} from './BanImport';

const SAMPLE_FILE = path.join(__dirname, 'fixtures/adresses-sample.csv');
const ANNEMASSE = {lat: 46.19, lon: 6.24};

const dataDirectory = copyAddressData();
const directory = new BundledAddressDirectory(dataDirectory);

beforeAll(() => new BanImport(dataDirectory, jest.fn()).importFiles([SAMPLE_FILE]));
afterAll(() => rmSync(dataDirectory, {recursive: true}));

test('returns the exact point of a house number', async () => {
  const [result] = await directory.search('12 rue des Lilas, Annecy');

  expect(result).toEqual({
    label: '12 Rue des Lilas, Annecy',
    street: 'Rue des Lilas',
    commune: 'Annecy',
    context: '74000 · Haute-Savoie',
    lat: 45.9112,
    lon: 6.1212,
    precision: 'exact',
  });
});

test.each(['12 bis', '12bis', '12 B', '12b'])('finds the house number "%s"', async (number) => {
  const [result] = await directory.search(`${number} rue des Lilas Annecy`);

  expect(result).toMatchObject({label: '12 bis Rue des Lilas, Annecy', lat: 45.9113});
});

test('uses the closest house, with street precision, for an unknown number', async () => {
  const [result] = await directory.search('28 rue des Lilas Annecy');

  expect(result).toMatchObject({
    label: '28 Rue des Lilas, Annecy',
    lat: 45.913,
    precision: 'street',
  });
});

test.each([
  ['av de geneve annecy', 'Avenue de Genève, Annecy'],
  ['BD ST BERNARD 74000', 'Boulevard Saint-Bernard de Menthon, Annecy'],
  ['annecy lilas', 'Rue des Lilas, Annecy'],
  ['rue des lials annemasse', 'Rue des Lilas, Annemasse'],
  ['rue lafayette annecy', 'Rue La Fayette, Annecy'],
  ['Mme Martin, place de la Gare, BP 12, 74000 Annecy', 'Place de la Gare, Annecy'],
  ['rue victor annecy', 'Rue Victor Cousin, Annecy'],
  ['rue de Lyon 75011', 'Rue de Lyon, Paris'],
  ['rue de Lyon', 'Rue de Lyon, Paris'],
  ['annecy', 'Annecy'],
])('ranks first for "%s": %s', async (query, expectedLabel) => {
  const [result] = await directory.search(query);

  expect(result?.label).toBe(expectedLabel);
});

test('looks near referencePoint for a street typed without its commune', async () => {
  const [result] = await directory.search('12 rue des Lilas', ANNEMASSE);

  expect(result?.commune).toBe('Annemasse');
});

test.each([
  ['a street that the commune lacks', 'rue Victor Dupont Annecy', 'Annecy'],
  ['a street that shares only its type', 'avenue de la Gare Paris', 'Paris'],
  ['a commune that is not imported', '12 rue des Lilas Chambéry', 'Chambéry'],
])('falls back to the approximate commune for %s', async (_, query, commune) => {
  const [result] = await directory.search(query);

  expect(result).toMatchObject({label: query, commune, precision: 'commune'});
});

test('opens no street file of a commune that the query does not concern', async () => {
  const otherDataDirectory = copyAddressData();
  await new BanImport(otherDataDirectory, jest.fn()).importFiles([SAMPLE_FILE]);
  rmSync(path.join(otherDataDirectory, 'streets/75/75056.json.gz'));

  const results = await new BundledAddressDirectory(otherDataDirectory).search(
    'rue des Lilas 74000',
  );

  rmSync(otherDataDirectory, {recursive: true});
  expect(results[0]?.street).toBe('Rue des Lilas');
});
