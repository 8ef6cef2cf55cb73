import { useSegments } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '@/device/services';

/** Reports how long each screen took to render. It has to come before the navigator. */
export function ScreenTiming() {
  // Segments are file names, such as `[id]`, and never the values in an address.
  const pattern = `/${useSegments().join('/')}`;
  return <Stopwatch key={pattern} pattern={pattern} />;
}

function Stopwatch({ pattern }: { pattern: string }) {
  const { crashReports } = useServices();
  const [startedAt] = useState(() => performance.now());

  useEffect(() => {
    crashReports.screenShown(pattern, performance.now() - startedAt);
  }, [crashReports, pattern, startedAt]);

  return null;
}
