import { date as dateSchema } from '@companion/core/fields';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** The day that the caregiver stepped to, or that a tapped alert is about. None means today. */
export function useChosenDay(today: string) {
  const navigation = useNavigation<{ setParams: (params: { date?: string }) => void }>();
  const chosen = dateSchema.safeParse(useLocalSearchParams().date).data;

  // Kept as a date, today would stay on show past midnight.
  useEffect(() => {
    if (chosen === today) navigation.setParams({ date: undefined });
  }, [chosen, today, navigation]);

  return [chosen, (date: string) => navigation.setParams({ date })] as const;
}
