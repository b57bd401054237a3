import {useNavigation} from '@react-navigation/native';
import type {Activity} from '@sillage/domain/activities/activity';
import type {Participation} from '@sillage/domain/participations/participation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LockedState} from '@/components/blocks/LockedState/LockedState';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {Screen} from '@/components/blocks/Screen/Screen';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useActivityAccess} from '@/hooks/useActivityAccess';
import {useHeader} from '@/hooks/useHeader';
import {ActivityNotFound} from './ActivityNotFound';

interface RestrictedScreenProps {
  activityId: string;
  title: string;
  isAllowed: (participation: Participation) => boolean;
  lockedText: {title: string; message: string};
  children: (activity: Activity, participation: Participation) => ReactElement;
}

/** The header and the loading, missing and locked states of a screen below an activity. */
export function RestrictedScreen({
  activityId,
  title,
  isAllowed,
  lockedText,
  children,
}: RestrictedScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {activityQuery, participationQuery} = useActivityAccess(activityId);
  const activity = activityQuery.data;
  const participation = participationQuery.data;
  useHeader({title, subtitle: activity?.title});

  function renderContent(): ReactElement {
    const skeleton = <RowSkeleton count={4} className="px-4 pt-2" />;
    if (activity === null) {
      return <ActivityNotFound />;
    }
    if (participation === undefined) {
      return <QueryPlaceholder query={participationQuery} skeleton={skeleton} />;
    }
    if (participation === null || !isAllowed(participation)) {
      const onPress = (): void => navigation.navigate('ActivityDetail', {activityId}, {pop: true});
      return <LockedState {...lockedText} action={{label: t('requests.openActivity'), onPress}} />;
    }
    if (activity === undefined) {
      return <QueryPlaceholder query={activityQuery} skeleton={skeleton} />;
    }
    return children(activity, participation);
  }

  return <Screen>{renderContent()}</Screen>;
}
