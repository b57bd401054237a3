import {useNavigation} from '@react-navigation/native';
import {isApproximate} from '@sillage/domain/addresses/address';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {useDirections} from '@/hooks/useDirections';
import {useFormatter} from '@/hooks/useFormatter';
import type {ActivityView} from '../ActivityView';
import {useCalendarEntry} from '../hooks/useCalendarEntry';
import {AnonymousOrganiserRow, OrganiserRow, ParticipantsRow} from './PeopleRows';

function DateRow({view: {activity, details, actions}}: {view: ActivityView}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const addToCalendar = useCalendarEntry();
  const {startAt, endAt, timeZone} = activity;

  return (
    <Row
      icon="calendar-blank-outline"
      title={formatter.formatTimeRange(startAt, endAt, timeZone)}
      subtitle={formatter.formatFullDate(startAt, timeZone)}
      trailing={
        details &&
        actions.canPrepare && (
          <Button
            variant="secondary"
            size="small"
            icon="calendar-plus"
            label={t('activity.calendar.add')}
            aria-label={t('activity.calendar.addLabel')}
            onPress={() => addToCalendar(activity, details)}
            className="-my-1"
          />
        )
      }
    />
  );
}

function MeetingRow({view: {activity, details, actions}}: {view: ActivityView}): ReactElement {
  const {t} = useTranslation();
  const openDirections = useDirections();
  const commune = activity.areaLabel;

  if (!details) {
    return (
      <Row
        icon="map-marker-radius-outline"
        title={t('activity.meeting.area', {commune})}
        subtitle={actions.canChat ? undefined : t('activity.meeting.hidden')}
      />
    );
  }
  return (
    <Row
      icon="map-marker-outline"
      title={details.meetLabel}
      subtitle={
        isApproximate(details.meetPrecision)
          ? t('activity.meeting.approximate', {commune})
          : commune
      }
      trailing={
        actions.canPrepare && (
          <Button
            variant="secondary"
            size="small"
            icon="near-me"
            label={t('activity.meeting.go')}
            aria-label={t('activity.meeting.directions')}
            onPress={() => openDirections(details)}
            className="-my-1"
          />
        )
      }
    />
  );
}

export function ActivityFacts({view}: {view: ActivityView}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {activity, details} = view;
  const {groupId, groupName, visibility} = activity;

  return (
    <RowGroup>
      <DateRow view={view} />
      <MeetingRow view={view} />
      {details ? <OrganiserRow details={details} /> : <AnonymousOrganiserRow activity={activity} />}
      {details && <ParticipantsRow activity={activity} />}
      {groupId !== null && groupName !== null && (
        <Row
          icon={visibility === 'members' ? 'lock-outline' : 'account-group-outline'}
          title={groupName}
          subtitle={t(visibility === 'members' ? 'activity.groupMembersOnly' : 'activity.group')}
          onPress={() => navigation.navigate('Group', {groupId})}
        />
      )}
    </RowGroup>
  );
}
