import {hashKey} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Screen} from '@/components/blocks/Screen/Screen';
import {TabHeader} from '@/components/blocks/TabHeader/TabHeader';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {InboxButton} from '@/components/screens/notifications/InboxButton/InboxButton';
import {formatNearTitle} from '@/utils/format/formatNearTitle';
import {useActivityList} from '../../hooks/useActivityList';
import type {ResultsProps} from '../discoverProps';
import {QuickChips} from '../QuickChips';
import {ResultList} from './ResultList';

const styles = StyleSheet.create({overlay: {pointerEvents: 'box-none'}});

export function DiscoverList({
  onShowMap,
  ...props
}: ResultsProps & {onShowMap: () => void}): ReactElement {
  const {t} = useTranslation();
  const {discover, onOpenSheet} = props;
  const {area, centre, search, now} = discover;
  const list = useActivityList(search, now);

  function formatTitle(): string {
    if (area.kind !== 'circle') {
      return area.kind === 'region' ? area.region.name : t('discover.allFrance');
    }
    if (centre?.label) {
      return formatNearTitle(t, centre.label);
    }
    return t(centre?.source === 'device' ? 'discover.title.nearYou' : 'discover.title.mapArea');
  }

  return (
    <Screen edges={['top']}>
      <TabHeader
        overline={t('shell.tabs.Discover')}
        title={formatTitle()}
        onTitlePress={() => onOpenSheet('origin')}
        trailing={<InboxButton />}
      />
      <QuickChips discover={discover} onOpenSheet={onOpenSheet} hasFiltersChip />
      <OfflineBanner updatedAt={list.query.dataUpdatedAt} className="mx-4 mt-2" />
      {/* Another search starts from the top. */}
      <ResultList key={hashKey([search])} list={list} {...props} />
      <View className="absolute inset-x-0 bottom-4 items-center" style={styles.overlay}>
        <Button
          variant="floating"
          size="medium"
          icon="map-outline"
          label={t('discover.showMap')}
          onPress={onShowMap}
        />
      </View>
    </Screen>
  );
}
