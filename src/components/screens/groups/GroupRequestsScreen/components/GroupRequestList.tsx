import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {Group} from '@sillage/domain/groups/group';
import {isGroupFull} from '@sillage/domain/groups/membershipRules';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {ListTransition} from '@/components/blocks/ListTransition/ListTransition';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {Screen} from '@/components/blocks/Screen/Screen';
import {Text} from '@/components/blocks/Text/Text';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useGroupRequests} from '../../hooks/useGroupRequests';
import {GroupRequestCard} from './GroupRequestCard';

export function GroupRequestList({group}: {group: Group}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requests = useGroupRequests(group.id, true);
  const isFull = isGroupFull(group);

  function renderContent(): ReactElement {
    if (!requests.data) {
      return <QueryPlaceholder query={requests} skeleton={<RowSkeleton className="px-4 pt-2" />} />;
    }
    if (requests.count === 0) {
      return (
        <EmptyState
          title={t('groups.requests.empty.title')}
          message={t('groups.requests.empty.message')}
          secondaryAction={{
            label: t('groups.requests.empty.action'),
            onPress: () => navigation.navigate('Group', {groupId: group.id}, {pop: true}),
          }}
        />
      );
    }
    return (
      <ListTransition>
        <FlashList
          data={requests.data}
          keyExtractor={({userId}) => userId}
          // The key stops a recycled card from inheriting another request's busy state.
          renderItem={({item}) => (
            <GroupRequestCard key={item.userId} request={item} isGroupFull={isFull} />
          )}
          maintainVisibleContentPosition={{disabled: true}}
          ListHeaderComponent={
            <Banner
              tone={isFull ? 'warning' : 'neutral'}
              message={t(isFull ? 'errors.group_full' : 'groups.requests.hint')}
              className="mx-4 mb-3 mt-2"
            />
          }
          ListFooterComponent={
            requests.hasMore ? (
              <Text variant="caption" color="muted" className="px-8 pb-4 text-center">
                {t('groups.requests.more')}
              </Text>
            ) : null
          }
        />
      </ListTransition>
    );
  }

  return (
    <Screen edges={['bottom']}>
      <OfflineBanner updatedAt={requests.dataUpdatedAt} className="mx-4 mt-2" />
      {renderContent()}
    </Screen>
  );
}
