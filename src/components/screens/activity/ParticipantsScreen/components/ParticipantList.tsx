import {FlashList} from '@shopify/flash-list';
import type {Activity} from '@sillage/domain/activities/activity';
import type {Participation} from '@sillage/domain/participations/participation';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '@/components/blocks/Banner/Banner';
import {ListTransition} from '@/components/blocks/ListTransition/ListTransition';
import {CapacityCard} from '@/components/screens/activity/components/CapacityCard';
import {MemberMenu} from '@/components/screens/activity/components/MemberMenu';
import {ParticipantRow} from '@/components/screens/activity/components/ParticipantRow';
import {ParticipationsFooter} from '@/components/screens/activity/components/ParticipationsFooter';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {useParticipations} from '@/hooks/useParticipations';

interface ParticipantListProps {
  activity: Activity;
  isViewerOrganiser: boolean;
}

export function ParticipantList({activity, isViewerOrganiser}: ParticipantListProps): ReactElement {
  const {t} = useTranslation();
  const query = useParticipations(activity.id, 'accepted');
  const [menuMember, setMenuMember] = useState<Participation | null>(null);
  const participants = query.data ?? [];

  return (
    <>
      <ListTransition>
        <FlashList
          data={participants}
          keyExtractor={({userId}) => userId}
          renderItem={({item, index}) => (
            <ParticipantRow
              participant={item}
              isFirst={index === 0}
              isLast={index === participants.length - 1}
              onOpenMenu={setMenuMember}
            />
          )}
          ListHeaderComponent={
            <View className="gap-3 pb-3 pt-2">
              <OfflineBanner updatedAt={query.dataUpdatedAt} />
              <CapacityCard activity={activity} />
              <Banner icon="shield-lock-outline" message={t('requests.participants.privacy')} />
            </View>
          }
          ListFooterComponent={<ParticipationsFooter query={query} />}
          onEndReached={query.loadMore}
          contentContainerStyle={{paddingHorizontal: 16}}
        />
      </ListTransition>
      <MemberMenu
        member={menuMember}
        isViewerOrganiser={isViewerOrganiser}
        onClose={() => setMenuMember(null)}
      />
    </>
  );
}
