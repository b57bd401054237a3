import type {AddressResult} from '@sillage/domain/addresses/address';
import {type Point, toPoint} from '@sillage/domain/geo/point';
import {getTimeZone} from '@sillage/domain/geo/territories';
import {useState} from 'react';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useLocationRequest} from '@/hooks/useLocationRequest';
import type {ActivityFormApi, MeetingPointValues} from '../../values/ActivityFormValues';
import {buildPinnedPoint, buildSearchedPoint} from '../../values/meetingPoint';
import {moveToTimeZone} from '../../values/startTime';

const SET_OPTIONS = {shouldDirty: true};

interface MeetingPointActions {
  selectAddress: (result: AddressResult) => void;
  selectPin: (point: Point, commune: string) => void;
  selectCurrentLocation: () => Promise<void>;
  isLocating: boolean;
}

export function useMeetingPoint(form: ActivityFormApi): MeetingPointActions {
  const {addressService} = useDependencies();
  const {requestPosition, isLocating} = useLocationRequest();
  // A fix can take 10 s. It must not replace a point that the member chose meanwhile.
  const [isPositionExpected, setIsPositionExpected] = useState(false);

  function setMeetingPoint(point: MeetingPointValues): void {
    setIsPositionExpected(false);
    const previous = form.getValues();
    const timeZone = getTimeZone(toPoint(point.meetLat, point.meetLon));
    const startAt = moveToTimeZone(new Date(previous.startAt), previous.timeZone, timeZone);
    form.setValue('meetLat', point.meetLat, SET_OPTIONS);
    form.setValue('meetLon', point.meetLon, SET_OPTIONS);
    form.setValue('meetLabel', point.meetLabel, SET_OPTIONS);
    form.setValue('meetPrecision', point.meetPrecision, SET_OPTIONS);
    form.setValue('meetCommune', point.meetCommune, SET_OPTIONS);
    if (timeZone !== previous.timeZone) {
      form.setValue('timeZone', timeZone, SET_OPTIONS);
      form.setValue('startAt', startAt.toISOString(), SET_OPTIONS);
    }
    void form.trigger(['startAt', 'meetLat', 'meetLon', 'meetLabel']);
  }

  function selectPin(point: Point, commune: string): void {
    setMeetingPoint(buildPinnedPoint(point, commune, form.getValues()));
  }

  const communeLookup = useAction({
    perform: (position: Point) => addressService.findCommune(position),
    onSuccess(commune, position) {
      if (!isPositionExpected) {
        return;
      }
      if (commune === null) {
        form.setError('meetLat', {type: 'server', message: 'outside_coverage'});
      } else {
        selectPin(position, commune);
      }
    },
  });

  async function selectCurrentLocation(): Promise<void> {
    setIsPositionExpected(true);
    const position = await requestPosition('precise');
    if (position) {
      communeLookup.run(position);
    }
  }

  return {
    selectAddress: (result) => setMeetingPoint(buildSearchedPoint(result)),
    selectPin,
    selectCurrentLocation,
    isLocating: isPositionExpected && (isLocating || communeLookup.isPending),
  };
}
