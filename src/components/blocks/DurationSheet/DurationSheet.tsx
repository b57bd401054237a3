import {range} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {NumberWheel} from './NumberWheel';

const HOURS = range(25);
const MINUTES = range(60);

interface DurationSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** The initial position of the wheels. */
  durationMin: number;
  /** Called on Done, before `onClose`. The caller validates the range. */
  onChange: (durationMin: number) => void;
}

export function DurationSheet({
  isOpen,
  onClose,
  title,
  durationMin,
  onChange,
}: DurationSheetProps): ReactElement {
  const {t} = useTranslation();
  const [draft, setDraft] = useState<{hours?: number; minutes?: number}>({});
  const {hours = Math.floor(durationMin / 60), minutes = durationMin % 60} = draft;

  function handleClose(): void {
    setDraft({});
    onClose();
  }

  function handleDone(): void {
    onChange(hours * 60 + minutes);
    handleClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      title={title}
      isScrollable={false}
      footer={<Button label={t('common.done')} onPress={handleDone} />}
    >
      <View className="flex-row justify-center gap-6">
        <NumberWheel
          label={t('common.hours')}
          unit={t('common.units.hour')}
          values={HOURS}
          value={hours}
          onChange={(value) => setDraft((current) => ({...current, hours: value}))}
        />
        <NumberWheel
          label={t('common.minutes')}
          unit={t('common.units.minute')}
          values={MINUTES}
          value={minutes}
          onChange={(value) => setDraft((current) => ({...current, minutes: value}))}
        />
      </View>
    </Sheet>
  );
}
