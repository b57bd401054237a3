export function ActivityChatScreen(): null {
  return null;
}
