import type {Participation} from '@sillage/domain/participations/participation';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {LevelIndicator} from '@/components/blocks/LevelIndicator/LevelIndicator';
import {Text} from '@/components/blocks/Text/Text';
import {useActivityAction} from '@/components/screens/activity/hooks/useActivityAction';
import {AnswerButtons} from '@/components/screens/common/AnswerButtons/AnswerButtons';
import {useDependencies} from '@/hooks/useDependencies';
import {useFormatter} from '@/hooks/useFormatter';

interface RequestCardProps {
  request: Participation;
  canAccept: boolean;
  onOpenMenu: (request: Participation) => void;
}

export const RequestCard = memo(function RequestCard({
  request,
  canAccept,
  onOpenMenu,
}: RequestCardProps): ReactElement {
  const {activityId, userId, alias, note, isGroupMember, previousRejection} = request;
  const {t} = useTranslation();
  const {participationService} = useDependencies();
  const formatter = useFormatter();
  // One message for both answers: the server turns an acceptance into a refusal after a block.
  const successMessage = t('requests.answered', {alias});
  const acceptance = useActivityAction({
    perform: () => participationService.acceptParticipation(activityId, userId),
    successMessage,
  });
  const refusal = useActivityAction({
    perform: () => participationService.refuseParticipation(activityId, userId),
    getConfirmation: () => ({
      title: t('requests.refuse.title', {alias}),
      message: t('requests.refuse.message'),
      confirmLabel: t('requests.refuse.confirm'),
      isDestructive: true,
    }),
    successMessage,
  });

  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={alias} size={46} />
        <View className="flex-1">
          <Text variant="cardTitle">{alias}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2.5">
            <LevelIndicator level={request.level} />
            <Text variant="caption" color="muted">
              {formatter.formatRelativeTime(request.createdAt)}
            </Text>
          </View>
        </View>
        <IconButton
          icon="dots-horizontal"
          label={t('requests.member.options', {alias})}
          onPress={() => onOpenMenu(request)}
          className="-mr-2"
        />
      </View>
      {(isGroupMember || previousRejection !== null) && (
        <View className="flex-row flex-wrap gap-2">
          {isGroupMember && (
            <Badge tone="success" icon="account-group" label={t('requests.groupMember')} />
          )}
          {previousRejection !== null && (
            <Badge
              tone="warning"
              icon="history"
              label={t(`requests.previousRejection.${previousRejection}`)}
            />
          )}
        </View>
      )}
      {note !== null && (
        <View className="rounded-input bg-canvas p-3">
          <Text>{note}</Text>
        </View>
      )}
      <AnswerButtons
        alias={alias}
        acceptance={acceptance}
        refusal={refusal}
        canAccept={canAccept}
      />
    </Card>
  );
});
