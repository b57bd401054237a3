export function ParticipantsScreen(): null {
  return null;
}
