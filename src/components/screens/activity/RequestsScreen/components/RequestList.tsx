import {FlashList} from '@shopify/flash-list';
import type {Activity} from '@sillage/domain/activities/activity';
import type {Participation} from '@sillage/domain/participations/participation';
import {getAdmissionRefusal} from '@sillage/domain/participations/participationRules';
import {isOrganiser} from '@sillage/domain/participations/viewerActions';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '@/components/blocks/Banner/Banner';
import {ListTransition} from '@/components/blocks/ListTransition/ListTransition';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';
import {CapacityCard} from '@/components/screens/activity/components/CapacityCard';
import {MemberMenu} from '@/components/screens/activity/components/MemberMenu';
import {ParticipantRow} from '@/components/screens/activity/components/ParticipantRow';
import {ParticipationsFooter} from '@/components/screens/activity/components/ParticipationsFooter';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {useNow} from '@/hooks/useNow';
import {useParticipations} from '@/hooks/useParticipations';
import {usePendingRequests} from '@/hooks/usePendingRequests';
import {AcceptAllCard} from './AcceptAllCard';
import {RequestCard} from './RequestCard';
import {RequestsStatus} from './RequestsStatus';

type ListItem =
  | {type: 'request' | 'participant'; participation: Participation}
  | {type: 'separator'; participation?: undefined};

export function RequestList({activity}: {activity: Activity}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const requestsQuery = usePendingRequests(activity.id);
  const participantsQuery = useParticipations(activity.id, 'accepted');
  const [menuMember, setMenuMember] = useState<Participation | null>(null);

  const requests = requestsQuery.data ?? [];
  const participants = participantsQuery.data?.filter((member) => !isOrganiser(member)) ?? [];
  const refusal = getAdmissionRefusal(activity, now);
  const canAccept = refusal === null;
  const canAcceptAll =
    canAccept && activity.groupId !== null && requests.some(({isGroupMember}) => isGroupMember);
  const items: ListItem[] = [
    ...requests.map((participation): ListItem => ({type: 'request', participation})),
    {type: 'separator'},
    ...participants.map((participation): ListItem => ({type: 'participant', participation})),
  ];

  function renderItem({item}: {item: ListItem}): ReactElement {
    switch (item.type) {
      case 'request':
        return (
          <RequestCard
            // A recycled card must not inherit another member's pending action.
            key={item.participation.userId}
            request={item.participation}
            canAccept={canAccept}
            onOpenMenu={setMenuMember}
          />
        );
      case 'separator':
        return (
          <View>
            <RequestsStatus activity={activity} query={requestsQuery} canAccept={canAccept} />
            {participants.length > 0 && (
              <SectionTitle title={t('requests.going')} className="pb-3 pt-2" />
            )}
          </View>
        );
      case 'participant':
        return (
          <ParticipantRow
            participant={item.participation}
            isFirst={item.participation === participants[0]}
            isLast={item.participation === participants.at(-1)}
            onOpenMenu={setMenuMember}
          />
        );
    }
  }

  return (
    <>
      <ListTransition>
        <FlashList
          data={items}
          keyExtractor={({type, participation}) => `${type}:${participation?.userId ?? ''}`}
          getItemType={({type}) => type}
          renderItem={renderItem}
          // Requests load above the separator, which would otherwise keep them out of view.
          maintainVisibleContentPosition={{disabled: true}}
          ListHeaderComponent={
            <View className="gap-3 pb-3 pt-2">
              <OfflineBanner updatedAt={requestsQuery.dataUpdatedAt} />
              <CapacityCard activity={activity} />
              {refusal && (
                <Banner
                  message={
                    refusal === 'activity_full' ? t('requests.full') : t(`errors.${refusal}`)
                  }
                />
              )}
              {canAcceptAll && <AcceptAllCard activityId={activity.id} />}
              {requests.length > 0 && (
                <SectionTitle title={t('requests.waiting')} className="pt-2" />
              )}
            </View>
          }
          ListFooterComponent={
            requestsQuery.data ? <ParticipationsFooter query={participantsQuery} /> : null
          }
          onEndReached={participantsQuery.loadMore}
          contentContainerStyle={{paddingHorizontal: 16}}
        />
      </ListTransition>
      <MemberMenu member={menuMember} isViewerOrganiser onClose={() => setMenuMember(null)} />
    </>
  );
}
