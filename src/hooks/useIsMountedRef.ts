import { useEffect, useRef, type RefObject } from 'react';

/** Lets asynchronous work check whether its component is still mounted. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return isMountedRef;
}
