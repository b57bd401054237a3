import path from 'node:path';
import type {ExpoConfig} from 'expo/config';
import {AndroidConfig, type ConfigPlugin, withAndroidStyles} from 'expo/config-plugins';

const APP_ID = 'fr.sillage.app';
const BRAND_COLOR = '#0F3D2E';
/** One value serves Android's light and dark dialogs. */
const ACCENT_COLOR = '#2F8F63';

const LOCATION_TEXT =
  'Sillage uses your location to find activities near you and to set a meeting point.';
const CALENDAR_TEXT = 'Sillage adds the activities that you choose to your calendar.';
const FRENCH_CALENDAR_TEXT = 'Sillage ajoute à ton calendrier les activités que tu choisis.';
/**
 * Never shown. expo-location links CoreMotion, and App Store Connect rejects a binary that does so
 * without this description (ITMS-90683).
 */
const MOTION_TEXT = 'Sillage does not use your motion and fitness data.';

/** Declared by the launcher badge library of expo-notifications. The app sets no badge. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Absolute, because the development build's project reuses this configuration. */
function getImagePath(name: string): string {
  return path.join(__dirname, 'assets/images', `${name}.png`);
}

/** Android's date and time dialogs use `colorAccent`, which is teal by default. */
const withAccentColor: ConfigPlugin = (baseConfig) =>
  withAndroidStyles(baseConfig, (stylesConfig) => ({
    ...stylesConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: ACCENT_COLOR,
    }),
  }));

const config: ExpoConfig = {
  name: 'Sillage',
  slug: 'sillage',
  scheme: 'sillage',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: getImagePath('icon'),
  locales: {
    en: {
      ios: {
        NSLocationWhenInUseUsageDescription: LOCATION_TEXT,
        NSCalendarsUsageDescription: CALENDAR_TEXT,
        NSCalendarsFullAccessUsageDescription: CALENDAR_TEXT,
        NSMotionUsageDescription: MOTION_TEXT,
      },
    },
    fr: {
      ios: {
        NSLocationWhenInUseUsageDescription:
          'Sillage utilise ta position pour trouver des activités près de toi et fixer un point de rendez-vous.',
        NSCalendarsUsageDescription: FRENCH_CALENDAR_TEXT,
        NSCalendarsFullAccessUsageDescription: FRENCH_CALENDAR_TEXT,
        NSMotionUsageDescription:
          'Sillage n’utilise pas tes données de mouvement et de forme physique.',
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
      'android.permission.RECEIVE_BOOT_COMPLETED',
      ...BADGE_PERMISSIONS,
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
        motionUsagePermission: MOTION_TEXT,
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

export default withAccentColor(config);
