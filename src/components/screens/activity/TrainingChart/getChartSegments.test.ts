import {getChartSegments} from './getChartSegments';

test('sizes each phase by its share of the session', () => {
  const sets = [{repeatCount: 2, effort: 1, effortUnit: 'min', recoverySec: 60} as const];

  expect(getChartSegments({warmUpMin: 2, sets, coolDownMin: 2})).toEqual([
    {kind: 'easy', offset: 0, width: 0.25},
    {kind: 'effort', offset: 0.25, width: 0.125},
    {kind: 'recovery', offset: 0.375, width: 0.125},
    {kind: 'effort', offset: 0.5, width: 0.125},
    {kind: 'recovery', offset: 0.625, width: 0.125},
    {kind: 'easy', offset: 0.75, width: 0.25},
  ]);
});

test('omits the phases that have no duration', () => {
  const sets = [{repeatCount: 1, effort: 400, effortUnit: 'm', recoverySec: 0} as const];

  expect(getChartSegments({warmUpMin: 0, sets, coolDownMin: 0})).toEqual([
    {kind: 'effort', offset: 0, width: 1},
  ]);
});
