import { useMemo } from 'react';
import { useServices } from '@/device/services';
import { createFormat, type Format } from './format';

/** Pass the relative's time zone. Without one, instants are shown in this phone's. */
export function useFormat(timeZone?: string): Format {
  const { locale } = useServices();
  return useMemo(() => createFormat({ locale, timeZone }), [locale, timeZone]);
}
