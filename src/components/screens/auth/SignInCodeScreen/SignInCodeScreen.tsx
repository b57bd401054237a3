export function SignInCodeScreen(): null {
  return null;
}
