import {localeSchema} from '@sillage/domain/users/locale';
import {useEffect, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {createDateFormatter} from '@/utils/format/createDateFormatter';
import {createLabelFormatter} from '@/utils/format/createLabelFormatter';
import {createNumberFormatter} from '@/utils/format/createNumberFormatter';
import {FormatterContext} from './FormatterContext';

function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Shares one formatter: on Hermes, each Intl constructor calls into the platform's ICU. */
export function FormatterProvider({children}: {children: ReactNode}): ReactElement {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  const [deviceTimeZone, setDeviceTimeZone] = useState(getDeviceTimeZone);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setDeviceTimeZone(getDeviceTimeZone()),
    );
    return () => subscription.remove();
  }, []);

  const formatter = useMemo(() => {
    const locale = localeSchema.parse(language);
    return {
      ...createDateFormatter({t, locale, deviceTimeZone, getNow: () => new Date()}),
      ...createNumberFormatter(t, locale),
      ...createLabelFormatter(t),
    };
  }, [t, language, deviceTimeZone]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
