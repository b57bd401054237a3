export function ActivityDetailScreen(): null {
  return null;
}
