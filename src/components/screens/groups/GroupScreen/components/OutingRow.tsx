import type {Activity} from '@sillage/domain/activities/activity';
import {memo, type ReactElement} from 'react';
import {ActivityCard} from '@/components/blocks/ActivityCard/ActivityCard';
import {useOpenActivity} from '@/hooks/useOpenActivity';

export const OutingRow = memo(function OutingRow({outing}: {outing: Activity}): ReactElement {
  const openActivity = useOpenActivity();
  return (
    <ActivityCard
      isGroupNameHidden
      activity={outing}
      onPress={() => openActivity(outing)}
      className="mx-4 mb-3"
    />
  );
});
