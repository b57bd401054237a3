import {hide} from 'expo-splash-screen';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ErrorState} from '@/components/blocks/ErrorState/ErrorState';
import {Screen} from '@/components/blocks/Screen/Screen';

export function CrashScreen({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-1" onLayout={() => hide()}>
      <Screen edges={['top', 'bottom']}>
        <ErrorState
          title={t('shell.crash.title')}
          message={t('shell.crash.message')}
          onRetry={onRetry}
        />
      </Screen>
    </View>
  );
}
