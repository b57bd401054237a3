import {type LinkingOptions, NavigationContainer} from '@react-navigation/native';
import {hide} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme} from '@/hooks/useColorScheme';
import {NAVIGATION_THEMES} from '@/theme/navigationTheme';
import type {StackParams} from './routeParams';

interface NavigationRootProps {
  linking?: LinkingOptions<StackParams>;
  children: ReactNode;
}

export function NavigationRoot({linking, children}: NavigationRootProps): ReactElement {
  const {t} = useTranslation();
  const colorScheme = useColorScheme();
  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[colorScheme]}
      linking={linking}
      documentTitle={{formatter: () => t('common.appName')}}
      onReady={() => hide()}
    >
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
