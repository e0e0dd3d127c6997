import { useEffect, useRef, type RefObject } from 'react';

/** For a listener that is set up once, and must still see the latest render's value. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}
