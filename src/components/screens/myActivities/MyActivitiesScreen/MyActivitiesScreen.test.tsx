import {screen, userEvent, waitFor} from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createActivityScenario, joinActivity} from '@tests/support/app/activityActions';
import {readDocument, writeDocument} from '@tests/support/app/emulatorData';
import {createFakeDevice, renderApp} from '@tests/support/app/renderApp';
import {createMember} from '@tests/support/app/testMembers';
import {MyActivitiesService} from '@/services/MyActivitiesService/MyActivitiesService';

const TITLE = 'Sunrise on the Semnoz';
const MEETING_LABEL = 'Basilica car park';

function readOfflineCache() {
  return AsyncStorage.getItem('sillage.cache');
}

function restartOffline(member, path) {
  screen.unmount();
  const device = createFakeDevice();
  device.network.setConnected(false);
  return renderApp(member, {device, path});
}

async function openAsAcceptedMember() {
  const {organiser, member, activityId} = await createActivityScenario();
  await joinActivity(member, organiser, activityId);
  renderApp(member, {path: 'profile'});
  await waitFor(async () => expect(await readOfflineCache()).toContain(MEETING_LABEL));
  return {organiser, member, activityId};
}

describe('My activities', () => {
  test('shows the organiser how many requests are waiting', async () => {
    const {organiser, member, activityId} = await createActivityScenario();
    await member.firebase.callFunction('requestParticipation', {activityId});

    renderApp(organiser, {path: 'my-activities'});

    expect(await screen.findByText('1 request')).toBeOnTheScreen();
  });

  test('lists a request under Pending', async () => {
    const {member, activityId} = await createActivityScenario();
    await member.firebase.callFunction('requestParticipation', {activityId});
    renderApp(member, {path: 'my-activities'});

    await userEvent.press(await screen.findByText('Pending'));

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  test('offers Retry beside the upcoming activities when the past ones fail to load', async () => {
    const {organiser} = await createActivityScenario();
    const {fetchPage} = MyActivitiesService.prototype;
    const fetchSpy = jest.spyOn(MyActivitiesService.prototype, 'fetchPage');
    fetchSpy.mockImplementation(function (request) {
      return request.period === 'past'
        ? Promise.reject(new Error('The read failed'))
        : fetchPage.call(this, request);
    });

    renderApp(organiser, {path: 'my-activities'});

    expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    fetchSpy.mockRestore();
  });

  test('marks an activity whose chat has unread messages', async () => {
    const {organiser, activityId} = await createActivityScenario();
    await writeDocument(`activities/${activityId}/private/details`, {lastMessageAt: new Date()});

    renderApp(organiser, {path: 'my-activities'});

    expect(await screen.findByText('New messages')).toBeOnTheScreen();
  });
});

describe('the offline copy', () => {
  test('shows the meeting point of a joined activity that was never opened', async () => {
    const {member, activityId} = await openAsAcceptedMember();

    restartOffline(member, `activities/${activityId}`);

    expect(await screen.findByText(MEETING_LABEL)).toBeOnTheScreen();
  });

  test('loses the meeting point once the member is removed', async () => {
    const {organiser, member, activityId} = await openAsAcceptedMember();

    await organiser.firebase.callFunction('removeParticipant', {activityId, userId: member.uid});

    await waitFor(async () => expect(await readOfflineCache()).not.toContain(MEETING_LABEL));
  });

  test('is dropped when it is corrupt', async () => {
    const {member} = await openAsAcceptedMember();
    screen.unmount();
    await AsyncStorage.setItem('sillage.cache', '{"entries":[');

    renderApp(member, {path: 'my-activities'});

    expect(await screen.findByText('Organised')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('opens Requests from an inbox entry', async () => {
    const {organiser, member, activityId} = await createActivityScenario();
    renderApp(organiser, {path: 'inbox'});
    await screen.findByText('Nothing new yet');
    await member.firebase.callFunction('requestParticipation', {activityId});

    await userEvent.press(await screen.findByText(TITLE));

    expect(await screen.findByText('Nora')).toBeOnTheScreen();
  });

  test('clears the bell once the inbox has been opened', async () => {
    const {organiser, member, activityId} = await createActivityScenario();
    await member.firebase.callFunction('requestParticipation', {activityId});
    renderApp(organiser, {path: 'my-activities'});
    await userEvent.press(await screen.findByRole('button', {name: 'Notifications, some unread'}));
    await screen.findByText('New');

    await waitFor(() =>
      expect(
        screen.queryByLabelText('Notifications, some unread', {hidden: true}),
      ).not.toBeOnTheScreen(),
    );
  });

  test('stores a refreshed push token', async () => {
    const member = await createMember();
    const {push} = renderApp(member);
    await waitFor(async () =>
      expect((await readDocument(`users/${member.uid}`)).pushId).toBe(`ios:${push.token.token}`),
    );

    push.refreshToken();

    await waitFor(async () =>
      expect((await readDocument(`users/${member.uid}`)).pushId).toBe(`ios:${push.token.token}`),
    );
  });
});
