import {sportSchema} from '@sillage/domain/sports/sports';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TextField} from '@/components/blocks/TextField/TextField';
import {useFormatter} from '@/hooks/useFormatter';

interface OtherSportSheetProps {
  isOpen: boolean;
  onAdd: (sport: string) => void;
  onClose: () => void;
}

export function OtherSportSheet({isOpen, onAdd, onClose}: OtherSportSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatFieldError} = useFormatter();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = sportSchema.safeParse(text);

  function handleAdd(): void {
    setIsSubmitted(!result.success);
    if (result.success) {
      onAdd(result.data);
      onClose();
      setText('');
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      endsWithInput
      title={t('profile.form.otherSport.title')}
      footer={<Button label={t('profile.form.otherSport.add')} onPress={handleAdd} />}
    >
      <TextField
        label={t('profile.form.otherSport.label')}
        placeholder={t('profile.form.otherSport.placeholder')}
        error={isSubmitted ? formatFieldError(result.error?.issues[0]) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleAdd}
        returnKeyType="done"
      />
    </Sheet>
  );
}
