import {withTimeout} from 'es-toolkit';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import {toPermissionStatus} from '../toPermissionStatus';
import type {DeviceLocation} from './DeviceLocation';

const FIX_TIMEOUT_MS = 10_000;
const COARSE_MAX_AGE_MS = 10 * 60_000;

async function getCoarsePosition(): Promise<LocationObject> {
  const recentPosition = await getLastKnownPositionAsync({maxAge: COARSE_MAX_AGE_MS});
  // Discover asks at each return to the foreground, and closing Android's dialog is such a return.
  const options = {accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false};
  return recentPosition ?? getCurrentPositionAsync(options);
}

function getPrecisePosition(): Promise<LocationObject> {
  return getCurrentPositionAsync({accuracy: Accuracy.High});
}

export const nativeLocation: DeviceLocation = {
  getPermission: async () => toPermissionStatus(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await requestForegroundPermissionsAsync()),
  async getPosition(accuracy) {
    const {coords} = await withTimeout(
      accuracy === 'coarse' ? getCoarsePosition : getPrecisePosition,
      FIX_TIMEOUT_MS,
    );
    return {lat: coords.latitude, lon: coords.longitude};
  },
};
