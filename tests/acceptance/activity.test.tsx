import {randomUUID} from 'node:crypto';
import {listSentPushes} from '@dev/backend/backendClient';
import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {createActivityScenario, joinActivity} from '@tests/support/app/activityActions';
import {renderApp} from '@tests/support/app/renderApp';
import {createMember, type TestMember} from '@tests/support/app/testMembers';
import {addDays} from 'date-fns';
import {collection, getDocsFromServer} from 'firebase/firestore';

function waitForPush({uid}: TestMember, text: string) {
  const expectedPush = expect.objectContaining({body: expect.stringContaining(text)});
  return waitFor(async () => expect(await listSentPushes(uid)).toContainEqual(expectedPush), {
    interval: 300,
  });
}

test('3. Anonymity: a visitor sees "Organiser" and a circle, with no alias, phone or pin', async () => {
  const {member, activityId} = await createActivityScenario();

  renderApp(member, {path: `activities/${activityId}`});

  expect(await screen.findByRole('button', {name: 'Ask to join'})).toBeOnTheScreen();
  expect(screen.getByText('Organiser')).toBeOnTheScreen();
  expect(screen.getByLabelText('Circle 0.5 km')).toBeOnTheScreen();
  expect(screen.queryByText(/Camille|Basilica|39.?98/)).not.toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Pin|Call) /)).not.toBeOnTheScreen();
});

test('4. Gated messaging: a pending member has no Chat button and cannot read messages', async () => {
  const {member, activityId} = await createActivityScenario();
  renderApp(member, {path: `activities/${activityId}`});

  await userEvent.press(await screen.findByRole('button', {name: 'Ask to join'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Send request'}));

  expect(await screen.findByText(/Waiting for the organiser/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Chat/})).not.toBeOnTheScreen();
  const messages = collection(member.firebase.firestore, `activities/${activityId}/messages`);
  await expect(getDocsFromServer(messages)).rejects.toMatchObject({code: 'permission-denied'});
});

test('5. Acceptance opens access: alias, exact point, Chat, Carpool and a push', async () => {
  const {organiser, member, activityId} = await createActivityScenario();
  await member.firebase.callFunction('requestParticipation', {activityId});
  renderApp(member, {path: `activities/${activityId}`});
  await screen.findByRole('button', {name: 'Withdraw'});

  await organiser.firebase.callFunction('acceptParticipation', {activityId, userId: member.uid});

  expect(await screen.findByText('Camille')).toBeOnTheScreen();
  expect(screen.getByText('Basilica car park')).toBeOnTheScreen();
  expect(screen.getByLabelText(`Pin ${activityId}`)).toHaveAccessibilityValue({
    text: /"lat":45\.8992,"lon":6\.1294/,
  });
  expect(screen.getByRole('button', {name: 'Chat'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Carpool'})).toBeOnTheScreen();
  await waitForPush(member, 'You’re in');
});

test('6. Full activity: with a maximum of 2 and one participant, a third member cannot ask', async () => {
  const {organiser, member, activityId} = await createActivityScenario({maxParticipants: 2});
  await joinActivity(member, organiser, activityId);
  const thirdMember = await createMember({alias: 'Théo'});

  renderApp(thirdMember, {path: `activities/${activityId}`});

  expect(await screen.findByRole('button', {name: 'Find another activity'})).toBeOnTheScreen();
  expect(screen.getByText('Full')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Ask to join'})).not.toBeOnTheScreen();
  await expect(
    thirdMember.firebase.callFunction('requestParticipation', {activityId}),
  ).rejects.toMatchObject({details: {reason: 'activity_full'}});
});

test('11. Cancellation: accepted and pending members are notified, and offers disappear', async () => {
  const {organiser, member: driver, activityId} = await createActivityScenario();
  const requester = await createMember({alias: 'Théo'});
  await joinActivity(driver, organiser, activityId);
  await requester.firebase.callFunction('requestParticipation', {activityId});
  await driver.firebase.callFunction('createCarpoolOffer', {
    activityId,
    offerId: randomUUID(),
    fromLabel: 'Seynod',
    fromLat: 45.885,
    fromLon: 6.09,
    departAt: addDays(new Date(), 2).toISOString(),
    seats: 2,
  });
  renderApp(organiser, {path: `activities/${activityId}/carpool`});
  await screen.findByText(/Seynod/);
  screen.unmount();
  renderApp(organiser, {path: `activities/${activityId}`});

  await userEvent.press(await screen.findByRole('button', {name: 'Cancel the activity'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Yes, cancel it'}));

  await screen.findByText('This activity has been cancelled.');
  await waitForPush(driver, 'This activity is cancelled');
  await waitForPush(requester, 'This activity is cancelled');
  screen.unmount();
  renderApp(driver, {path: `activities/${activityId}/carpool`});
  expect(await screen.findByText('The carpool is closed')).toBeOnTheScreen();
  expect(screen.queryByText(/Seynod/)).not.toBeOnTheScreen();
});
