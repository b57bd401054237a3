import {Linking, Platform} from 'react-native';
import type {ExternalApps} from './ExternalApps';

export const nativeExternalApps: ExternalApps = {
  openUrl: (url) => Linking.openURL(url),
  openDirections(destination) {
    const query = encodeURIComponent(destination);
    return Linking.openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`,
    );
  },
  openSettings: () => Linking.openSettings(),
};
