import {extractActivityLink} from './activityLink';

test.each([
  ['sillage://activities/a1-b2', '', 'a1-b2'],
  ['Team training:\nsillage://activities/a1-b2', 'Team training:', 'a1-b2'],
  ['sillage://activities/a1 at 7', 'at 7', 'a1'],
])('extractActivityLink splits %j', (body, text, activityId) => {
  expect(extractActivityLink(body)).toEqual({text, activityId});
});

test.each([
  'See you there',
  'sillage://groups/a1',
  'sillage://activities/a1/chat',
  'sillage://activities/../users',
])('extractActivityLink leaves %j as text', (body) => {
  expect(extractActivityLink(body)).toEqual({text: body, activityId: null});
});
