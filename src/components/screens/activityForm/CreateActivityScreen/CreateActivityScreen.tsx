export function CreateActivityScreen(): null {
  return null;
}
