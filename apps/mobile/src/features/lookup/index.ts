export function LookupScreen(): null {
  return null;
}
