import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '@/components/blocks/Field/Field';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {LANGUAGE_OPTIONS, languageAtom} from '@/state/preferenceAtoms';

export function LanguageField(): ReactElement {
  const {t} = useTranslation();
  const [language, setLanguage] = useAtom(languageAtom);
  return (
    <Field label={t('settings.language.label')}>
      <SegmentedControl
        label={t('settings.language.label')}
        options={LANGUAGE_OPTIONS.map((value) => ({value, label: t(`settings.language.${value}`)}))}
        value={language}
        onChange={setLanguage}
      />
    </Field>
  );
}
