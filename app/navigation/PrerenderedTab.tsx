import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode, useEffect, useState } from 'react';

/** The first screen paints and starts its own work before this. */
const PRERENDER_DELAY_MS = 200;

/**
 * Renders a tab that was never opened at idle priority, so that its first opening only has to show it. Its effects, and
 * therefore its requests and subscriptions, start when it is opened. Its content must read a zustand store with an inline
 * selector: with a constant one, React does not check the store for the changes that it missed.
 */
export function PrerenderedTab({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  const [isDelayOver, setIsDelayOver] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsDelayOver(true), PRERENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Activity mode={wasFocused ? 'visible' : 'hidden'}>{(wasFocused || isDelayOver) && children}</Activity>;
}
