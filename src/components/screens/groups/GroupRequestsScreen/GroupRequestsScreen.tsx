export function GroupRequestsScreen(): null {
  return null;
}
