import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {Fragment, type ReactElement} from 'react';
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

interface KeyedScreenProps {
  route: {params?: object};
  children: ReactElement;
}

/** A link to the focused screen only replaces its params; the key resets that screen's state. */
export function renderKeyedScreen({
  route: {params = {}},
  children,
}: KeyedScreenProps): ReactElement {
  const activityId = 'activityId' in params ? params.activityId : null;
  const groupId = 'groupId' in params ? params.groupId : null;
  return <Fragment key={String(activityId ?? groupId)}>{children}</Fragment>;
}
