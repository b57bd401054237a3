import type {Activity} from '@sillage/domain/activities/activity';
import type {CarpoolOffer} from '@sillage/domain/carpool/carpool';
import {LIMITS} from '@sillage/domain/limits';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '@/components/blocks/Banner/Banner';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {FormScreen} from '@/components/blocks/FormScreen/FormScreen';
import {SportIcon} from '@/components/blocks/SportIcon/SportIcon';
import {Stepper} from '@/components/blocks/Stepper/Stepper';
import {Text} from '@/components/blocks/Text/Text';
import {DiscardGuard} from '@/components/screens/common/DiscardGuard/DiscardGuard';
import {useFormatter} from '@/hooks/useFormatter';
import {useOfferForm} from '../hooks/useOfferForm';
import {DepartureField} from './DepartureField';
import {DepartureTimeField} from './DepartureTimeField';

interface OfferFormProps {
  activity: Activity;
  /** Null for a new offer. */
  offer: CarpoolOffer | null;
}

export function OfferForm({activity, offer}: OfferFormProps): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime, formatFieldError} = useFormatter();
  const {form, guardRef, submit, isSaving} = useOfferForm(activity, offer);

  return (
    <FormScreen
      footer={
        <Button
          label={t(offer ? 'common.save' : 'carpool.form.publish')}
          isBusy={isSaving}
          onPress={submit}
        />
      }
    >
      <DiscardGuard control={form.control} ref={guardRef} />
      <Card className="flex-row items-center gap-3">
        <SportIcon sport={activity.sport} />
        <View className="flex-1">
          <Text variant="cardTitle" numberOfLines={2}>
            {activity.title}
          </Text>
          <Text variant="caption" color="muted">
            {`${formatDateTime(activity.startAt, activity.timeZone)} · ${activity.areaLabel}`}
          </Text>
        </View>
      </Card>
      <DepartureField form={form} activity={activity} />
      <DepartureTimeField control={form.control} activity={activity} />
      <Controller
        control={form.control}
        name="seats"
        render={({field, fieldState}) => (
          <Stepper
            isRequired
            label={t('carpool.form.seats')}
            hint={t('carpool.form.seatsHint')}
            error={formatFieldError(fieldState.error)}
            min={1}
            max={LIMITS.carpoolSeatMaxCount}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Banner message={t(offer ? 'carpool.form.editNotice' : 'carpool.form.createNotice')} />
    </FormScreen>
  );
}
