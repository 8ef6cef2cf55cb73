import {
  medicationSchema,
  savedMedicationSchema,
  suggestionSchema,
  type MedicationInput,
} from '@companion/core/medications';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { noAnswer } from '@/api/client';
import { relativeKey, relativesKey } from '@/api/query-keys';
import { useApi } from '@/api/use-api';
import { usePlanChange } from '@/features/doses/use-plan-change';
import { useRelative } from '@/features/relatives/current-relative';

export function useMedications() {
  const api = useApi();
  const relativeId = useRelative().id;

  return useQuery({
    queryKey: relativeKey(relativeId, 'medications'),
    queryFn: () => api.get('/medications', medicationSchema.array(), { relativeId }),
  });
}

/** Its key is not a relative's, so what was searched for is never saved on the phone. */
export function useSuggestions(q: string) {
  const api = useApi();

  return useQuery({
    queryKey: ['suggestions', q],
    queryFn: () => api.get('/medication-suggestions', suggestionSchema.array(), { q }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** With `continuesId`, that medication ends on the day before the new one starts. */
export function useAddMedication(continuesId?: string) {
  const api = useApi();
  const path = continuesId ? `/medications/${continuesId}/continue` : '/medications';
  return usePlanChange((input: MedicationInput) => api.post(path, savedMedicationSchema, input));
}

export function useEditMedication(id: string) {
  const api = useApi();
  return usePlanChange((input: MedicationInput) =>
    api.put(`/medications/${id}`, savedMedicationSchema, input),
  );
}

export function useDeleteMedication() {
  const api = useApi();
  return usePlanChange((id: string) => api.delete(`/medications/${id}`));
}

export function useSetHold() {
  const api = useApi();
  const queryClient = useQueryClient();
  const relativeId = useRelative().id;

  return usePlanChange(async (held: boolean) => {
    await api.put('/hold', noAnswer, { relativeId, held });
    await queryClient.invalidateQueries({ queryKey: relativesKey });
  });
}
