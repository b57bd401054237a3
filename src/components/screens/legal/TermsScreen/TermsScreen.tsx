import {LIMITS} from '@sillage/domain/limits';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useHeader} from '@/hooks/useHeader';
import {LegalDocument} from '../components/LegalDocument';

const SECTIONS = [
  {name: 'service', icon: 'compass-outline'},
  {name: 'safety', icon: 'shield-check-outline'},
  {name: 'conduct', icon: 'handshake-outline'},
  {name: 'moderation', icon: 'flag-outline'},
  {name: 'premium', icon: 'star-four-points-outline'},
  {name: 'leaving', icon: 'logout'},
] as const;

export function TermsScreen(): ReactElement {
  const {t} = useTranslation();
  useHeader({title: t('legal.titles.Terms')});

  return (
    <LegalDocument
      heading={t('legal.terms.heading')}
      introduction={t('legal.terms.introduction')}
      sections={SECTIONS.map(({name, icon}) => ({
        icon,
        title: t(`legal.terms.${name}.title`),
        body: t(`legal.terms.${name}.body`, LIMITS),
      }))}
    />
  );
}
