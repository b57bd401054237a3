import type {Clock} from '@sillage/domain/clock';
import type {Billing} from '@/adapters/billing/Billing';
import type {Calendar} from '@/adapters/calendar/Calendar';
import type {DatePickerComponent} from '@/adapters/datePicker/DatePicker';
import type {ExternalApps} from '@/adapters/externalApps/ExternalApps';
import type {DeviceLocation} from '@/adapters/location/DeviceLocation';
import type {MapViewComponent} from '@/adapters/map/MapView';
import type {NetworkMonitor} from '@/adapters/network/NetworkMonitor';
import type {PushReceiver} from '@/adapters/push/PushReceiver';
import type {ShareSheet} from '@/adapters/share/ShareSheet';
import type {FirebaseClient} from '@/services/FirebaseClient/FirebaseClient';

export interface DeviceAdapters {
  billing: Billing;
  calendar: Calendar;
  clock: Clock;
  externalApps: ExternalApps;
  location: DeviceLocation;
  network: NetworkMonitor;
  push: PushReceiver;
  shareSheet: ShareSheet;
  DatePicker: DatePickerComponent;
  MapView: MapViewComponent;
}

/** What an entry point hands to `App`. */
export interface AppDependencies extends DeviceAdapters {
  firebase: FirebaseClient;
  supportEmail: string;
}
