export function EditGroupScreen(): null {
  return null;
}
