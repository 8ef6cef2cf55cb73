import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';

import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { useToast } from '@/ui/toast';

export function ResendButton({ send }: { send: () => Promise<unknown> }) {
  const { t } = useLingui();
  const toast = useToast();
  const resend = useMutation({
    mutationFn: send,
    onSuccess: () => toast(t`Check your e-mail for a new code`),
  });

  return (
    <>
      <ErrorBanner error={resend.error} />
      <Button
        variant="quiet"
        label={t`Send a new code`}
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}
