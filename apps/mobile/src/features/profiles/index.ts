export function ProfilePickerScreen(): null {
  return null;
}
export function ProfileFormScreen(): null {
  return null;
}
