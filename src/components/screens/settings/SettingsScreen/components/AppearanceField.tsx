import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '@/components/blocks/Field/Field';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {APPEARANCE_OPTIONS, appearanceAtom} from '@/state/preferenceAtoms';

export function AppearanceField(): ReactElement {
  const {t} = useTranslation();
  const [appearance, setAppearance] = useAtom(appearanceAtom);
  return (
    <Field label={t('settings.appearance.label')}>
      <SegmentedControl
        label={t('settings.appearance.label')}
        options={APPEARANCE_OPTIONS.map((value) => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
    </Field>
  );
}
