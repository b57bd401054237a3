import type {CallableInput} from '@sillage/domain/callables/callables';
import {getAreaKeys} from '@sillage/domain/geo/areaKeys';
import {getMeetingAreaCentre} from '@sillage/domain/geo/meetingArea';
import type {Group} from '@sillage/domain/groups/group';
import {getGroupSearchKeys} from '@sillage/domain/groups/groupSearch';

import type {AddressDirectory} from '../addresses/AddressDirectory';
import {createInputRefusal} from '../runtime/refusals';

type GroupInput = CallableInput<'createGroup'>;
type GroupFields = Omit<GroupInput, 'groupId'> & Pick<Group, 'areaKeys' | 'searchKeys'>;

/** The fields that the admin edits, with the query keys derived from them. */
export async function buildGroupFields(
  addressDirectory: AddressDirectory,
  {name, kind, areaLabel, lat, lon, description}: GroupInput,
): Promise<GroupFields> {
  const commune = await addressDirectory.findNearestCommune({lat, lon});
  if (!commune) {
    throw createInputRefusal({areaLabel: 'outside_coverage'});
  }
  // A group is public, and its admin may have searched for their own address.
  const centre = getMeetingAreaCentre({lat, lon});
  return {
    name,
    kind,
    areaLabel,
    ...centre,
    description,
    areaKeys: getAreaKeys(centre, commune.regionCode),
    searchKeys: getGroupSearchKeys({name, areaLabel}),
  };
}
