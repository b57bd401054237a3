export function BlockedMembersScreen(): null {
  return null;
}
