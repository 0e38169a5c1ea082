import { router } from 'expo-router';
import { useEffect } from 'react';

/** Opens the sheet route `href` each time that its store asks for it. */
export function useOpenSheetWhen(isRequested: boolean, href: string): void {
  useEffect(() => {
    if (isRequested) router.navigate(href);
  }, [isRequested, href]);
}

/**
 * For the sheet itself: closes it when the store withdraws the request, and calls the stable
 * `onClosed` however it closes, so that the store and the navigator cannot disagree.
 */
export function useCloseSheetUnless(isRequested: boolean, onClosed: () => void): void {
  useEffect(() => {
    if (!isRequested) router.back();
  }, [isRequested]);
  useEffect(() => onClosed, [onClosed]);
}
