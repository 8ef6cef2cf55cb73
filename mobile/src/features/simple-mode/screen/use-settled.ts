import { SECOND } from '@companion/core/durations';
import { useEffect, useState } from 'react';

const TIME_TO_NOTICE = 1.5 * SECOND;

/** False for a moment after the value changes, while a finger may be on its way to the old one. */
export function useSettled(value: string): boolean {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TIME_TO_NOTICE);
    return () => clearTimeout(timer);
  }, [value]);

  return settled === value;
}
