import {connectToEmulators, DEV_SUPPORT_EMAIL} from '@dev/connectToEmulators';
import {FakeBilling} from '@dev/fakes/FakeBilling';
import {FakePushReceiver} from '@dev/fakes/FakePushReceiver';
import {systemClock} from '@sillage/domain/clock';
import {registerRootComponent} from 'expo';
import {browserLocalPersistence} from 'firebase/auth';
import {nativeLocation} from '@/adapters/location/nativeLocation';
import {App} from '@/App';
import type {AppDependencies} from '@/types/AppDependencies';
import {
  browserCalendar,
  browserExternalApps,
  browserNetwork,
  browserShareSheet,
} from './browserAdapters';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserMapView} from './map/BrowserMapView';
import './preview.css';

const dependencies: AppDependencies = {
  billing: new FakeBilling(),
  calendar: browserCalendar,
  clock: systemClock,
  externalApps: browserExternalApps,
  firebase: connectToEmulators(browserLocalPersistence),
  location: nativeLocation,
  network: browserNetwork,
  push: new FakePushReceiver(),
  shareSheet: browserShareSheet,
  supportEmail: DEV_SUPPORT_EMAIL,
  DatePicker: BrowserDatePicker,
  MapView: BrowserMapView,
};

// Browser tests and the console reach the stand-ins here, to make the store fail for example.
Object.assign(window, {sillageDependencies: dependencies});

registerRootComponent(() => <App dependencies={dependencies} />);
