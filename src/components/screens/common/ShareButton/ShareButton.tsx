import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {IconButton} from '@/components/blocks/IconButton/IconButton';

/** Floats over a map or a cover, with the platform's own share icon. */
export function ShareButton({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <IconButton
      variant="floating"
      icon={Platform.OS === 'android' ? 'share-variant-outline' : 'export-variant'}
      label={t('common.share')}
      onPress={onPress}
    />
  );
}
