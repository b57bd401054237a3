import {getGroupSearchKeys, matchesGroupSearch, parseGroupSearch} from './groupSearch';

const GROUP = {
  searchKeys: getGroupSearchKeys({
    name: 'Les Randonneurs du Cœur d’Été',
    areaLabel: 'Saint-Étienne',
  }),
};

/** As the app searches: the query on `queryKey`, then the filter on the other words. */
function isFound(text: string, group = GROUP) {
  const search = parseGroupSearch(text);
  return (
    search !== null &&
    group.searchKeys.includes(search.queryKey) &&
    matchesGroupSearch(group, search)
  );
}

test.each([
  'randonneurs',
  'RANDO',
  ' coeur ',
  "d'ete",
  'été',
  'saint etienne',
  'ST-ETIENNE',
  'étien rand',
  'e\u0301te\u0301',
])('finds the group by "%s"', (text) => {
  expect(isFound(text)).toBe(true);
});

test.each(['cyclistes', 'randonneurs lyon', 'randonneuses'])(
  'does not find the group by "%s"',
  (text) => {
    expect(isFound(text)).toBe(false);
  },
);

test('finds an abbreviated name by its full spelling', () => {
  const group = {searchKeys: getGroupSearchKeys({name: 'Trail Ste-Victoire', areaLabel: 'Aix'})};

  expect(isFound('sainte victoire', group)).toBe(true);
});

test('finds a word longer than the longest key', () => {
  const name = 'Niederschaeffolsheimois';

  expect(isFound(name, {searchKeys: getGroupSearchKeys({name, areaLabel: 'Alsace'})})).toBe(true);
});

test('queries by the longest typed word', () => {
  expect(parseGroupSearch('les randonneurs du lac')?.queryKey).toBe('randonneurs');
});

test.each(['', ' \u00A0', '-!?'])('parses "%s" to null', (text) => {
  expect(parseGroupSearch(text)).toBeNull();
});
