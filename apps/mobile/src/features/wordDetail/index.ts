export function WordDetailScreen(): null {
  return null;
}
export function TermEditorScreen(): null {
  return null;
}
