import {assertProductionSources} from './assertProductionSources';

test.each(['dev/fakes/FakeMailer.ts', '/dev/seed/testLogins.ts', '/tests/support/TestClock.ts'])(
  'rejects a bundle that holds %s',
  (source) => {
    expect(() => assertProductionSources('ios', ['/src/App.tsx', source])).toThrow(source);
  },
);

test('accepts a dependency that has a dev directory of its own', () => {
  expect(() =>
    assertProductionSources('ios', ['/node_modules/library/dev/index.js']),
  ).not.toThrow();
});
