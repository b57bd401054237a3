import type {Participation} from '@sillage/domain/participations/participation';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {SafetyMenu} from '@/components/screens/safety/SafetyMenu/SafetyMenu';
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
  const removal = useActivityAction<Participation>({
    perform: ({activityId, userId}) => participationService.removeParticipant(activityId, userId),
    getConfirmation: ({alias}) => ({
      title: t('requests.remove.title', {alias}),
      message: t('requests.remove.message'),
      confirmLabel: t('requests.remove.confirm'),
      isDestructive: true,
    }),
    successMessage: t('requests.remove.done'),
  });

  function listActions(participation: Participation): SheetAction[] {
    const canRemove = isViewerOrganiser && isAccepted(participation);
    return compact<SheetAction | false>([
      ...listContactActions(participation),
      canRemove && {
        icon: 'account-remove-outline',
        label: t('requests.remove.action'),
        isDestructive: true,
        onPress: () => removal.run(participation),
      },
    ]);
  }

  return (
    <SafetyMenu
      isOpen={member !== null}
      title={member?.alias ?? ''}
      actions={member ? listActions(member) : []}
      reportTarget={member && {type: 'member', userId: member.userId}}
      blockTarget={member}
      onClose={onClose}
    />
  );
}
