import {useAtomValue} from 'jotai';
import {type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useLocale} from '@/hooks/useLocale';
import {createI18n} from '@/i18n/createI18n';
import {appearanceAtom} from '@/state/preferenceAtoms';
import {applyAppearance} from '@/theme/applyAppearance';

/** Applies the language and appearance settings. */
export function PreferencesProvider({children}: {children: ReactNode}): ReactElement {
  const locale = useLocale();
  const appearance = useAtomValue(appearanceAtom);
  const [i18n] = useState(() => createI18n(locale));

  useEffect(() => {
    void i18n.changeLanguage(locale);
  }, [i18n, locale]);

  useLayoutEffect(() => applyAppearance(appearance), [appearance]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
