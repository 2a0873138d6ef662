import { useEffect, useState } from 'react';

/** Follows `value` once it has been still for a moment, for searching as the user types. */
export const useDebounced = <Value>(value: Value, delayMs = 150): Value => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
};
