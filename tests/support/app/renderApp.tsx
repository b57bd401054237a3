import {DEV_SUPPORT_EMAIL} from '@dev/connectToEmulators';
import {FakeBilling} from '@dev/fakes/FakeBilling';
import {FakeDatePicker} from '@dev/fakes/FakeDatePicker';
import {FakeLocation} from '@dev/fakes/FakeLocation';
import {FakeMapView} from '@dev/fakes/FakeMapView';
import {FakeNetwork} from '@dev/fakes/FakeNetwork';
import {FakePushReceiver} from '@dev/fakes/FakePushReceiver';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {systemClock} from '@sillage/domain/clock';
import {render} from '@testing-library/react-native';
import {App} from '@/App';
import type {TestMember} from './testMembers';

beforeEach(async () => {
  // Real listeners update the app at any time, so no test can wrap their updates in `act`.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  await AsyncStorage.clear();
});

export function createFakeDevice() {
  return {
    billing: new FakeBilling(),
    calendar: {addEvent: jest.fn().mockResolvedValue('opened')},
    clock: systemClock,
    externalApps: {
      openUrl: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    location: new FakeLocation(),
    network: new FakeNetwork(),
    push: new FakePushReceiver(),
    shareSheet: {
      shareText: jest.fn(async () => {}),
      shareJsonFile: jest.fn(async () => {}),
      eraseSharedFiles: jest.fn(async () => {}),
    },
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
  };
}

interface RenderOptions {
  /** Launches the app on this link, such as `activities/{id}/chat`. */
  path?: string;
  device?: ReturnType<typeof createFakeDevice>;
}

/** Launches the whole app against the emulators. To restart it, unmount it and call this again. */
export function renderApp(
  {firebase}: Pick<TestMember, 'firebase'>,
  {path, device = createFakeDevice()}: RenderOptions = {},
) {
  device.push.launchPath = path ?? null;
  render(<App dependencies={{...device, firebase, supportEmail: DEV_SUPPORT_EMAIL}} />);
  return device;
}
