import {isApproximate} from '@sillage/domain/addresses/address';
import {toPoint} from '@sillage/domain/geo/point';
import {type ReactElement, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {AddressSheet} from '@/components/screens/addresses/AddressSheet/AddressSheet';
import {PinSheet} from '@/components/screens/addresses/PinSheet/PinSheet';
import {useFormatter} from '@/hooks/useFormatter';
import {useProfile} from '@/hooks/useProfile';
import type {ActivityFormApi} from '../../values/ActivityFormValues';
import {useMeetingPoint} from '../hooks/useMeetingPoint';

export function MeetingPointRow({form}: {form: ActivityFormApi}): ReactElement {
  const {t} = useTranslation();
  const {formatFieldError} = useFormatter();
  const {homeLat, homeLon} = useProfile();
  const {field: latitude, fieldState} = useController({control: form.control, name: 'meetLat'});
  const [longitude, precision, commune] = useWatch({
    control: form.control,
    name: ['meetLon', 'meetPrecision', 'meetCommune'],
  });
  const {selectAddress, selectPin, selectCurrentLocation, isLocating} = useMeetingPoint(form);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const point = toPoint(latitude.value, longitude);
  const referencePoint = point ?? toPoint(homeLat, homeLon);
  const label = t('activityForm.meetingPoint.label');
  const title = point ? commune : t('activityForm.meetingPoint.choose');

  function handleLocate(): void {
    setIsSearchOpen(false);
    void selectCurrentLocation();
  }

  function handleOpenMap(): void {
    setIsSearchOpen(false);
    setIsMapOpen(true);
  }

  return (
    <>
      <Row
        icon="map-marker-outline"
        title={isLocating ? t('activityForm.meetingPoint.locating') : title}
        subtitle={t('activityForm.meetingPoint.privacy')}
        aria-label={point ? `${label}, ${commune}` : title}
        onPress={() => setIsSearchOpen(true)}
      />
      <FieldError message={formatFieldError(fieldState.error)} className="pb-3" />
      {isApproximate(precision) && (
        <Banner
          tone="warning"
          icon="map-marker-radius-outline"
          message={t('activityForm.meetingPoint.approximate')}
          onPress={handleOpenMap}
          className="mb-3.5"
        />
      )}
      <AddressSheet
        isOpen={isSearchOpen}
        title={label}
        referencePoint={referencePoint}
        onSelect={selectAddress}
        onClose={() => setIsSearchOpen(false)}
      >
        <RowGroup>
          <Row
            leading={<IconTile icon="crosshairs-gps" color="bike" size={40} />}
            title={t('activityForm.meetingPoint.currentLocation')}
            onPress={handleLocate}
          />
          <Row
            leading={<IconTile icon="map-marker" color="success" size={40} />}
            title={t(
              point ? 'activityForm.meetingPoint.movePin' : 'activityForm.meetingPoint.dropPin',
            )}
            onPress={handleOpenMap}
          />
        </RowGroup>
      </AddressSheet>
      <PinSheet
        isOpen={isMapOpen}
        title={label}
        initialPoint={referencePoint}
        onSelect={selectPin}
        onClose={() => setIsMapOpen(false)}
      />
    </>
  );
}
