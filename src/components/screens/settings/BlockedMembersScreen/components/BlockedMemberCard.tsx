import type {BlockedUser} from '@sillage/domain/safety/blockedUser';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {Row} from '@/components/blocks/Row/Row';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useFormatter} from '@/hooks/useFormatter';
import {useUserId} from '@/hooks/useUserId';

export function BlockedMemberCard({blockedUser}: {blockedUser: BlockedUser}): ReactElement {
  const {alias, blockedUserId, createdAt} = blockedUser;
  const {t} = useTranslation();
  const {safetyService} = useDependencies();
  const {formatDatePattern} = useFormatter();
  const userId = useUserId();
  const unblocking = useAction({
    getConfirmation: () => ({
      title: t('settings.blocked.confirmTitle', {alias}),
      message: t('settings.blocked.confirmMessage'),
      confirmLabel: t('settings.blocked.unblock'),
    }),
    perform: () => safetyService.unblockUser(userId, blockedUserId),
    successMessage: t('settings.blocked.done', {alias}),
  });

  return (
    <Card className="mb-3 py-0.5">
      <Row
        title={alias}
        subtitle={t('settings.blocked.since', {date: formatDatePattern(createdAt, 'PP')})}
        trailing={
          <Button
            variant="secondary"
            size="small"
            label={t('settings.blocked.unblock')}
            aria-label={t('settings.blocked.unblockMember', {alias})}
            isBusy={unblocking.isPending}
            onPress={unblocking.run}
          />
        }
      />
    </Card>
  );
}
