import {range} from 'es-toolkit';

import type {Message} from './message';
import {
  appendMessage,
  EMPTY_HISTORY,
  MESSAGE_PAGE_SIZE,
  mergeEarlierPage,
  mergeLatestPage,
} from './messageHistory';

function buildMessage(index: number): Message {
  return {
    id: `m${index}`,
    senderId: 'nora',
    senderAlias: 'Nora',
    body: 'Hi',
    sentAt: new Date(index),
  };
}

function buildMessages(start: number, count = MESSAGE_PAGE_SIZE): Message[] {
  return range(start, start + count).map(buildMessage);
}

describe('mergeLatestPage', () => {
  test.each([
    [MESSAGE_PAGE_SIZE, true],
    [MESSAGE_PAGE_SIZE - 1, false],
  ])('sets hasEarlierMessages from a first page of %i to %s', (count, expected) => {
    expect(mergeLatestPage(EMPTY_HISTORY, buildMessages(0, count)).hasEarlierMessages).toBe(
      expected,
    );
  });

  test('keeps the messages that new ones push out of the page', () => {
    const history = {messages: buildMessages(0), hasEarlierMessages: false};

    expect(mergeLatestPage(history, buildMessages(5))).toEqual({
      messages: buildMessages(0, MESSAGE_PAGE_SIZE + 5),
      hasEarlierMessages: false,
    });
  });

  test('restarts from a page that does not overlap the history', () => {
    const history = {messages: buildMessages(0), hasEarlierMessages: false};

    expect(mergeLatestPage(history, buildMessages(100))).toEqual({
      messages: buildMessages(100),
      hasEarlierMessages: true,
    });
  });

  test('replaces a message whose body was erased', () => {
    const history = {messages: [buildMessage(0)], hasEarlierMessages: false};
    const page = [{...buildMessage(0), body: null}];

    expect(mergeLatestPage(history, page).messages).toEqual(page);
  });
});

describe('mergeEarlierPage', () => {
  const history = {messages: buildMessages(10), hasEarlierMessages: true};

  test('prepends a short page and clears hasEarlierMessages', () => {
    expect(mergeEarlierPage(history, 'm10', buildMessages(0, 10))).toEqual({
      messages: buildMessages(0, MESSAGE_PAGE_SIZE + 10),
      hasEarlierMessages: false,
    });
  });

  test('ignores a page whose cursor is no longer the oldest message', () => {
    expect(mergeEarlierPage(history, 'm5', buildMessages(0, 5))).toBe(history);
  });
});

test('appendMessage ignores a message that the listener has already reported', () => {
  const history = {messages: buildMessages(0, 2), hasEarlierMessages: false};

  expect(appendMessage(history, buildMessage(1))).toBe(history);
});
