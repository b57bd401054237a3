import type {Activity} from '@sillage/domain/activities/activity';
import {useState} from 'react';

/** Outlives the activity's data, which is erased when the member loses access to it. */
export function useKnownGroupId(activity: Activity | null | undefined): string | null {
  const [groupId, setGroupId] = useState<string | null>(null);
  if (activity && activity.groupId !== groupId) {
    setGroupId(activity.groupId);
  }
  return groupId;
}
