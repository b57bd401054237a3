import {useNavigation} from '@react-navigation/native';
import type {Activity} from '@sillage/domain/activities/activity';
import type {Participation} from '@sillage/domain/participations/participation';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LockedState} from '@/components/blocks/LockedState/LockedState';
import {Screen} from '@/components/blocks/Screen/Screen';
import type {ActivityAccess} from '@/hooks/useActivityAccess';
import {ActivityNotFound} from '../ActivityNotFound/ActivityNotFound';
import {QueryPlaceholder} from '../QueryPlaceholder/QueryPlaceholder';

interface ParticipantGateProps {
  access: ActivityAccess;
  /** By default, any accepted member. */
  isAllowed?: (participation: Participation) => boolean;
  lockedTitle: string;
  lockedMessage: string;
  skeleton: ReactNode;
  children: (activity: Activity, participation: Participation) => ReactElement;
}

/** Renders `children` for an allowed member, and otherwise the state that says why not. */
export function ParticipantGate({
  access: {activityId, activityQuery, participationQuery},
  isAllowed = isAccepted,
  lockedTitle,
  lockedMessage,
  skeleton,
  children,
}: ParticipantGateProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const activity = activityQuery.data;
  const participation = participationQuery.data;
  const hasAccess = participation && isAllowed(participation);

  function openActivity(): void {
    navigation.navigate('ActivityDetail', {activityId}, {pop: true});
  }

  function renderState(): ReactElement {
    if (activity === null) {
      return <ActivityNotFound />;
    }
    if (participation === undefined) {
      return <QueryPlaceholder query={participationQuery} skeleton={skeleton} />;
    }
    if (hasAccess) {
      return <QueryPlaceholder query={activityQuery} skeleton={skeleton} />;
    }
    const action = {label: t('requests.openActivity'), onPress: openActivity};
    return <LockedState title={lockedTitle} message={lockedMessage} action={action} />;
  }

  return activity && hasAccess ? (
    children(activity, participation)
  ) : (
    <Screen edges={['bottom']}>{renderState()}</Screen>
  );
}
