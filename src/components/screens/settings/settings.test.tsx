import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createActivityScenario} from '@tests/support/app/activityActions';
import {readDocument, writeDocument} from '@tests/support/app/emulatorData';
import {pressButton} from '@tests/support/app/pressButton';
import {createFakeDevice, renderApp} from '@tests/support/app/renderApp';
import {createMember, type TestMember} from '@tests/support/app/testMembers';
import {Keyboard, RefreshControl} from 'react-native';
import {NotificationService} from '@/services/NotificationService/NotificationService';

async function openSettings(member: TestMember, device = createFakeDevice()) {
  renderApp(member, {path: 'profile', device});
  await pressButton(/^Settings/);
  return device;
}

async function openReportSheet() {
  const {member, activityId} = await createActivityScenario();
  renderApp(member, {path: `activities/${activityId}`});
  await pressButton('More options');
  await pressButton('Report this activity');
}

test('shows an edited alias on the Profile tab', async () => {
  renderApp(await createMember(), {path: 'profile'});
  await pressButton('Edit profile');
  await userEvent.paste(await screen.findByLabelText('Alias'), 'Nora B.');

  await pressButton('Save');

  expect(await screen.findByRole('heading', {name: 'Nora B.'})).toBeOnTheScreen();
});

test('adds a switched-off category to mutedCategories', async () => {
  const member = await createMember({mutedCategories: ['groups']});
  await openSettings(member);
  await pressButton('Notifications');

  await userEvent.press(await screen.findByRole('switch', {name: /^Carpool/}));

  await waitFor(async () =>
    expect(await readDocument(`users/${member.uid}`)).toMatchObject({
      mutedCategories: ['groups', 'carpool'],
    }),
  );
});

test('registers the device once the permission is granted', async () => {
  const member = await createMember();
  const device = createFakeDevice();
  device.push.permission = 'undetermined';
  await openSettings(member, device);
  await pressButton('Notifications');

  await pressButton('Turn on notifications');

  await waitFor(async () =>
    expect(await readDocument(`users/${member.uid}`)).toMatchObject({pushId: expect.any(String)}),
  );
});

test('shows a failed refresh above the inbox', async () => {
  const {organiser, member, activityId} = await createActivityScenario();
  await member.firebase.callFunction('requestParticipation', {activityId});
  renderApp(organiser, {path: 'inbox'});
  await screen.findByText('Sunrise on the Semnoz');
  const fetchPage = jest
    .spyOn(NotificationService.prototype, 'fetchInboxPage')
    .mockRejectedValue(new Error('Query failed'));

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  fetchPage.mockRestore();
});

test('dismisses the keyboard when a report has no reason', async () => {
  await openReportSheet();
  await userEvent.paste(await screen.findByLabelText('Details (optional)'), 'It is an advert');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Send report');

  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
});

test('sends a report about an activity', async () => {
  await openReportSheet();
  await userEvent.press(await screen.findByRole('radio', {name: 'Spam or advertising'}));

  await pressButton('Send report');

  expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
});

test('empties the block list when its last member is unblocked', async () => {
  const member = await createMember();
  const blockedUser = {blockedUserId: 'hugo', alias: 'Hugo', createdAt: new Date()};
  await writeDocument(`users/${member.uid}/blockedUsers/hugo`, blockedUser);
  await openSettings(member);
  await pressButton('Blocked members');

  await pressButton('Unblock Hugo');
  await screen.findByText('Unblock Hugo?');
  await userEvent.press(screen.getByLabelText('Unblock'));

  await screen.findByText('You unblocked Hugo.');
  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('passes the export to the share sheet as one JSON file', async () => {
  const {shareSheet} = await openSettings(await createMember({alias: 'Margaux'}));

  await pressButton(/^Export my data/);

  await waitFor(() =>
    expect(shareSheet.shareJsonFile.mock.calls).toEqual([
      [expect.stringMatching(/\.json$/), expect.stringContaining('"alias": "Margaux"')],
    ]),
  );
});

test('completes a deletion that is started again after a failure', async () => {
  const member = await createMember();
  await openSettings(member);
  await pressButton('Delete account');
  await pressButton('Delete my account');
  jest
    .spyOn(member.firebase, 'callFunction')
    .mockRejectedValueOnce({code: 'functions/unavailable'});
  await pressButton('Delete for good');
  await screen.findByText(/safe to start it again/);

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByRole('button', {name: 'Sign in with e-mail'});
  expect(await readDocument(`users/${member.uid}`)).toBeUndefined();
});

test.each([
  ['Data statement', /Contact details disappear from an activity 7 days after it ends/],
  ['Terms', /up to 3 open activities/],
  ['Data credits', /GeoNames/],
])('opens %s', async (name, expectedText) => {
  await openSettings(await createMember());

  await pressButton(name);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
