export function CreateGroupScreen(): null {
  return null;
}
