import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';
import {useProfile} from '@/hooks/useProfile';
import {formatNearTitle} from '@/utils/format/formatNearTitle';
import type {GroupOrigin} from '../hooks/useGroupOrigin';

export function NearbyTitle({origin}: {origin: GroupOrigin}): ReactElement {
  const {t} = useTranslation();
  const {homeLabel} = useProfile();

  function formatTitle(): string {
    if (!origin.point) {
      return t('groups.list.allFrance');
    }
    return origin.isDevicePosition || homeLabel === null
      ? t('groups.list.nearMe')
      : formatNearTitle(t, homeLabel);
  }

  return (
    <SectionTitle
      size="large"
      title={formatTitle()}
      className="min-h-12 px-4"
      trailing={
        !origin.isDevicePosition && (
          <Button
            variant="secondary"
            size="small"
            icon="crosshairs-gps"
            label={t('groups.list.locate')}
            isBusy={origin.isLocating}
            onPress={origin.requestPosition}
          />
        )
      }
    />
  );
}
