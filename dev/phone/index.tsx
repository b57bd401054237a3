import {connectToEmulators, DEV_SUPPORT_EMAIL} from '@dev/connectToEmulators';
import {FakeBilling} from '@dev/fakes/FakeBilling';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import {getReactNativePersistence} from 'firebase/auth';
import {createNativeAdapters} from '@/adapters/createNativeAdapters';
import {App} from '@/App';

const dependencies = {
  ...createNativeAdapters(),
  billing: new FakeBilling(),
  firebase: connectToEmulators(getReactNativePersistence(AsyncStorage)),
  supportEmail: DEV_SUPPORT_EMAIL,
};

registerRootComponent(() => <App dependencies={dependencies} />);
