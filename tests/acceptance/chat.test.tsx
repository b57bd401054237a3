import AsyncStorage from '@react-native-async-storage/async-storage';
import {getChatPath} from '@sillage/domain/links/paths';
import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {proposeActivity} from '@tests/support/app/activityActions';
import {createFakeDevice, renderApp} from '@tests/support/app/renderApp';
import {createMember} from '@tests/support/app/testMembers';
import {ChatService} from '@/services/ChatService/ChatService';

// Far from the other tests' activities, which share the database.
const AURILLAC = {lat: 44.926, lon: 2.44};
const TITLE = 'Along the Jordanne';

function waitUntilCached(text: string) {
  return waitFor(async () => expect(await AsyncStorage.getItem('sillage.cache')).toContain(text));
}

test('10. Offline: after a restart, Discover shows its cache and a banner, and Send is disabled', async () => {
  const member = await createMember({
    homeLat: AURILLAC.lat,
    homeLon: AURILLAC.lon,
    homeLabel: 'Aurillac',
  });
  const threadId = await proposeActivity(member, {
    title: TITLE,
    meetLat: AURILLAC.lat,
    meetLon: AURILLAC.lon,
  });
  const thread = {threadType: 'activity', threadId} as const;
  const message = {id: 'first', senderId: member.uid, senderAlias: 'Nora', body: 'Bring gloves'};
  await new ChatService(member.firebase).sendMessage(thread, message);
  const onlineDevice = renderApp(member);
  await screen.findByText(TITLE);
  act(() => onlineDevice.push.tapPush(getChatPath(thread)));
  await waitUntilCached(message.body);
  screen.unmount();

  const device = createFakeDevice();
  device.network.setConnected(false);
  renderApp(member, {device});

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/^You’re offline\. Last updated/)).toBeOnTheScreen();

  act(() => device.push.tapPush(getChatPath(thread)));
  fireEvent.changeText(await screen.findByLabelText('Message'), 'No signal here');
  await userEvent.press(screen.getByRole('button', {name: 'Send'}));

  expect(screen.getByText(message.body)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  expect(screen.getByText('You’re offline. Try again once you’re connected.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('No signal here');
});
