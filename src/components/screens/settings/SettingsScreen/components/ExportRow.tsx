import {format} from 'date-fns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Row} from '@/components/blocks/Row/Row';
import {useAction} from '@/hooks/useAction';
import {useColors} from '@/hooks/useColors';
import {useDependencies} from '@/hooks/useDependencies';

export function ExportRow(): ReactElement {
  const {t} = useTranslation();
  const {accountService, clock, shareSheet} = useDependencies();
  const colors = useColors();
  const dataExport = useAction({
    async perform() {
      const data = await accountService.exportData();
      const fileName = `sillage-${format(clock.getNow(), 'yyyy-MM-dd')}.json`;
      await shareSheet.shareJsonFile(fileName, JSON.stringify(data, null, 2));
    },
  });

  return (
    <Row
      icon="tray-arrow-down"
      title={t('settings.export.label')}
      subtitle={t(dataExport.isPending ? 'settings.export.pending' : 'settings.export.description')}
      trailing={dataExport.isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
      hasChevron={false}
      onPress={dataExport.run}
    />
  );
}
