import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Row} from '@/components/blocks/Row/Row';
import {useDependencies} from '@/hooks/useDependencies';
import {useToast} from '@/hooks/useToast';

export function SupportRow(): ReactElement {
  const {t} = useTranslation();
  const {externalApps, supportEmail} = useDependencies();
  const toast = useToast();

  function handlePress(): void {
    externalApps
      .openUrl(`mailto:${supportEmail}`)
      .catch(() => toast.showError(t('settings.support.failed', {email: supportEmail})));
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
