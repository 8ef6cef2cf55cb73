import type { Suggestion } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { TextField } from '@/ui/text-field';

import { useSuggestions } from '../queries';
import type { MedicationForm } from './values';

const SHORTEST_SEARCH = 2;

export function NameAndDoseFields({ form }: { form: MedicationForm }) {
  const { t } = useLingui();
  const [search, setSearch] = useState('');

  function type(name: string) {
    setSearch(name.trim());
    form.setValue('labelRef', null);
  }

  function pick({ id, brandName }: Suggestion) {
    setSearch('');
    form.setValue('name', brandName, { shouldDirty: true, shouldValidate: true });
    form.setValue('labelRef', id);
    form.setFocus('doseText');
  }

  return (
    <>
      <Column gap="sm">
        <TextField
          control={form.control}
          name="name"
          label={t`Name`}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={type}
          onSubmitEditing={() => form.setFocus('doseText')}
        />
        {search.length >= SHORTEST_SEARCH && <Suggestions search={search} onPick={pick} />}
      </Column>
      <TextField
        control={form.control}
        name="doseText"
        label={t({ context: 'amount', message: 'Dose' })}
        hint={t`For example: 1 tablet, 850 mg`}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onFocus={() => setSearch('')}
      />
    </>
  );
}

function Suggestions(props: { search: string; onPick: (suggestion: Suggestion) => void }) {
  const { data: suggestions = [], isError } = useSuggestions(props.search);
  if (isError || suggestions.length === 0) return null;

  return (
    <RowGroup>
      {suggestions.map((suggestion) => (
        <Row
          key={suggestion.id}
          title={suggestion.brandName}
          detail={suggestion.genericName === suggestion.brandName ? null : suggestion.genericName}
          chevron={false}
          onPress={() => props.onPick(suggestion)}
        />
      ))}
    </RowGroup>
  );
}
