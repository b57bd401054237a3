import {shareUnchangedData} from './shareUnchangedData';

test('keeps the identity of a row whose dates are equal', () => {
  const previous = [{sentAt: new Date(1)}];

  const rows = shareUnchangedData(previous, [{sentAt: new Date(1)}, {sentAt: new Date(2)}]);

  expect(rows[0]).toBe(previous[0]);
});

test('returns the changed values', () => {
  const next = {title: 'Edited', startAt: new Date(2)};

  expect(shareUnchangedData({title: 'Draft', startAt: new Date(1), notes: 'Old'}, next)).toEqual(
    next,
  );
});
