import { useRef, useState } from 'react';
import { showErrorToast } from '@/state/overlay-store';

/** Runs action at most once at a time, and shows its rejection as a toast. */
export function useAsyncAction(action: () => unknown) {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that isRunning causes.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    isRunningRef.current = true;
    setIsRunning(true);
    await result.catch(showErrorToast);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning };
}
