import {useLinkTo} from '@react-navigation/native';
import {INBOX_PATH} from '@sillage/domain/links/paths';
import type {InboxEntry} from '@sillage/domain/notifications/notification';
import {getNotificationPath} from '@sillage/domain/notifications/notificationRouting';
import {formatNotificationBody} from '@sillage/domain/notifications/notificationText';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {Text} from '@/components/blocks/Text/Text';
import {useFormatter} from '@/hooks/useFormatter';
import {useLocale} from '@/hooks/useLocale';
import {getNotificationAppearance} from './getNotificationAppearance';

export const InboxRow = memo(function InboxRow({entry}: {entry: InboxEntry}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const locale = useLocale();
  const linkTo = useLinkTo();
  const path = getNotificationPath(entry);

  return (
    <Card
      onPress={path === INBOX_PATH ? undefined : () => linkTo(`/${path}`)}
      className="mb-3 flex-row gap-3"
    >
      <IconTile {...getNotificationAppearance(entry.kind)} size={42} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
            {entry.title}
          </Text>
          {entry.readAt === null && <Badge tone="highlight" label={t('notifications.unread')} />}
        </View>
        <Text>{formatNotificationBody(entry, locale)}</Text>
        <Text variant="caption" color="muted">
          {formatter.formatRelativeTime(entry.createdAt)}
        </Text>
      </View>
    </Card>
  );
});
