import { language as languageSchema } from '@companion/core/fields';
import { useLingui } from '@lingui/react';
import { useMemo } from 'react';
import { useServices } from '@/device/services';
import { createFormat, type Format } from './format';

/** Pass the relative's time zone. Without one, instants are shown in this phone's. */
export function useFormat(timeZone?: string): Format {
  const { locale } = useServices();
  const language = languageSchema.parse(useLingui().i18n.locale);
  return useMemo(() => createFormat({ locale, language, timeZone }), [locale, language, timeZone]);
}
