import type {ReportTarget} from '@sillage/domain/safety/report';
import {partition} from 'es-toolkit';
import {type ComponentProps, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {useBlockedUserIds} from '@/hooks/useBlockedUsers';
import {ReportSheet} from '../ReportSheet/ReportSheet';
import {type BlockTarget, useBlockAction} from './useBlockAction';

interface SafetyMenuProps extends ComponentProps<typeof ActionSheet> {
  reportTarget: ReportTarget | null;
  blockTarget?: BlockTarget | null;
}

/** A menu with Report and Block, each if it has a target, placed before the destructive actions. */
export function SafetyMenu({
  actions,
  reportTarget,
  blockTarget,
  ...sheetProps
}: SafetyMenuProps): ReactElement {
  const {t} = useTranslation();
  const blocking = useBlockAction();
  const blockedUserIds = useBlockedUserIds();
  const [openReportTarget, setOpenReportTarget] = useState<ReportTarget | null>(null);
  const [destructiveActions, regularActions] = partition(
    actions,
    ({isDestructive = false}) => isDestructive,
  );

  const safetyActions: SheetAction[] = [];
  if (reportTarget) {
    safetyActions.push({
      icon: 'flag-outline',
      label: t(`safety.report.titles.${reportTarget.type}`),
      onPress: () => setOpenReportTarget(reportTarget),
    });
  }
  if (blockTarget && !blockedUserIds.has(blockTarget.userId)) {
    safetyActions.push({
      icon: 'account-cancel-outline',
      label: t('safety.block.action', {alias: blockTarget.alias}),
      isDestructive: true,
      onPress: () => blocking.run(blockTarget),
    });
  }

  return (
    <>
      <ActionSheet
        {...sheetProps}
        actions={[...regularActions, ...safetyActions, ...destructiveActions]}
      />
      <ReportSheet target={openReportTarget} onClose={() => setOpenReportTarget(null)} />
    </>
  );
}
