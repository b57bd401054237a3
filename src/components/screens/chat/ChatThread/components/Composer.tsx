import {messageBodySchema} from '@sillage/domain/chat/message';
import {atom, useAtom} from 'jotai';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomBar} from '@/components/blocks/BottomBar/BottomBar';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Input} from '@/components/blocks/Input/Input';
import {useFormatter} from '@/hooks/useFormatter';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useOnlineGuard} from '@/hooks/useOnlineGuard';
import {useUserId} from '@/hooks/useUserId';

/** By member and thread, so that a draft outlives its screen. */
const draftsAtom = atom<Record<string, string>>({});

interface ComposerProps {
  threadId: string;
  onSend: (body: string) => void;
}

export function Composer({threadId, onSend}: ComposerProps): ReactElement {
  const {t} = useTranslation();
  const {formatFieldError} = useFormatter();
  const isOnline = useIsOnline();
  const checkOnline = useOnlineGuard();
  const draftKey = `${useUserId()}/${threadId}`;
  const [drafts, setDrafts] = useAtom(draftsAtom);
  const [errorCode, setErrorCode] = useState<string>();
  const draft = drafts[draftKey] ?? '';

  function handleChangeText(text: string): void {
    setDrafts({...drafts, [draftKey]: text});
    setErrorCode(undefined);
  }

  function handleSend(): void {
    const result = messageBodySchema.safeParse(draft);
    if (result.success) {
      onSend(result.data);
      handleChangeText('');
    } else {
      setErrorCode(result.error.issues[0]?.message);
    }
  }

  return (
    <BottomBar>
      <FieldError
        message={errorCode === 'required' ? t('chat.composer.blank') : formatFieldError(errorCode)}
      />
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          value={draft}
          onChangeText={handleChangeText}
          className="max-h-32 flex-1 rounded-[22px] border border-border bg-canvas px-4 py-2.5"
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('chat.composer.send')}
          isDisabled={!isOnline || draft === ''}
          onPress={handleSend}
          onDisabledPress={checkOnline}
        />
      </View>
    </BottomBar>
  );
}
