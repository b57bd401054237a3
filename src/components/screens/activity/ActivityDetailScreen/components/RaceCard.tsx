import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {LinkedText} from '@/components/blocks/LinkedText/LinkedText';
import {Text} from '@/components/blocks/Text/Text';
import {useOpenActivityForm} from '@/hooks/useOpenActivityForm';
import {getSportAppearance} from '@/theme/sportAppearance';
import type {ActivityView} from '../ActivityView';

export function RaceCard({view: {activity, actions}}: {view: ActivityView}): ReactElement {
  const {t} = useTranslation();
  const openActivityForm = useOpenActivityForm();

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="flag-checkered" color={getSportAppearance(activity.sport).color} />
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {t(actions.canChat ? 'activity.race.ownTeam' : 'activity.race.team')}
          </Text>
          <Text variant="cardTitle">{activity.raceName}</Text>
        </View>
      </View>
      {activity.raceInfo !== null && (
        <LinkedText variant="control" color="muted">
          {activity.raceInfo}
        </LinkedText>
      )}
      {actions.canProposeTraining && (
        <Button
          variant="secondary"
          size="medium"
          icon="timer-outline"
          label={t('activity.race.proposeTraining')}
          onPress={() => openActivityForm({raceActivityId: activity.id})}
        />
      )}
    </Card>
  );
}
