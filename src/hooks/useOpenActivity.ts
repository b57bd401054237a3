import {useNavigation} from '@react-navigation/native';
import type {Activity} from '@sillage/domain/activities/activity';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {cacheCardActivity} from '@/cache/activityCache';

/** Opens the detail screen with the card's data, so that its first frame has content. */
export function useOpenActivity(): (activity: Activity) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useCallback(
    (activity) => {
      cacheCardActivity(queryClient, activity);
      navigation.navigate('ActivityDetail', {activityId: activity.id});
    },
    [navigation, queryClient],
  );
}
