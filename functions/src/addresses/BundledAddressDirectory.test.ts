import {rmSync} from 'node:fs';

import {copyAddressData} from '@tests/support/addressData';

import {BundledAddressDirectory} from './BundledAddressDirectory';
import {loadCommunes} from './data/loadCommunes';

const ANNECY = {lat: 45.8992, lon: 6.1294};

const dataDirectory = copyAddressData();
const directory = new BundledAddressDirectory(dataDirectory);

afterAll(() => rmSync(dataDirectory, {recursive: true}));

test('reads no file until it is used', () => {
  expect(() => new BundledAddressDirectory('/missing-directory')).not.toThrow();
});

describe('search by name', () => {
  test.each([
    ['saint etienne', 'Saint-Étienne'],
    ['ST-ETIENNE', 'Saint-Étienne'],
    ['etienne saint', 'Saint-Étienne'],
    ['42000', 'Saint-Étienne'],
    ['42 000', 'Saint-Étienne'],
    ['420', 'Saint-Étienne'],
    ['saint e', 'Saint-Étienne'],
    ['grenobel', 'Grenoble'],
    ['grenble', 'Grenoble'],
    ['grenobble', 'Grenoble'],
    ['mont pellier', 'Montpellier'],
    ['larochelle', 'La Rochelle'],
    ['chamonix', 'Chamonix-Mont-Blanc'],
    ['Annecy BP 12, France', 'Annecy'],
    ['Les Pujols', 'Les Pujols'],
    ['Nant', 'Nant'],
    ['Y', 'Y'],
    ['ajaccio 2A', 'Ajaccio'],
    ['mamoudzou', 'Mamoudzou'],
    ['75011', 'Paris 11e'],
    ['paris11', 'Paris 11e'],
    ['3ème arrondissement Lyon', 'Lyon 3e'],
    ['seynod', 'Seynod'],
    ['gare annecy', 'Gare d’Annecy'],
    ['gare de chambery', 'Gare de Chambéry Challes-les-Eaux'],
    ['part dieu', 'Gare de Lyon Part-Dieu'],
  ])('ranks first for "%s": %s', async (query, expectedLabel) => {
    const [result] = await directory.search(query);

    expect(result?.label).toBe(expectedLabel);
  });

  test.each([
    ['Annecy', 'commune'],
    ['Paris 11e', 'area'],
    ['Gare du Nord', 'exact'],
    ['Papaichton', 'estimated'],
  ])('gives %s the precision "%s"', async (query, expectedPrecision) => {
    const [result] = await directory.search(query);

    expect(result?.precision).toBe(expectedPrecision);
  });

  test.each([
    ['population', 'valence', undefined, '26000 · Drôme'],
    ['nearness', 'valence', {lat: 44.1, lon: 0.9}, '82400 · Tarn-et-Garonne'],
    ['department code', 'saint denis 93', undefined, '93200 · Seine-Saint-Denis'],
    ['department name', 'saint denis aude', undefined, '11310 · Aude'],
  ])('tells namesakes apart by %s', async (_, query, referencePoint, expectedContext) => {
    const [result] = await directory.search(query, referencePoint);

    expect(result?.context).toBe(expectedContext);
  });

  test('returns at most 8 results', async () => {
    expect(await directory.search('saint')).toHaveLength(8);
  });

  test.each(['???', 'BP 12', 'zzzzzzzz', 'constructor', '🏃', '00000'])(
    'returns nothing for "%s"',
    async (query) => {
      expect(await directory.search(query)).toEqual([]);
    },
  );
});

describe('search for an address without street data', () => {
  test('keeps the typed text as the label of its approximate commune', async () => {
    const results = await directory.search('12 rue des Lilas, Annecy');

    expect(results).toMatchObject([
      {label: '12 rue des Lilas, Annecy', commune: 'Annecy', precision: 'commune'},
    ]);
  });

  test.each([
    ['Mme Martin, 4 av. de Lyon, BP 12, 38000 Grenoble', 'Grenoble'],
    ['8 bd de Strasbourg CS 50123 31068 TOULOUSE CEDEX 7', 'Toulouse'],
    ['3 route de Thônes 74290 Alex', 'Alex'],
    ['5 rue de Paris Lille', 'Lille'],
    ['Talloires-Montmin, 2 chemin des Moulins', 'Talloires-Montmin'],
    ['2 rue du Quai Honfleur', 'Honfleur'],
    ['Grande Rue Besançon', 'Besançon'],
    ['1 place Royale 44000nantes', 'Nantes'],
    ['1 place Royale 44000', 'Nantes'],
    ['9 rue Mercière 74000 Lyon Annecy', 'Annecy'],
    ['14 rue Neuve Bordeuax', 'Bordeaux'],
  ])('resolves "%s" to %s', async (query, expectedCommune) => {
    const [result] = await directory.search(query);

    expect(result?.commune).toBe(expectedCommune);
  });

  test('does not take the name of a street for its commune', async () => {
    expect(await directory.search('12 rue de Lyon')).toEqual([]);
  });

  test('does not take "rue de la Gare" for the station', async () => {
    const results = await directory.search('13 rue de la Gare Annecy');

    expect(results.map(({precision}) => precision)).toEqual(['commune']);
  });
});

describe('search for coordinates', () => {
  test.each(['45.8992, 6.1294', '6.1294, 45.8992'])('returns the point %s', async (query) => {
    expect(await directory.search(query)).toMatchObject([
      {...ANNECY, commune: 'Annecy', precision: 'exact'},
    ]);
  });

  test.each(['51.5072, -0.1276', '145.5, 400.5'])('returns nothing for %s', async (query) => {
    expect(await directory.search(query)).toEqual([]);
  });
});

describe('findNearestCommune', () => {
  test.each([
    ['Annecy', '84', ANNECY],
    ['Paris 11e', '11', {lat: 48.859, lon: 2.38}],
    ['Lyon 6e', '84', {lat: 45.772, lon: 4.852}],
    ['Ouessant', '53', {lat: 48.46, lon: -5.09}],
    ['Menton', '93', {lat: 43.775, lon: 7.51}],
    ['Ferney-Voltaire', '84', {lat: 46.255, lon: 6.108}],
    ['Cilaos', '04', {lat: -21.135, lon: 55.472}],
  ])('names %s in region %s', async (name, regionCode, point) => {
    expect(await directory.findNearestCommune(point)).toMatchObject({name, regionCode});
  });

  test.each([
    ['the summit of Mont Blanc', '84', {lat: 45.8326, lon: 6.8652}],
    ['the Brèche de Roland', '76', {lat: 42.691, lon: -0.034}],
    ['the Glénan islands', '53', {lat: 47.723, lon: -4}],
    ['the Lavezzi islands', '94', {lat: 41.34, lon: 9.255}],
    ['the interior of Guyane', '03', {lat: 2.9, lon: -53.2}],
    ['Les Saintes', '01', {lat: 15.865, lon: -61.585}],
    ['Petite-Terre in Mayotte', '06', {lat: -12.78, lon: 45.28}],
  ])('covers %s', async (_, regionCode, point) => {
    expect(await directory.findNearestCommune(point)).toMatchObject({regionCode});
  });

  test.each([
    ['Geneva', {lat: 46.2044, lon: 6.1432}],
    ['Basel', {lat: 47.5476, lon: 7.5896}],
    ['Andorra', {lat: 42.5063, lon: 1.5218}],
    ['Jersey', {lat: 49.19, lon: -2.1}],
    ['the Bay of Biscay', {lat: 45.5, lon: -3}],
    ['latitude and longitude 0', {lat: 0, lon: 0}],
  ])('returns null for %s', async (_, point) => {
    expect(await directory.findNearestCommune(point)).toBeNull();
  });

  test('returns the point of the commune, not the point that was asked about', async () => {
    const commune = await directory.findNearestCommune(ANNECY);
    const annecy = loadCommunes(dataDirectory).find(({name}) => name === 'Annecy');

    expect(commune).toMatchObject({lat: annecy?.lat, lon: annecy?.lon});
  });
});
