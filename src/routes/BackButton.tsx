import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/blocks/IconButton/IconButton';

interface BackButtonProps {
  isClose?: boolean;
  /** For a screen without a header, over its map or cover. */
  isFloating?: boolean;
}

export function BackButton({isClose = false, isFloating = false}: BackButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isClose ? 'close' : 'chevron-left'}
      label={t(isClose ? 'common.close' : 'common.back')}
      variant={isFloating ? 'floating' : 'plain'}
      onPress={() => navigation.goBack()}
    />
  );
}
