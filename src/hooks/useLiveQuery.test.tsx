import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, render, renderHook, screen, waitFor} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {Provider as JotaiProvider} from 'jotai';
import {memo, useState, type ReactNode} from 'react';
import {Text} from 'react-native';
import {z} from 'zod';
import type {Observer} from '@/types/Observer';
import {useIsOnline} from './useIsOnline';
import {useLiveQuery} from './useLiveQuery';
import {usePagedLiveQuery} from './usePagedLiveQuery';

function Providers({children}: {children: ReactNode}) {
  const [client] = useState(() => new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}}));
  return (
    <JotaiProvider>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </JotaiProvider>
  );
}

const GroupRow = memo(function GroupRow({groupId}: {groupId: string}) {
  const {data} = useLiveQuery<string>({
    queryKey: ['group', groupId],
    subscribe(observer) {
      observer.next(`Group ${groupId}`);
      return noop;
    },
  });
  return <Text>{data}</Text>;
});

test('follows the new key when a memoised row is recycled', async () => {
  render(<GroupRow groupId="a" />, {wrapper: Providers});
  await screen.findByText('Group a');

  screen.rerender(<GroupRow groupId="b" />);

  expect(await screen.findByText('Group b')).toBeOnTheScreen();
});

test('drops the loaded pages when a recycled row shows another list', async () => {
  const subscribe = jest.fn((_maxCount: number, _observer: Observer<string[]>) => noop);
  const {result, rerender} = renderHook(
    (groupId: string) =>
      usePagedLiveQuery({getQueryKey: (maxCount) => [groupId, maxCount], subscribe, pageSize: 1}),
    {wrapper: Providers, initialProps: 'a'},
  );
  act(() => subscribe.mock.calls[0]?.[1].next(['Nora']));
  await waitFor(() => expect(result.current.hasMore).toBe(true));
  act(() => result.current.loadMore());

  rerender('b');

  expect(result.current).toMatchObject({data: undefined, hasMore: false});
});

test.each([
  {cause: 'a failed connection', error: new Error('Stream closed'), isOnline: false},
  {cause: 'an unreadable document', error: new z.ZodError([]), isOnline: true},
])('sets isOnline to $isOnline after $cause', ({error, isOnline}) => {
  const subscribe = jest.fn((_observer: Observer<string>) => noop);
  const {result} = renderHook(
    () => ({query: useLiveQuery({queryKey: ['group'], subscribe}), isOnline: useIsOnline()}),
    {wrapper: Providers},
  );

  act(() => subscribe.mock.calls[0]?.[0].error(error));

  expect(result.current).toMatchObject({query: {error}, isOnline});
});
