import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import type {Group} from '@sillage/domain/groups/group';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {Landscape} from '@/components/blocks/Landscape/Landscape';
import {Text} from '@/components/blocks/Text/Text';
import {useFormatter} from '@/hooks/useFormatter';
import {getCoverPalette} from '@/theme/identityColors';
import {GROUP_KIND_ICONS} from '../../groupKindIcons';

interface GroupCardProps {
  group: Group;
  origin: Point | null;
  onOpen: (group: Group) => void;
}

export const GroupCard = memo(function GroupCard({
  group,
  origin,
  onOpen,
}: GroupCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatDistanceAway} = useFormatter();
  const facts = [
    group.areaLabel,
    ...(origin ? [formatDistanceAway(getDistanceKm(origin, group))] : []),
    t('groups.memberCount', {count: group.memberCount}),
  ];

  return (
    <Card onPress={() => onOpen(group)} className="mx-4 mb-3 p-0">
      <View>
        <Landscape
          palette={getCoverPalette(group.id)}
          isPanorama
          className="aspect-[3/1] w-full rounded-t-card"
        />
        <Badge
          icon={GROUP_KIND_ICONS[group.kind]}
          label={t(`groups.kinds.${group.kind}`)}
          className="absolute bottom-3 right-3 bg-card"
        />
      </View>
      <View className="gap-0.5 px-4 pb-4 pt-3">
        <Text variant="cardTitle" numberOfLines={2}>
          {group.name}
        </Text>
        <Text variant="label" color="muted" numberOfLines={2}>
          {facts.join(' · ')}
        </Text>
        {group.description !== null && (
          <Text variant="caption" numberOfLines={2} className="mt-1">
            {group.description}
          </Text>
        )}
      </View>
    </Card>
  );
});
