export function MyActivitiesScreen(): null {
  return null;
}
