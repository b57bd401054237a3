import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {BackButton} from './BackButton';
import type {StackParams} from './routeParams';

export const Stack = createNativeStackNavigator<StackParams>();

/** Each screen sets its title with `useHeader`. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerShadowVisible: false,
  headerBackVisible: false,
  headerLeft: () => <BackButton />,
};

export const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  headerLeft: () => <BackButton isClose />,
};

export const HEADERLESS_OPTIONS: NativeStackNavigationOptions = {headerShown: false};
