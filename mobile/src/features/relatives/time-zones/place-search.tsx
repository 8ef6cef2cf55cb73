import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '@/device/services';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Text } from '@/ui/text';
import { TextInput } from '@/ui/text-input';
import { useFormat } from '@/ui/use-format';
import { useNow } from '@/ui/use-now';

import { findPlaces, placeOf, placesIn, type Place } from './places';

interface Props {
  chosen: string;
  onChoose: (timeZone: string) => void;
}

export function PlaceSearch(props: Props) {
  const { t } = useLingui();
  const { language, region } = useServices().locale;
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const nearby = () =>
    placesIn(region, language).filter(({ timeZone }) => timeZone !== props.chosen);
  const places = search.trim()
    ? findPlaces(search, language)
    : [placeOf(props.chosen, language), ...nearby()];

  // At full height, the box stays where it is while the list below it grows and shrinks.
  return (
    <Column style={{ minHeight: height }}>
      <TextInput
        label={t`City or country`}
        icon={Search}
        value={search}
        onChangeText={setSearch}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
      />
      {places.length === 0 ? (
        <Text tone="quiet">{t`No place by that name. Try the country, or a large city nearby.`}</Text>
      ) : (
        <RowGroup>
          {places.map((place) => (
            <PlaceRow key={place.timeZone} place={place} {...props} />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}

function PlaceRow({
  place: { timeZone, city, country },
  chosen,
  onChoose,
}: Props & { place: Place }) {
  const time = useFormat(timeZone).time(useNow());
  return (
    <Row
      title={city}
      detail={country}
      trailing={time}
      selected={timeZone === chosen}
      onPress={() => onChoose(timeZone)}
    />
  );
}
