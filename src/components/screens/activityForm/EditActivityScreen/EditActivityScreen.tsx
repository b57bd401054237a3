export function EditActivityScreen(): null {
  return null;
}
