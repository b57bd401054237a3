import {GROUP_KINDS} from '@sillage/domain/groups/group';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipRow} from '@/components/blocks/ChipRow/ChipRow';
import {Field} from '@/components/blocks/Field/Field';
import {GROUP_KIND_ICONS} from '../../groupKindIcons';
import type {GroupFieldProps} from '../groupFormValues';

export function KindField({control}: GroupFieldProps): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'kind'});

  return (
    <Field label={t('groups.form.kind')}>
      <View role="radiogroup" aria-label={t('groups.form.kind')}>
        <ChipRow isWrapping>
          {GROUP_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              icon={GROUP_KIND_ICONS[kind]}
              label={t(`groups.kinds.${kind}`)}
              isSelected={kind === field.value}
              onPress={() => field.onChange(kind)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
