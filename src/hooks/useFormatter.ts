import {localeSchema} from '@sillage/domain/users/locale';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createDateFormatter, type DateFormatter} from '@/utils/format/createDateFormatter';
import {createLabelFormatter, type LabelFormatter} from '@/utils/format/createLabelFormatter';
import {createNumberFormatter, type NumberFormatter} from '@/utils/format/createNumberFormatter';

export type Formatter = DateFormatter & NumberFormatter & LabelFormatter;

export function useFormatter(): Formatter {
  const {t, i18n} = useTranslation();
  const {language} = i18n;

  return useMemo(() => {
    const locale = localeSchema.parse(language);
    const deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return {
      ...createDateFormatter({t, locale, deviceTimeZone, getNow: () => new Date()}),
      ...createNumberFormatter(t, locale),
      ...createLabelFormatter(t),
    };
  }, [t, language]);
}
