import type {ActivityDetails} from '@sillage/domain/activities/activity';
import {getDestination} from '@sillage/domain/activities/meetingPoint';
import {useTranslation} from 'react-i18next';
import {useDependencies} from './useDependencies';
import {useToast} from './useToast';

/** Opens the phone's maps app on the meeting point. */
export function useDirections(): (details: ActivityDetails) => void {
  const {t} = useTranslation();
  const {externalApps} = useDependencies();
  const toast = useToast();

  return (details) => {
    externalApps
      .openDirections(getDestination(details))
      .catch(() => toast.showError(t('activity.meeting.directionsFailed')));
  };
}
