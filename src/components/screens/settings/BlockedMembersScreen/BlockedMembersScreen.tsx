import {FlashList} from '@shopify/flash-list';
import type {BlockedUser} from '@sillage/domain/safety/blockedUser';
import {orderBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {Screen} from '@/components/blocks/Screen/Screen';
import {Text} from '@/components/blocks/Text/Text';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useBlockedUsers} from '@/hooks/useBlockedUsers';
import {useHeader} from '@/hooks/useHeader';
import {BlockedMemberCard} from './components/BlockedMemberCard';

function renderItem({item}: {item: BlockedUser}): ReactElement {
  // A recycled card would report its pending unblock under another member's alias.
  return <BlockedMemberCard key={item.blockedUserId} blockedUser={item} />;
}

export function BlockedMembersScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useBlockedUsers();
  useHeader({title: t('settings.blocked.title')});

  function renderContent(): ReactElement {
    if (!query.data) {
      return <QueryPlaceholder query={query} skeleton={<RowSkeleton className="px-4 pt-2" />} />;
    }
    if (query.data.length === 0) {
      return (
        <EmptyState
          title={t('settings.blocked.emptyTitle')}
          message={t('settings.blocked.emptyMessage')}
        />
      );
    }
    return (
      <FlashList
        data={orderBy(query.data, ['createdAt'], ['desc'])}
        keyExtractor={({blockedUserId}) => blockedUserId}
        renderItem={renderItem}
        contentContainerStyle={{paddingHorizontal: 16}}
        ListHeaderComponent={
          <View className="gap-3 pb-4 pt-2">
            <OfflineBanner updatedAt={query.dataUpdatedAt} />
            <Text color="muted">{t('settings.blocked.introduction')}</Text>
          </View>
        }
      />
    );
  }

  return <Screen edges={['bottom']}>{renderContent()}</Screen>;
}
