import {buildGroup, buildGroupMember} from '@tests/support/documentFactories';
import {buildGroupRows, getEmptyCause} from './groupRows';

const myGroup = {group: buildGroup(), membership: buildGroupMember()};
const otherGroup = buildGroup();

describe('buildGroupRows', () => {
  test('lists a joined group once, above the nearby groups', () => {
    expect(buildGroupRows([myGroup], [otherGroup, myGroup.group], false)).toEqual([
      {type: 'myGroupsTitle'},
      {type: 'myGroup', ...myGroup},
      {type: 'nearbyTitle'},
      {type: 'group', group: otherGroup},
    ]);
  });

  test('omits a joined group that the search does not match', () => {
    expect(buildGroupRows([myGroup], [otherGroup], true)).toEqual([
      {type: 'group', group: otherGroup},
    ]);
  });

  test('lists once a group that two pages both return', () => {
    expect(buildGroupRows([], [otherGroup, otherGroup], true)).toHaveLength(1);
  });
});

test.each([
  ['noneNearby', [], [], false],
  ['noOtherNearby', [myGroup], [myGroup.group], false],
  ['noMatch', [myGroup], [], true],
  [null, [myGroup], [myGroup.group], true],
  [null, [], [otherGroup], false],
])('getEmptyCause returns %s (case %#)', (expectedCause, myGroups, results, isSearching) => {
  const rows = buildGroupRows(myGroups, results, isSearching);

  expect(getEmptyCause(rows, isSearching)).toBe(expectedCause);
});
