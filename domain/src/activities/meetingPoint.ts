import {isApproximate} from '../addresses/address';
import type {ActivityDetails} from './activity';

/** An approximate pin is only the commune's centre, so the typed address locates it better. */
export function getDestination({
  meetLat,
  meetLon,
  meetLabel,
  meetPrecision,
}: Pick<ActivityDetails, 'meetLat' | 'meetLon' | 'meetLabel' | 'meetPrecision'>): string {
  return isApproximate(meetPrecision) ? meetLabel : `${meetLat},${meetLon}`;
}
