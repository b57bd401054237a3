import {type Locale, localeSchema} from '@sillage/domain/users/locale';
import {useLocales} from 'expo-localization';
import {useAtomValue} from 'jotai';
import {languageAtom} from '@/state/preferenceAtoms';

/** The chosen language; by default the device's first supported one, else English. */
export function useLocale(): Locale {
  const language = useAtomValue(languageAtom);
  const deviceLocales = useLocales().map(
    ({languageCode}) => localeSchema.safeParse(languageCode).data,
  );
  return language === 'system' ? (deviceLocales.find(Boolean) ?? 'en') : language;
}
