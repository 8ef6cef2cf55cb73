import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';

import { PasswordSheet } from '@/features/account/password-sheet';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

interface Props {
  icon: LucideIcon;
  label: string;
  question: string;
  /** What will go. */
  text: string;
  confirmLabel: string;
  onConfirm: (password: string) => Promise<void>;
  /** What else follows from it. */
  children: ReactNode;
}

export function DeletionRow({ icon, label, question, onConfirm, children, ...sheet }: Props) {
  const { t } = useLingui();
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);

  return (
    <>
      <Row danger chevron={false} icon={icon} title={label} onPress={() => setIsAsking(true)} />
      <PasswordSheet
        {...sheet}
        visible={isAsking}
        title={question}
        onConfirm={(password) => onConfirm(password).then(close)}
        onClose={close}
      >
        {children}
        <Text variant="strong">{t`This cannot be undone.`}</Text>
      </PasswordSheet>
    </>
  );
}
