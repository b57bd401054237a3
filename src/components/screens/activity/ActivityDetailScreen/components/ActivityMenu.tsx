import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {useActivitySharing} from '@/components/screens/activity/hooks/useActivitySharing';
import {ShareButton} from '@/components/screens/common/ShareButton/ShareButton';
import {SafetyMenu} from '@/components/screens/safety/SafetyMenu/SafetyMenu';
import {useOpenActivityForm} from '@/hooks/useOpenActivityForm';
import type {ActivityView} from '../ActivityView';
import {useExitAction} from '../hooks/useExitAction';

export function ActivityMenu({view}: {view: ActivityView}): ReactElement {
  const {activity, details, actions} = view;
  const {t} = useTranslation();
  const {shareLink, sharePlan} = useActivitySharing(activity);
  const openActivityForm = useOpenActivityForm();
  const departure = useExitAction('leave', activity.id);
  const [isOpen, setIsOpen] = useState(false);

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
      onPress: () => openActivityForm({templateActivityId: activity.id}),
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
      <ShareButton onPress={shareLink} />
      <IconButton
        variant="floating"
        icon="dots-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <SafetyMenu
        isOpen={isOpen}
        title={activity.title}
        actions={menuActions}
        reportTarget={actions.canReport ? {type: 'activity', activityId: activity.id} : null}
        blockTarget={actions.canReport && userId && alias ? {userId, alias} : null}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
