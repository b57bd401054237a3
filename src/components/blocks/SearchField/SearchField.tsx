import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon} from '@/components/blocks/Icon/Icon';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Input, type InputProps} from '@/components/blocks/Input/Input';
import {useColors} from '@/hooks/useColors';

interface SearchFieldProps extends InputProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  isBusy?: boolean;
}

export function SearchField({isBusy = false, className, ...props}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <View
      className={twMerge(
        'min-h-[50px] flex-row items-center rounded-full border border-border bg-card pl-4 pr-1',
        className,
      )}
    >
      <Icon name="magnify" />
      <Input
        role="searchbox"
        aria-label={props.placeholder}
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1 px-2.5 py-3"
        {...props}
      />
      {isBusy && <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />}
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
