export function SettingsScreen(): null {
  return null;
}
export function AiConsentScreen(): null {
  return null;
}
