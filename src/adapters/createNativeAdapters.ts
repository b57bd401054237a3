import {systemClock} from '@sillage/domain/clock';
import {Platform} from 'react-native';
import type {DeviceAdapters} from '@/types/AppDependencies';
import {unboundBilling} from './billing/unboundBilling';
import {nativeCalendar} from './calendar/nativeCalendar';
import {AndroidDatePicker} from './datePicker/AndroidDatePicker';
import {IosDatePicker} from './datePicker/IosDatePicker';
import {nativeExternalApps} from './externalApps/nativeExternalApps';
import {nativeLocation} from './location/nativeLocation';
import {NativeMapView} from './map/NativeMapView';
import {createNativeNetworkMonitor} from './network/createNativeNetworkMonitor';
import {createNativePushReceiver} from './push/createNativePushReceiver';
import {nativeShareSheet} from './share/nativeShareSheet';

export function createNativeAdapters(): DeviceAdapters {
  return {
    billing: unboundBilling,
    calendar: nativeCalendar,
    clock: systemClock,
    externalApps: nativeExternalApps,
    location: nativeLocation,
    network: createNativeNetworkMonitor(),
    push: createNativePushReceiver(),
    shareSheet: nativeShareSheet,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    MapView: NativeMapView,
  };
}
