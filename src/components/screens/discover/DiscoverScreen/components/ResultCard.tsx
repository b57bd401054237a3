import type {Activity} from '@sillage/domain/activities/activity';
import {getAreaCentre} from '@sillage/domain/discover/activitySearch';
import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {ActivityCard} from '@/components/blocks/ActivityCard/ActivityCard';
import {useOpenActivity} from '@/hooks/useOpenActivity';

interface ResultCardProps {
  activity: Activity;
  referencePoint: Point | null;
  isFloating?: boolean;
}

function OpenableCard({activity, referencePoint, isFloating}: ResultCardProps): ReactElement {
  const openActivity = useOpenActivity();
  return (
    <ActivityCard
      activity={activity}
      distanceAwayKm={referencePoint && getDistanceKm(referencePoint, getAreaCentre(activity))}
      isFloating={isFloating}
      onPress={() => openActivity(activity)}
    />
  );
}

/** Compared by value, so that a new page renders no existing card again. */
export const ResultCard = memo(OpenableCard, isEqual);
