import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/device/services';
import { useAccount } from '@/features/account/queries';
import { useRelative } from '@/features/relatives/current-relative';

import {
  findCardPhoto,
  forgetCardPhoto,
  keepCardPhoto,
  type CardOwner,
  type CardPhoto,
} from './card-records';

const cardPhotoKey = ['cardPhoto'] as const;

function useCardOwner(): CardOwner {
  const account = useAccount().data;
  const relative = useRelative();
  if (!account) throw new Error('The health card needs a HealthGate above it.');
  return { caregiverId: account.id, relativeId: relative.id };
}

export function useCardPhoto() {
  const services = useServices();
  const owner = useCardOwner();
  return useQuery({
    queryKey: [...cardPhotoKey, owner.relativeId],
    queryFn: () => findCardPhoto(services, owner),
    gcTime: 0,
  });
}

/** The mutation takes the function that makes the original. */
export function useKeepCardPhoto() {
  const services = useServices();
  const queryClient = useQueryClient();
  const owner = useCardOwner();
  return useMutation({
    scope: { id: 'cardPhoto' },
    mutationFn: async (takePhoto: () => Promise<string>) =>
      keepCardPhoto(services, owner, await takePhoto()),
    onSettled: () => queryClient.invalidateQueries({ queryKey: cardPhotoKey }),
  });
}

export function useDeleteCardPhoto(photo: CardPhoto) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => forgetCardPhoto(services, photo),
    onSettled: () => queryClient.invalidateQueries({ queryKey: cardPhotoKey }),
  });
}
