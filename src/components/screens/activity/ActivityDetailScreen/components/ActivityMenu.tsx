import type {ReportTarget} from '@sillage/domain/safety/report';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {ActionSheet, type SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {useActivitySharing} from '@/components/screens/activity/hooks/useActivitySharing';
import {ReportSheet} from '@/components/screens/safety/ReportSheet/ReportSheet';
import {useBlockedUserIds} from '@/hooks/useBlockedUsers';
import {useBlockUser} from '@/hooks/useBlockUser';
import type {ActivityView} from '../ActivityView';
import {useExitAction} from '../hooks/useExitAction';
import {useOpenForm} from '../hooks/useOpenForm';

export function ActivityMenu({view}: {view: ActivityView}): ReactElement {
  const {activity, details, actions} = view;
  const {t} = useTranslation();
  const {shareLink, sharePlan} = useActivitySharing(activity);
  const openForm = useOpenForm();
  const blockUser = useBlockUser();
  const blockedUserIds = useBlockedUserIds();
  const departure = useExitAction('leave', activity.id);
  const [isOpen, setIsOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  const userId = details?.organiserId;
  const alias = details?.organiserAlias;
  const menuActions: SheetAction[] = [];
  if (actions.canPrepare) {
    menuActions.push({
      icon: 'shield-check-outline',
      label: t('activity.share.planAction'),
      onPress: sharePlan,
    });
  }
  if (actions.canProposeAgain) {
    menuActions.push({
      icon: 'repeat',
      label: t('activity.actions.proposeAgain'),
      onPress: () => openForm({templateActivityId: activity.id}),
    });
  }
  if (actions.canReport) {
    menuActions.push({
      icon: 'flag-outline',
      label: t('activity.actions.report'),
      onPress: () => setReportTarget({type: 'activity', activityId: activity.id}),
    });
  }
  if (actions.canReport && userId && alias && !blockedUserIds.has(userId)) {
    menuActions.push({
      icon: 'account-cancel-outline',
      label: t('requests.member.block', {alias}),
      isDestructive: true,
      onPress: () => void blockUser({userId, alias}),
    });
  }
  // Until the activity ends, Leave is in the action bar.
  if (actions.canLeave && !actions.canPrepare) {
    menuActions.push({
      icon: 'exit-to-app',
      label: t('activity.actions.leave'),
      isDestructive: true,
      onPress: departure.run,
    });
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon={Platform.OS === 'android' ? 'share-variant-outline' : 'export-variant'}
        label={t('common.share')}
        onPress={shareLink}
      />
      <IconButton
        variant="floating"
        icon="dots-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={activity.title}
        actions={menuActions}
        onClose={() => setIsOpen(false)}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
