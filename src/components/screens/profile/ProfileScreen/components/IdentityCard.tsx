import type {User} from '@sillage/domain/users/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {Divider} from '@/components/blocks/Divider/Divider';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Landscape} from '@/components/blocks/Landscape/Landscape';
import {LevelIndicator} from '@/components/blocks/LevelIndicator/LevelIndicator';
import {Text} from '@/components/blocks/Text/Text';
import {useColorScheme} from '@/hooks/useColorScheme';
import {useFormatter} from '@/hooks/useFormatter';
import {getCoverPalette} from '@/theme/identityColors';
import {LANDSCAPE_PALETTES} from '@/theme/landscapePalettes';
import {getSportAppearance} from '@/theme/sportAppearance';

interface IdentityCardProps {
  profile: User;
  onEdit: () => void;
}

export function IdentityCard({profile, onEdit}: IdentityCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatSport} = useFormatter();
  const isDark = useColorScheme() === 'dark';

  return (
    <Card className="p-0">
      <View className="h-[140px] overflow-hidden rounded-t-card">
        {/* Taller than the cover, whose crop would otherwise cut off the peaks and the sun. */}
        <Landscape
          palette={isDark ? LANDSCAPE_PALETTES.emptyDark : getCoverPalette(profile.id)}
          className="h-[228px]"
        />
      </View>
      <View className="gap-3 px-4 pb-4">
        <View className="-mt-10 flex-row items-end justify-between gap-2">
          <View className="-ml-1 rounded-full bg-card p-1">
            <Avatar name={profile.alias} size={80} />
          </View>
          <Button
            variant="secondary"
            size="small"
            icon="pencil-outline"
            label={t('common.edit')}
            aria-label={t('profile.edit')}
            onPress={onEdit}
          />
        </View>
        <View className="-mt-1 gap-0.5">
          <Text role="heading" variant="heading">
            {profile.alias}
          </Text>
          <Text variant="caption" color="muted">
            {t('profile.memberSince', {year: profile.createdAt.getFullYear()})}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
          <LevelIndicator level={profile.level} />
          {profile.homeLabel !== null && (
            <View className="shrink flex-row items-center gap-1">
              <Icon name="home-outline" size={17} />
              <Text variant="label" className="shrink">
                {profile.homeLabel}
              </Text>
            </View>
          )}
        </View>
        {profile.sports.length > 0 && (
          <>
            <Divider />
            <View className="flex-row flex-wrap gap-2">
              {profile.sports.map((sport) => (
                <Badge key={sport} label={formatSport(sport)} {...getSportAppearance(sport)} />
              ))}
            </View>
          </>
        )}
      </View>
    </Card>
  );
}
