export function SignInEmailScreen(): null {
  return null;
}
