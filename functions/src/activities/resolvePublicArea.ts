import type {Activity} from '@sillage/domain/activities/activity';
import type {ActivityInput} from '@sillage/domain/activities/activityInput';
import {getAreaKeys} from '@sillage/domain/geo/areaKeys';
import {getMeetingAreaCentre} from '@sillage/domain/geo/meetingArea';
import {findTerritory} from '@sillage/domain/geo/territories';

import type {AddressDirectory} from '../addresses/AddressDirectory';
import {createInputRefusal} from '../runtime/refusals';

export type PublicArea = Pick<
  Activity,
  'areaLat' | 'areaLon' | 'areaLabel' | 'areaKeys' | 'timeZone'
>;

/** Derives every value from the snapped centre, so that none narrows down the meeting point. */
export async function resolvePublicArea(
  addressDirectory: AddressDirectory,
  {meetLat, meetLon}: Pick<ActivityInput, 'meetLat' | 'meetLon'>,
): Promise<PublicArea> {
  const centre = getMeetingAreaCentre({lat: meetLat, lon: meetLon});
  const territory = findTerritory(centre);
  const commune = territory && (await addressDirectory.findNearestCommune(centre));
  if (!territory || !commune) {
    throw createInputRefusal({meetLat: 'outside_coverage'});
  }
  return {
    areaLat: centre.lat,
    areaLon: centre.lon,
    areaLabel: commune.name,
    areaKeys: getAreaKeys(centre, commune.regionCode),
    timeZone: territory.timeZone,
  };
}
