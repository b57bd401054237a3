import '../global.css';
import {useFonts} from 'expo-font';
import {preventAutoHideAsync} from 'expo-splash-screen';
import type {ReactElement} from 'react';
import {AppProviders} from '@/components/providers/AppProviders/AppProviders';
import {ErrorBoundary} from '@/components/providers/ErrorBoundary/ErrorBoundary';
import {RootNavigator} from '@/routes/RootNavigator';
import {FONTS} from '@/theme/fonts';
import type {AppDependencies} from '@/types/AppDependencies';

void preventAutoHideAsync();

export function App({dependencies}: {dependencies: AppDependencies}): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  return (
    <AppProviders dependencies={dependencies}>
      <ErrorBoundary>{(areFontsLoaded || fontError) && <RootNavigator />}</ErrorBoundary>
    </AppProviders>
  );
}
