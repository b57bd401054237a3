import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import {initializeApp} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import {createNativeAdapters} from '@/adapters/createNativeAdapters';
import {App} from '@/App';
import {readConfiguration} from '@/readConfiguration';
import {FirebaseClient} from '@/services/FirebaseClient/FirebaseClient';

// Expo inlines only the variables that are spelled out in full.
const {firebaseOptions, supportEmail} = readConfiguration({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
});

const dependencies = {
  ...createNativeAdapters(),
  firebase: new FirebaseClient(
    initializeApp(firebaseOptions),
    getReactNativePersistence(AsyncStorage),
  ),
  supportEmail,
};

registerRootComponent(() => <App dependencies={dependencies} />);
