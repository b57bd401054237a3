import {useQuery} from '@tanstack/react-query';
import {attemptAsync} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {Row} from '@/components/blocks/Row/Row';
import {useDependencies} from '@/hooks/useDependencies';

export function PermissionCard(): ReactElement | null {
  const {t} = useTranslation();
  const {externalApps, notificationService, push} = useDependencies();
  const {data: permission, refetch} = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function handlePress(): Promise<void> {
    await (permission === 'denied' ? externalApps.openSettings() : push.requestPermission());
    await refetch();
    // After a failure, the next return to the foreground registers the device.
    await attemptAsync(() => notificationService.registerDevice(null));
  }

  if (!permission) {
    return null;
  }
  const isGranted = permission === 'granted';
  return (
    <Card className="gap-4">
      <Row
        leading={
          <IconTile
            icon={isGranted ? 'bell-check' : 'bell-off'}
            color={isGranted ? 'success' : 'warning'}
          />
        }
        title={t(`settings.notifications.permission.${permission}.title`)}
        subtitle={t(`settings.notifications.permission.${permission}.message`)}
        className="py-0"
      />
      {!isGranted && (
        <Button
          size="medium"
          label={t(`settings.notifications.permission.${permission}.action`)}
          onPress={() => void handlePress()}
        />
      )}
    </Card>
  );
}
