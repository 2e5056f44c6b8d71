import { useEffect } from 'react';

/**
 * For a screen that a long press opens. When that finger lifts, a browser clicks whatever is under
 * it by then, and takes the focus from the first field. This stops that click.
 */
export function useHeldTouch(): void {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    document.addEventListener('touchstart', () => listening.abort(), options);
    document.addEventListener('touchend', (end) => end.cancelable && end.preventDefault(), options);
    return () => listening.abort();
  }, []);
}
