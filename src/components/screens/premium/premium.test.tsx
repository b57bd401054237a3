import {screen} from '@testing-library/react-native';
import {pressButton} from '@tests/support/app/pressButton';
import {createFakeDevice, renderApp} from '@tests/support/app/renderApp';
import {createMember, type TestMember} from '@tests/support/app/testMembers';

async function openPremium(member: TestMember, device = createFakeDevice()) {
  renderApp(member, {path: 'profile', device});
  await pressButton(/^Sillage Premium/);
}

test('shows the membership after a purchase', async () => {
  await openPremium(await createMember());

  await pressButton('Subscribe');

  expect(await screen.findByText('You’re Premium')).toBeOnTheScreen();
});

test.each([
  ['cancelled', /You haven’t been charged/],
  ['pending', /waiting for approval/],
] as const)('explains a %s purchase', async (status, expectedText) => {
  const device = createFakeDevice();
  device.billing.nextPurchaseStatus = status;
  await openPremium(await createMember(), device);

  await pressButton('Subscribe');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows an error on Subscribe when the store is unreachable', async () => {
  const device = createFakeDevice();
  await openPremium(await createMember(), device);
  await screen.findByText(/3,99/);
  device.billing.isReachable = false;

  await pressButton('Subscribe');

  expect(await screen.findByText(/The store can’t be reached/)).toBeOnTheScreen();
});

test('restores a purchase whose verification failed', async () => {
  const member = await createMember();
  await openPremium(member);
  await screen.findByText(/3,99/);
  jest
    .spyOn(member.firebase, 'callFunction')
    .mockRejectedValueOnce({code: 'functions/unavailable'});
  await pressButton('Subscribe');
  await screen.findByText(/we couldn’t confirm it yet/);

  await pressButton('Restore');

  expect(await screen.findByText('You’re Premium')).toBeOnTheScreen();
});

test('sends a receipt that the server lacks at launch', async () => {
  const device = createFakeDevice();
  await device.billing.purchase();

  renderApp(await createMember(), {path: 'profile', device});

  expect(await screen.findByText(/^Active until/)).toBeOnTheScreen();
});
