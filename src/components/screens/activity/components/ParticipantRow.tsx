import type {Participation} from '@sillage/domain/participations/participation';
import {isOrganiser} from '@sillage/domain/participations/viewerActions';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {LevelIndicator} from '@/components/blocks/LevelIndicator/LevelIndicator';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroupItem} from '@/components/blocks/RowGroupItem/RowGroupItem';
import {useUserId} from '@/hooks/useUserId';
import {useContactActions} from '../hooks/useContactActions';

interface ParticipantRowProps {
  participant: Participation;
  isFirst: boolean;
  isLast: boolean;
  onOpenMenu: (participant: Participation) => void;
}

export const ParticipantRow = memo(function ParticipantRow({
  participant,
  isFirst,
  isLast,
  onOpenMenu,
}: ParticipantRowProps): ReactElement {
  const {t} = useTranslation();
  const isViewer = useUserId() === participant.userId;
  const [contactAction] = useContactActions()(participant);
  const {alias} = participant;

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <Row
        leading={<Avatar name={alias} />}
        title={alias}
        subtitle={
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <LevelIndicator level={participant.level} />
            {isOrganiser(participant) && <Badge tone="highlight" label={t('common.organiser')} />}
          </View>
        }
        trailing={
          isViewer ? (
            <Badge label={t('requests.member.you')} />
          ) : (
            <View className="-mr-2 flex-row">
              {contactAction && (
                <IconButton
                  variant="round"
                  icon={contactAction.icon}
                  label={contactAction.label}
                  onPress={contactAction.onPress}
                />
              )}
              <IconButton
                icon="dots-horizontal"
                label={t('requests.member.options', {alias})}
                onPress={() => onOpenMenu(participant)}
              />
            </View>
          )
        }
      />
    </RowGroupItem>
  );
});
