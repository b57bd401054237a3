import {isEqual, isPlainObject, mapValues} from 'es-toolkit';

/**
 * Returns `next`, reusing each part of `previous` that is equal, so that memoised rows do not
 * render again. React Query's default treats two equal Dates as different.
 */
export function shareUnchangedData(previous: unknown, next: unknown): unknown {
  if (isEqual(previous, next)) {
    return previous;
  }
  if (Array.isArray(previous) && Array.isArray(next)) {
    return next.map((item, index) => shareUnchangedData(previous[index], item));
  }
  if (isPlainObject(previous) && isPlainObject(next)) {
    return mapValues(next, (value, key) => shareUnchangedData(previous[key], value));
  }
  return next;
}
