import { useEffect, useState } from 'react';
import { useServices } from '@/device/services';

/** The time, renewed as each minute begins and when the app comes back to the front. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.onTick(setNow), [clock]);
  return now;
}
