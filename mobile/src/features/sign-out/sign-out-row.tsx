import { useLingui } from '@lingui/react/macro';
import { useMutation, useQuery } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { useSession } from '@/api/session';
import { useServices } from '@/device/services';
import { useAccount } from '@/features/account/queries';
import { listCardPhotos } from '@/features/health-card/card-records';
import { forgetAllCopies } from '@/features/privacy/local-copies';
import { Banner } from '@/ui/banner';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/row';
import { useToast } from '@/ui/toast';

import { beginSignOut, finishSignOut } from './pending-sign-out';

export function SignOutRow() {
  const { t } = useLingui();
  const signOut = useSignOut();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Row icon={LogOut} title={t`Sign out`} chevron={false} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={t`Sign out?`}
        text={t`This phone stops getting alerts, and loses its copy of the data and the calendar events that the app added. Your relative's reminders go on.`}
        confirmLabel={t`Sign out of this phone`}
        busy={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
        onClose={() => setIsAsking(false)}
      >
        <CardPhotoWarning />
      </ConfirmSheet>
    </>
  );
}

function useSignOut() {
  const { t } = useLingui();
  const toast = useToast();
  const services = useServices();
  const session = useSession();

  return useMutation({
    async mutationFn() {
      if (session.kind !== 'caregiver') return;
      await beginSignOut(services, session.token);
      await forgetAllCopies(services).catch(services.crashReports.reportError);
      await session.end();
      if (!(await finishSignOut(services))) {
        toast(t`Signed out. Alerts may still arrive until this app is next open and online.`);
      }
    },
  });
}

function CardPhotoWarning() {
  const { t } = useLingui();
  const services = useServices();
  const caregiverId = useAccount().data?.id;
  const photos = useQuery({
    queryKey: ['cardPhotosAtSignOut', caregiverId],
    queryFn: () => (caregiverId ? listCardPhotos(services, caregiverId) : []),
    gcTime: 0,
  });

  if (!photos.data?.length) return null;
  return (
    <Banner
      tone="warning"
      text={t`Health card photos are kept only on this phone. Signing out deletes them for good.`}
    />
  );
}
