import type {Message} from '@sillage/domain/chat/message';
import {buildMessageRows} from './buildMessageRows';

function buildMessage(senderId: string | null, localTime: string): Message {
  const sentAt = new Date(`2027-03-${localTime}`);
  return {id: localTime, senderId, senderAlias: senderId, body: 'Hi', sentAt};
}

function buildRows(messages: Message[], blockedUserIds: string[] = []) {
  return buildMessageRows(messages, 'nora', new Set(blockedUserIds));
}

test.each([
  ['the same sender soon after', 'camille', '01T23:45', false, false],
  ['the same sender 10 minutes later', 'camille', '01T23:52', false, true],
  ['another sender', 'ines', '01T23:45', false, true],
  ['the next day', 'camille', '02T00:01', true, true],
])('groups a message from %s', (_name, senderId, localTime, isFirstOfDay, isFirstOfSequence) => {
  const rows = buildRows([buildMessage('camille', '01T23:42'), buildMessage(senderId, localTime)]);

  expect(rows[1]).toMatchObject({isFirstOfDay, isFirstOfSequence});
});

test('never groups the messages of deleted members', () => {
  const rows = buildRows([buildMessage(null, '01T10:00'), buildMessage(null, '01T10:01')]);

  expect(rows[1]?.isFirstOfSequence).toBe(true);
});

test('moves the day heading past a blocked member’s message', () => {
  const messages = [buildMessage('sam', '01T10:00'), buildMessage('camille', '01T10:01')];

  expect(buildRows(messages, ['sam'])).toMatchObject([{message: messages[1], isFirstOfDay: true}]);
});

test('leaves the existing rows equal when a message arrives', () => {
  const messages = [buildMessage('camille', '01T10:00'), buildMessage('camille', '01T10:01')];

  const rows = buildRows([...messages, buildMessage('camille', '01T10:02')]);

  expect(rows.slice(0, -1)).toEqual(buildRows(messages));
});
