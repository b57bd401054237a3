export function GroupChatScreen(): null {
  return null;
}
