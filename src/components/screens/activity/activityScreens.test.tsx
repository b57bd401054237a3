import {randomUUID} from 'node:crypto';
import {act, screen, userEvent} from '@testing-library/react-native';
import {
  createActivityScenario,
  joinActivity,
  proposeActivity,
} from '@tests/support/app/activityActions';
import {readDocument, writeDocument} from '@tests/support/app/emulatorData';
import {createClub} from '@tests/support/app/groupActions';
import {pressButton} from '@tests/support/app/pressButton';
import {renderApp} from '@tests/support/app/renderApp';
import {storeBlockedRequests} from '@tests/support/app/storeBlockedRequests';
import {createMember} from '@tests/support/app/testMembers';
import {buildParticipation} from '@tests/support/documentFactories';
import {addMinutes} from 'date-fns';
import {range} from 'es-toolkit';
import {LIVE_PAGE_SIZE} from '@/hooks/usePagedLiveQuery';

async function createJoinedScenario(overrides?: Parameters<typeof createActivityScenario>[0]) {
  const scenario = await createActivityScenario(overrides);
  await joinActivity(scenario.member, scenario.organiser, scenario.activityId);
  return scenario;
}

describe('ActivityDetailScreen', () => {
  test('sends the note with a request', async () => {
    const {member, activityId} = await createActivityScenario();
    renderApp(member, {path: `activities/${activityId}`});

    await pressButton('Ask to join');
    await userEvent.paste(await screen.findByLabelText('Note (optional)'), ' 10 km in an hour ');
    await pressButton('Send request');

    await screen.findByText(/Waiting for the organiser/);
    const request = await readDocument(`activities/${activityId}/participations/${member.uid}`);
    expect(request).toMatchObject({note: '10 km in an hour'});
  });

  test('offers to ask again once the request is withdrawn', async () => {
    const {member, activityId} = await createActivityScenario();
    await member.firebase.callFunction('requestParticipation', {activityId});
    renderApp(member, {path: `activities/${activityId}`});

    await pressButton('Withdraw');
    await pressButton('Withdraw my request');

    expect(await screen.findByRole('button', {name: 'Ask to join'})).toBeOnTheScreen();
  });

  test('refuses to open the request sheet while offline', async () => {
    const {member, activityId} = await createActivityScenario();
    const device = renderApp(member, {path: `activities/${activityId}`});
    await screen.findByRole('button', {name: 'Ask to join'});
    await act(async () => device.network.setConnected(false));

    await pressButton('Ask to join');

    expect(await screen.findByText(/Try again once you’re connected/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Send request'})).not.toBeOnTheScreen();
  });

  test('hides the meeting point and the organiser once the member leaves', async () => {
    const {member, activityId} = await createJoinedScenario();
    renderApp(member, {path: `activities/${activityId}`});
    await screen.findByText('Basilica car park');

    await pressButton('Leave');
    await pressButton('Leave the activity');

    await screen.findByRole('button', {name: 'Ask to join'});
    expect(screen.queryByText(/Basilica|Camille/)).not.toBeOnTheScreen();
  });

  test('passes the typed address to the maps app when the pin is approximate', async () => {
    const meetLabel = '12 rue des Lilas, Annecy';
    const {organiser, activityId} = await createActivityScenario({
      meetLabel,
      meetPrecision: 'commune',
    });
    const device = renderApp(organiser, {path: `activities/${activityId}`});

    await pressButton('Go to the meeting point');

    expect(device.externalApps.openDirections).toHaveBeenCalledWith(meetLabel);
  });

  test('adds the meeting point to the calendar entry', async () => {
    const {organiser, activityId} = await createActivityScenario();
    const device = renderApp(organiser, {path: `activities/${activityId}`});

    await pressButton('Add to calendar');

    expect(device.calendar.addEvent).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Sunrise on the Semnoz',
        location: 'Basilica car park, Annecy',
      }),
    );
  });

  test('shares a plan with the commune and the end, and no exact point or contact', async () => {
    const {member, activityId} = await createJoinedScenario();
    const device = renderApp(member, {path: `activities/${activityId}`});
    await screen.findByText('Basilica car park');

    await pressButton(/Share my plan/);

    const {shareText} = device.shareSheet;
    expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/Annecy[^]*Expected end/));
    expect(shareText).toHaveBeenCalledWith(
      expect.not.stringMatching(/Basilica|Camille|45\.8|\+33/),
    );
  });

  test('shows the not-found state for an unknown id', async () => {
    renderApp(await createMember(), {path: `activities/${randomUUID()}`});

    expect(await screen.findByText('Activity not found')).toBeOnTheScreen();
  });

  test('shows the members-only state to a member outside the group', async () => {
    const {member, activityId} = await createActivityScenario();
    await writeDocument(`activities/${activityId}`, {
      groupId: randomUUID(),
      visibility: 'members',
      isListed: false,
    });

    renderApp(member, {path: `activities/${activityId}`});

    expect(await screen.findByText('For group members only')).toBeOnTheScreen();
  });
});

describe('RequestsScreen', () => {
  test('disables Accept once the maximum is reached', async () => {
    const {organiser, member, activityId} = await createActivityScenario({maxParticipants: 2});
    const secondMember = await createMember({alias: 'Théo'});
    await member.firebase.callFunction('requestParticipation', {activityId});
    await secondMember.firebase.callFunction('requestParticipation', {activityId});
    renderApp(organiser, {path: `activities/${activityId}/requests`});

    await pressButton('Accept Nora');

    await screen.findByText('2 of 2 going');
    expect(screen.getByRole('button', {name: 'Accept Théo'})).toBeDisabled();
  });

  test('refuses a request after a confirmation', async () => {
    const {organiser, member, activityId} = await createActivityScenario();
    await member.firebase.callFunction('requestParticipation', {activityId});
    renderApp(organiser, {path: `activities/${activityId}/requests`});

    await pressButton('Refuse Nora');
    await pressButton('Refuse the request');

    await screen.findByText('No request waiting');
    const request = await readDocument(`activities/${activityId}/participations/${member.uid}`);
    expect(request).toMatchObject({status: 'refused'});
  });

  test('accepts the requests of group members with Accept all', async () => {
    const {admin, member, groupId} = await createClub('active');
    const activityId = await proposeActivity(admin, {groupId});
    await member.firebase.callFunction('requestParticipation', {activityId});
    renderApp(admin, {path: `activities/${activityId}/requests`});

    await pressButton('Accept all');

    expect(await screen.findByText('2 going')).toBeOnTheScreen();
  });

  test('marks the new request of a member who was removed', async () => {
    const {organiser, member, activityId} = await createJoinedScenario();
    renderApp(organiser, {path: `activities/${activityId}/requests`});
    await pressButton('Options for Nora');
    await pressButton('Remove from the activity');
    await pressButton('Remove');
    await screen.findByText('1 going');

    await member.firebase.callFunction('requestParticipation', {activityId});

    expect(await screen.findByText('Removed before')).toBeOnTheScreen();
  });

  test('hides the request of a member whom the organiser blocks', async () => {
    const {organiser, member, activityId} = await createActivityScenario();
    await member.firebase.callFunction('requestParticipation', {activityId});
    renderApp(organiser, {path: `activities/${activityId}/requests`});

    await pressButton('Options for Nora');
    await pressButton('Block Nora');
    await pressButton('Block');

    await screen.findByText('You blocked Nora.');
    expect(await screen.findByText('No request waiting')).toBeOnTheScreen();
  });

  test('shows a request that follows a full page of blocked members’ requests', async () => {
    const {organiser, member, activityId} = await createActivityScenario();
    await member.firebase.callFunction('requestParticipation', {activityId});
    await storeBlockedRequests(organiser, LIVE_PAGE_SIZE, (userId, createdAt) =>
      writeDocument(
        `activities/${activityId}/participations/${userId}`,
        buildParticipation({activityId, userId, createdAt}),
      ),
    );

    renderApp(organiser, {path: `activities/${activityId}/requests`});

    expect(await screen.findByRole('button', {name: 'Accept Nora'})).toBeOnTheScreen();
  });

  test('loads the 21st request only on demand', async () => {
    const {organiser, activityId} = await createActivityScenario();
    const requests = range(1, 22).map((index) =>
      buildParticipation({activityId, alias: `Runner ${index}`, createdAt: addMinutes(0, index)}),
    );
    await Promise.all(
      requests.map((request) =>
        writeDocument(`activities/${activityId}/participations/${request.userId}`, request),
      ),
    );
    renderApp(organiser, {path: `activities/${activityId}/requests`});
    await screen.findByText('Runner 20');
    expect(screen.queryByText('Runner 21')).not.toBeOnTheScreen();

    await userEvent.press(await screen.findByText('Show more requests'));

    expect(await screen.findByText('Runner 21')).toBeOnTheScreen();
  });

  test('is locked for a member who is not the organiser', async () => {
    const {member, activityId} = await createActivityScenario();

    renderApp(member, {path: `activities/${activityId}/requests`});

    expect(await screen.findByText('For the organiser only')).toBeOnTheScreen();
  });
});

describe('ParticipantsScreen', () => {
  test('calls another participant', async () => {
    const {organiser, activityId} = await createJoinedScenario();
    const device = renderApp(organiser, {path: `activities/${activityId}`});

    await pressButton(/2 going/);
    await pressButton('Call Nora');

    expect(device.externalApps.openUrl).toHaveBeenCalledWith('tel:+33639981234');
  });
});
