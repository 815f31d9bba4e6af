import { createContext, use, useEffect } from 'react';

export const SetFooterHeightContext = createContext<((height: number) => void) | null>(null);

/** Keep the enclosing route's snackbar above a footer that is `height` points tall. */
export function useReportFooterHeight(height: number): void {
  const setFooterHeight = use(SetFooterHeightContext);
  useEffect(() => setFooterHeight?.(height), [height, setFooterHeight]);
}
