import {hide} from 'expo-splash-screen';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Screen} from '@/components/blocks/Screen/Screen';
import {useColors} from '@/hooks/useColors';
import type {LiveQuery} from '@/hooks/useLiveQuery';
import {QueryPlaceholder} from '../QueryPlaceholder/QueryPlaceholder';

/** Shown while a signed-in member's profile is in neither the cache nor the server's answer. */
export function LaunchScreen({profileQuery}: {profileQuery: LiveQuery<unknown>}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();

  useEffect(() => hide(), []);

  return (
    <Screen edges={['top', 'bottom']}>
      <QueryPlaceholder
        query={profileQuery}
        skeleton={
          <View className="flex-1 items-center justify-center gap-6">
            <Logo />
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          </View>
        }
      />
    </Screen>
  );
}
