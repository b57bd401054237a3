import {LIMITS} from '../limits';
import type {Activity} from './activity';

export type Capacity = Pick<Activity, 'acceptedCount' | 'maxParticipants'>;

/** An activity without `maxParticipants` still stops at the platform's limit. */
export function getRemainingCapacity({acceptedCount, maxParticipants}: Capacity): number {
  return (maxParticipants ?? LIMITS.participantMaxCount) - acceptedCount;
}

export function getCapacityStatus(capacity: Capacity): 'open' | 'full' {
  return getRemainingCapacity(capacity) > 0 ? 'open' : 'full';
}
