import {LIMITS} from '@sillage/domain/limits';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useHeader} from '@/hooks/useHeader';
import {LegalDocument} from '../components/LegalDocument';

const SECTIONS = [
  {name: 'stored', icon: 'database-outline'},
  {name: 'visibility', icon: 'eye-outline'},
  {name: 'location', icon: 'map-marker-outline'},
  {name: 'providers', icon: 'server-outline'},
  {name: 'device', icon: 'cellphone'},
  {name: 'retention', icon: 'timer-sand'},
  {name: 'rights', icon: 'scale-balance'},
] as const;

export function DataStatementScreen(): ReactElement {
  const {t} = useTranslation();
  useHeader({title: t('legal.titles.DataStatement')});

  return (
    <LegalDocument
      heading={t('legal.data.heading')}
      introduction={t('legal.data.introduction')}
      sections={SECTIONS.map(({name, icon}) => ({
        icon,
        title: t(`legal.data.${name}.title`),
        body: t(`legal.data.${name}.body`, LIMITS),
      }))}
    />
  );
}
