import path from 'node:path';
import type {ExpoConfig} from 'expo/config';

const APP_ID = 'fr.sillage.app';
const BRAND_COLOR = '#0F3D2E';

const LOCATION_TEXT =
  'Sillage uses your location to find activities near you and to set a meeting point.';
const CALENDAR_TEXT = 'Sillage adds the activities that you choose to your calendar.';

/** Absolute, because the development build's project reuses this configuration. */
function getImagePath(name: string): string {
  return path.join(__dirname, 'assets/images', `${name}.png`);
}

const config: ExpoConfig = {
  name: 'Sillage',
  slug: 'sillage',
  scheme: 'sillage',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getImagePath('icon'),
  locales: {
    en: {
      ios: {
        NSLocationWhenInUseUsageDescription: LOCATION_TEXT,
        NSCalendarsUsageDescription: CALENDAR_TEXT,
      },
    },
    fr: {
      ios: {
        NSLocationWhenInUseUsageDescription:
          'Sillage utilise ta position pour trouver des activités près de toi et fixer un point de rendez-vous.',
        NSCalendarsUsageDescription:
          'Sillage ajoute à ton calendrier les activités que tu choisis.',
      },
    },
  },
  ios: {bundleIdentifier: APP_ID, config: {usesNonExemptEncryption: false}},
  android: {
    package: APP_ID,
    // The offline cache holds other members' contacts and meeting points.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: getImagePath('adaptive-icon'),
      monochromeImage: getImagePath('monochrome-icon'),
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    ['expo-calendar', {calendarPermission: CALENDAR_TEXT, remindersPermission: false}],
    ['expo-localization', {supportedLocales: ['fr', 'en']}],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_TEXT,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {icon: getImagePath('notification-icon'), color: BRAND_COLOR, defaultChannel: 'default'},
    ],
    [
      'expo-splash-screen',
      {image: getImagePath('splash-icon'), imageWidth: 180, backgroundColor: BRAND_COLOR},
    ],
  ],
};

export default config;
