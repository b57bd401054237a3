import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Row} from '@/components/blocks/Row/Row';
import {useDependencies} from '@/hooks/useDependencies';
import {useOpenUrl} from '@/hooks/useOpenUrl';

export function SupportRow(): ReactElement {
  const {t} = useTranslation();
  const {supportEmail} = useDependencies();
  const openUrl = useOpenUrl();

  function handlePress(): void {
    openUrl(`mailto:${supportEmail}`, t('settings.support.failed', {email: supportEmail}));
  }

  return (
    <Row
      icon="lifebuoy"
      title={t('settings.support.label')}
      subtitle={supportEmail}
      trailing={<Icon name="open-in-new" size={18} color="muted" />}
      hasChevron={false}
      onPress={handlePress}
    />
  );
}
