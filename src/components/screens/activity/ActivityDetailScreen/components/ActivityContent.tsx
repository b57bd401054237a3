import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedScrollHandler, useSharedValue} from 'react-native-reanimated';
import {BottomBar} from '@/components/blocks/BottomBar/BottomBar';
import {Chip} from '@/components/blocks/Chip/Chip';
import {LinkedText} from '@/components/blocks/LinkedText/LinkedText';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {useFormatter} from '@/hooks/useFormatter';
import {getInterestIcon} from '@/theme/interestIcons';
import type {ActivityView} from '../ActivityView';
import {AcceptanceCelebration} from './AcceptanceCelebration';
import {ActivityFacts} from './ActivityFacts';
import {ActivityHeading} from './ActivityHeading';
import {ActivityMenu} from './ActivityMenu';
import {ActivityNotices} from './ActivityNotices';
import {EffortCard} from './EffortCard';
import {FloatingHeader} from './FloatingHeader';
import {MAP_OVERLAP, MeetingMap} from './MeetingMap';
import {MemberActionBar} from './MemberActionBar';
import {OrganiserActions} from './OrganiserActions';
import {RaceCard} from './RaceCard';
import {SharePlanCard} from './SharePlanCard';
import {TrainingCard} from './TrainingCard';
import {VisitorActionBar} from './VisitorActionBar';

interface ActivityContentProps {
  view: ActivityView;
  /** The member's own participation has not arrived, so their actions are not known yet. */
  isViewerLoading: boolean;
  updatedAt: number;
}

export function ActivityContent({
  view,
  isViewerLoading,
  updatedAt,
}: ActivityContentProps): ReactElement {
  const {activity, participation, actions} = view;
  const formatter = useFormatter();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  function renderActionBar(): ReactElement {
    if (isViewerLoading) {
      return (
        <BottomBar>
          <Skeleton className="h-[52px] rounded-[16px]" />
        </BottomBar>
      );
    }
    return actions.canChat ? <MemberActionBar view={view} /> : <VisitorActionBar view={view} />;
  }

  return (
    <>
      <FloatingHeader scrollOffset={scrollOffset}>
        <ActivityMenu view={view} />
      </FloatingHeader>
      <Animated.ScrollView tabIndex={0} onScroll={handleScroll} scrollEventThrottle={16}>
        <MeetingMap view={view} />
        <View
          className="gap-3 rounded-t-[22px] bg-canvas px-4 pb-6 pt-4"
          style={{marginTop: -MAP_OVERLAP}}
        >
          <OfflineBanner updatedAt={updatedAt} />
          <ActivityHeading view={view} />
          {!isViewerLoading && <ActivityNotices view={view} />}
          {actions.canEdit && <OrganiserActions view={view} />}
          {activity.type === 'race' && <RaceCard view={view} />}
          <EffortCard effort={activity} />
          <ActivityFacts view={view} />
          {activity.trainingPlan && <TrainingCard plan={activity.trainingPlan} />}
          {activity.interests.length > 0 && (
            <View className="-my-1 flex-row flex-wrap gap-x-2">
              {activity.interests.map((interest) => (
                <Chip
                  key={interest}
                  icon={getInterestIcon(interest)}
                  label={formatter.formatInterest(interest)}
                />
              ))}
            </View>
          )}
          {activity.notes !== null && (
            <LinkedText color="muted" selectable>
              {activity.notes}
            </LinkedText>
          )}
          {actions.canPrepare && <SharePlanCard activity={activity} />}
        </View>
      </Animated.ScrollView>
      {renderActionBar()}
      <AcceptanceCelebration status={participation?.status} />
    </>
  );
}
