import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {useLatestInboxEntry} from '@/hooks/useLatestInboxEntry';

export function InboxButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useLatestInboxEntry()?.readAt === null;

  return (
    <IconButton
      icon="bell-outline"
      variant="card"
      hasDot={hasUnread}
      label={t(hasUnread ? 'notifications.openUnread' : 'notifications.title')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
