import type {GroupMember} from '@sillage/domain/groups/group';
import type {ReportTarget} from '@sillage/domain/safety/report';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {ReportSheet} from '@/components/screens/safety/ReportSheet/ReportSheet';
import {useBlockUser} from '@/hooks/useBlockUser';

interface MemberMenuProps {
  member: GroupMember;
  /** Listed before Report and Block. */
  actions?: SheetAction[];
  isBusy?: boolean;
}

export function MemberMenu({member, actions = [], isBusy}: MemberMenuProps): ReactElement {
  const {t} = useTranslation();
  const blockUser = useBlockUser();
  const [isOpen, setIsOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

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
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={member.alias}
        actions={[
          ...actions,
          {
            label: t('safety.report.titles.member'),
            icon: 'flag-outline',
            onPress: () => setReportTarget({type: 'member', userId: member.userId}),
          },
          {
            label: t('safety.block.confirm'),
            icon: 'cancel',
            isDestructive: true,
            onPress: () => void blockUser(member),
          },
        ]}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
