import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {difference, mapValues, uniq} from 'es-toolkit';

import indexFile from '../../firestore.indexes.json';
import {QUERIES_BY_FILE, type QueryShape} from './queryShapes';

// The emulator runs any query without an index, and production does not. A new `where` or `orderBy`
// fails the first tests until queryShapes.ts lists its query, then the last until it has its index.

const CALL_PATTERN = /\b(?:where|orderBy)\(/g;
const CLAUSE_PATTERN = /\b(?:where|orderBy)\(\s*'([\w.]+)'(?:,\s*'([^']+)')?/g;
const ARRAY_ORDER_BY_IMPORT = /\borderBy\b[^;]*from 'es-toolkit'/;

const INDEX_MODES: Record<string, string> = {
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
  desc: 'DESCENDING',
};

const sources = ['src/services', 'functions/src', 'scripts']
  .flatMap((root) => readdirSync(root, {recursive: true}).map((file) => `${root}/${file}`))
  .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
  .map((file) => ({name: path.basename(file, '.ts'), text: readFileSync(file, 'utf8')}))
  .filter(({text}) => text.match(CALL_PATTERN) && !ARRAY_ORDER_BY_IMPORT.test(text));

function formatIndex(collection: string, scope: string, fields: string[]) {
  return `${scope} ${collection}: ${fields.join(', ')}`;
}

function listRequiredIndexes({collection, scope, clauses}: QueryShape): string[] {
  const parts = clauses.map((clause) => clause.split(' '));
  // An ordering replaces the range filter on the same field.
  const modesByField = new Map(
    parts.map(([field, operator]) => [field, INDEX_MODES[operator] ?? 'ASCENDING']),
  );
  const fields = [...modesByField].map(([field, mode]) => `${field} ${mode}`);
  const canMergeIndexes =
    scope === 'COLLECTION' && parts.every(([, operator]) => ['==', 'in'].includes(operator));
  return canMergeIndexes
    ? fields.map((field) => formatIndex(collection, scope, [field]))
    : [formatIndex(collection, scope, fields)];
}

/** Firestore indexes each single field of a collection, unless an override replaces that. */
function isAutomatic(index: string) {
  const isOverridden = indexFile.fieldOverrides.some(({collectionGroup, fieldPath}) =>
    index.includes(` ${collectionGroup}: ${fieldPath} `),
  );
  return index.startsWith('COLLECTION ') && !index.includes(',') && !isOverridden;
}

const declaredIndexes = [
  ...indexFile.indexes.map(({collectionGroup, queryScope, fields}) =>
    formatIndex(
      collectionGroup,
      queryScope,
      fields.map(({fieldPath, order, arrayConfig}) => `${fieldPath} ${order ?? arrayConfig}`),
    ),
  ),
  ...indexFile.fieldOverrides.flatMap(({collectionGroup, fieldPath, indexes}) =>
    indexes.map(({queryScope, order}) =>
      formatIndex(collectionGroup, queryScope, [`${fieldPath} ${order}`]),
    ),
  ),
];

const requiredIndexes = uniq(
  Object.values(QUERIES_BY_FILE).flatMap(({shapes}) => shapes.flatMap(listRequiredIndexes)),
).filter((index) => !isAutomatic(index));

test('queryShapes.ts counts every where and orderBy call', () => {
  const callCounts = sources.map(({name, text}) => [name, text.match(CALL_PATTERN)?.length]);

  expect(callCounts.sort()).toEqual(
    Object.entries(mapValues(QUERIES_BY_FILE, ({callCount}) => callCount)).sort(),
  );
});

test.each(sources)('queryShapes.ts lists every clause of $name', ({name, text}) => {
  const clauses = [...text.matchAll(CLAUSE_PATTERN)].map(
    ([, field, operator = 'asc']) => `${field} ${operator}`,
  );
  const listedClauses = QUERIES_BY_FILE[name]?.shapes.flatMap((shape) => shape.clauses) ?? [];

  expect(difference(clauses, listedClauses)).toEqual([]);
});

test('firestore.indexes.json has the index of every query', () => {
  expect(difference(requiredIndexes, declaredIndexes)).toEqual([]);
});

test('firestore.indexes.json has no unused index', () => {
  expect(difference(declaredIndexes, requiredIndexes)).toEqual([]);
});
