import { useRef, useState } from "react";
import { useOverlays } from "../overlays/useOverlays";

/** Wraps `action` so that calls are ignored while its promise is pending and a rejection is shown. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: ((...actionArguments: Arguments) => unknown) | null | undefined,
): { runAction: (...actionArguments: Arguments) => void; isRunning: boolean } {
  const { showError } = useOverlays();
  // The ref blocks a second tap that arrives before the state has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    const result = action?.(...actionArguments);
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void result.catch(showError).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { runAction, isRunning };
}
