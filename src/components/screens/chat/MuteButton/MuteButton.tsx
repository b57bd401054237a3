import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useThreadState} from '@/hooks/useThreadState';
import {useToast} from '@/hooks/useToast';
import {useUserId} from '@/hooks/useUserId';

export function MuteButton({threadId}: {threadId: string}): ReactElement {
  const {t} = useTranslation();
  const {chatService} = useDependencies();
  const userId = useUserId();
  const toast = useToast();
  const threadState = useThreadState(threadId);
  const isMuted = threadState?.isMuted ?? false;
  const muting = useAction({
    perform: (shouldMute: boolean) => chatService.setThreadMuted(userId, threadId, shouldMute),
    onSuccess: (_result, shouldMute) =>
      toast.showSuccess(t(shouldMute ? 'chat.mute.muted' : 'chat.mute.unmuted')),
  });

  return (
    <IconButton
      icon={isMuted ? 'bell-off-outline' : 'bell-outline'}
      label={t(isMuted ? 'chat.mute.unmute' : 'chat.mute.mute')}
      isBusy={muting.isPending}
      isDisabled={threadState === undefined}
      onPress={() => muting.run(!isMuted)}
    />
  );
}
