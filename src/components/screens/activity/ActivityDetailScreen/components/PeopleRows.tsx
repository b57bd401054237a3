import {useNavigation} from '@react-navigation/native';
import type {Activity, ActivityDetails} from '@sillage/domain/activities/activity';
import {compact} from 'es-toolkit';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {CapacityBadge} from '@/components/blocks/CapacityBadge/CapacityBadge';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Row} from '@/components/blocks/Row/Row';
import {Text} from '@/components/blocks/Text/Text';
import {useContactActions} from '@/components/screens/activity/hooks/useContactActions';
import {useParticipations} from '@/hooks/useParticipations';
import {useUserId} from '@/hooks/useUserId';
import {formatAttendance} from '@/utils/format/formatAttendance';
import {useIsCompact} from '../hooks/useIsCompact';

function formatLimits(t: TFunction, activity: Activity): string {
  const minimum = activity.minParticipants;
  return compact([
    formatAttendance(t, activity),
    minimum !== null && t('activity.attendance.minimum', {minimum}),
  ]).join(' · ');
}

interface CapacityRowProps {
  activity: Activity;
  icon: 'shield-account-outline' | 'account-multiple-outline';
  title: string;
  caption: string;
  onPress?: () => void;
}

function CapacityRow({activity, caption, ...rowProps}: CapacityRowProps): ReactElement {
  const isCompact = useIsCompact();
  const badge = <CapacityBadge activity={activity} />;
  return (
    <Row
      {...rowProps}
      subtitle={
        <View className="items-start gap-1.5">
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
          {isCompact && badge}
        </View>
      }
      trailing={!isCompact && badge}
    />
  );
}

export function AnonymousOrganiserRow({activity}: {activity: Activity}): ReactElement {
  const {t} = useTranslation();
  return (
    <CapacityRow
      activity={activity}
      icon="shield-account-outline"
      title={t('common.organiser')}
      caption={formatLimits(t, activity)}
    />
  );
}

export function ParticipantsRow({activity}: {activity: Activity}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Loading the first page here also puts the contacts in the offline cache for the day itself.
  const {data: participants} = useParticipations(activity.id, 'accepted');
  return (
    <CapacityRow
      activity={activity}
      icon="account-multiple-outline"
      title={formatLimits(t, activity)}
      caption={participants?.map(({alias}) => alias).join(', ') ?? t('requests.participants.title')}
      onPress={() => navigation.navigate('Participants', {activityId: activity.id})}
    />
  );
}

export function OrganiserRow({details}: {details: ActivityDetails}): ReactElement {
  const {t} = useTranslation();
  const isViewer = useUserId() === details.organiserId;
  const alias = details.organiserAlias ?? t('common.deletedMember');
  const contactActions = useContactActions()({
    alias,
    phone: details.organiserPhone,
    contactEmail: details.organiserContactEmail,
  });

  return (
    <Row
      leading={<Avatar name={details.organiserAlias} />}
      title={alias}
      subtitle={t('common.organiser')}
      trailing={
        isViewer ? (
          <Badge label={t('requests.member.you')} />
        ) : (
          <View className="-my-1 flex-row gap-2">
            {contactActions.map(({icon, label, onPress}) => (
              <IconButton key={icon} variant="round" icon={icon} label={label} onPress={onPress} />
            ))}
          </View>
        )
      }
    />
  );
}
