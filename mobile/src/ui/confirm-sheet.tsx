import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from './button';
import { ErrorBanner } from './error-banner';
import { Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { space } from './theme';

type Props = {
  visible: boolean;
  title: string;
  /** What will happen. */
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  busy?: boolean;
  error?: string | Error | null;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  visible,
  title,
  text,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  busy,
  error,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useLingui();

  // Closing wouldn't cancel the request, only hide how it ended.
  function closeUnlessBusy() {
    if (!busy) onClose();
  }

  return (
    <Sheet visible={visible} title={title} onClose={closeUnlessBusy}>
      <Text>{text}</Text>
      {children}
      <ErrorBanner error={error} />
      <Column gap="sm" style={{ marginTop: space.sm }}>
        <Button label={confirmLabel} variant={variant} busy={busy} onPress={onConfirm} />
        <Button
          label={cancelLabel ?? t`Cancel`}
          variant="secondary"
          disabled={busy}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}
