import { useMutation } from '@tanstack/react-query';

import { useRefreshRelative } from '@/api/query-keys';
import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';

/** A write to the relative's medications or doses. It is done once the screens show its result. */
export function usePlanChange<Input, Answer>(send: (input: Input) => Promise<Answer>) {
  const { haptics } = useServices();
  const refreshRelative = useRefreshRelative();
  const relativeId = useRelative().id;

  return useMutation({
    mutationFn: send,
    onSuccess: () => refreshRelative(relativeId).then(haptics.success),
    // A refusal often means that someone else got there first.
    onError: () => void refreshRelative(relativeId),
  });
}
