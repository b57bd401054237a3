import {useNavigation} from '@react-navigation/native';
import type {Activity} from '@sillage/domain/activities/activity';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LockedState} from '@/components/blocks/LockedState/LockedState';
import {NotFoundState} from '@/components/blocks/NotFoundState/NotFoundState';
import {Screen} from '@/components/blocks/Screen/Screen';
import type {ActivityAccess} from '@/hooks/useActivityAccess';
import {QueryPlaceholder} from '../QueryPlaceholder/QueryPlaceholder';

interface ParticipantGateProps {
  access: ActivityAccess;
  lockedTitle: string;
  lockedMessage: string;
  skeleton: ReactNode;
  children: (activity: Activity) => ReactElement;
}

/** Renders `children` for an accepted member, and otherwise the state that says why not. */
export function ParticipantGate({
  access: {activityQuery, participationQuery},
  lockedTitle,
  lockedMessage,
  skeleton,
  children,
}: ParticipantGateProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const activity = activityQuery.data;
  const participation = participationQuery.data;
  const backAction = {label: t('common.back'), onPress: () => navigation.goBack()};

  function renderState(): ReactElement {
    if (activity === null) {
      return <NotFoundState title={t('errors.not_found')} secondaryAction={backAction} />;
    }
    if (participation !== undefined && !isAccepted(participation)) {
      return (
        <LockedState title={lockedTitle} message={lockedMessage} secondaryAction={backAction} />
      );
    }
    const query = participation === undefined ? participationQuery : activityQuery;
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }

  return activity && isAccepted(participation ?? null) ? (
    children(activity)
  ) : (
    <Screen edges={['bottom']}>{renderState()}</Screen>
  );
}
