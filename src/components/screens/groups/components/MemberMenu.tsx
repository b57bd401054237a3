import type {GroupMember} from '@sillage/domain/groups/group';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {SafetyMenu} from '@/components/screens/safety/SafetyMenu/SafetyMenu';

interface MemberMenuProps {
  member: GroupMember;
  actions?: SheetAction[];
  isBusy?: boolean;
}

export function MemberMenu({member, actions = [], isBusy}: MemberMenuProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color="muted"
        label={t('groups.members.options', {alias: member.alias})}
        isBusy={isBusy}
        onPress={() => setIsOpen(true)}
        className="-mr-2"
      />
      <SafetyMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={member.alias}
        actions={actions}
        reportTarget={{type: 'member', userId: member.userId}}
        blockTarget={member}
      />
    </>
  );
}
