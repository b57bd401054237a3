import type {Participation} from '@sillage/domain/participations/participation';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import type {ReportTarget} from '@sillage/domain/safety/report';
import {compact} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {ReportSheet} from '@/components/screens/safety/ReportSheet/ReportSheet';
import {useBlockedUserIds} from '@/hooks/useBlockedUsers';
import {useBlockUser} from '@/hooks/useBlockUser';
import {useDependencies} from '@/hooks/useDependencies';
import {useActivityAction} from '../hooks/useActivityAction';
import {useContactActions} from '../hooks/useContactActions';

interface MemberMenuProps {
  /** Null closes the menu. */
  member: Participation | null;
  isViewerOrganiser: boolean;
  onClose: () => void;
}

export function MemberMenu({member, isViewerOrganiser, onClose}: MemberMenuProps): ReactElement {
  const {t} = useTranslation();
  const {participationService} = useDependencies();
  const listContactActions = useContactActions();
  const blockedUserIds = useBlockedUserIds();
  const blockUser = useBlockUser();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const removal = useActivityAction<Participation>({
    perform: ({activityId, userId}) => participationService.removeParticipant(activityId, userId),
    getConfirmation: ({alias}) => ({
      title: t('requests.remove.title', {alias}),
      message: t('requests.remove.message'),
      confirmLabel: t('requests.remove.confirm'),
    }),
    successMessage: t('requests.remove.done'),
  });

  function listActions(participation: Participation): SheetAction[] {
    const {userId, alias} = participation;
    const canRemove = isViewerOrganiser && isAccepted(participation);
    return compact<SheetAction | false>([
      ...listContactActions(participation),
      {
        icon: 'flag-outline',
        label: t('requests.member.report', {alias}),
        onPress: () => setReportTarget({type: 'member', userId}),
      },
      !blockedUserIds.has(userId) && {
        icon: 'account-cancel-outline',
        label: t('requests.member.block', {alias}),
        isDestructive: true,
        onPress: () => void blockUser({userId, alias}),
      },
      canRemove && {
        icon: 'account-remove-outline',
        label: t('requests.remove.action'),
        isDestructive: true,
        onPress: () => removal.run(participation),
      },
    ]);
  }

  return (
    <>
      <ActionSheet
        isOpen={member !== null}
        title={member?.alias ?? ''}
        actions={member ? listActions(member) : []}
        onClose={onClose}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
