export function DataStatementScreen(): null {
  return null;
}
