export function CarpoolScreen(): null {
  return null;
}
