import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useServices } from '@/device/services';
import { Field, inputBoxStyle } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useField, type BoundProps } from '@/ui/use-field';
import { useFormat } from '@/ui/use-format';
import { useNow } from '@/ui/use-now';

import { PlaceSearch } from './place-search';
import { placeOf } from './places';

export function TimeZoneField<Values extends FieldValues>({
  control,
  name,
  label,
}: BoundProps<Values>) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { value, onChange, focusRef, error } = useField(control, name);
  const [isOpen, setIsOpen] = useState(false);
  const { city, country } = placeOf(value, useServices().locale.language);
  const place = country && country !== city ? `${city}, ${country}` : city;
  const time = useFormat(value).time(useNow());

  function choose(timeZone: string) {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={t`It's ${time} there now.`} error={error} focusRef={focusRef}>
      <Touchable
        role="button"
        aria-label={`${label}: ${place}`}
        onPress={() => setIsOpen(true)}
        style={inputBoxStyle(colors, { error, active: isOpen })}
      >
        <Text style={{ flex: 1, paddingVertical: space.md }}>{place}</Text>
        <Icon icon={ChevronDown} tone="quiet" />
      </Touchable>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <PlaceSearch chosen={value} onChoose={choose} />
      </Sheet>
    </Field>
  );
}
