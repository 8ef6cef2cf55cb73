import { useLingui } from '@lingui/react/macro';

import { space } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

import { SimpleText } from './simple-text';

export function NotSaved() {
  const { t } = useLingui();
  const text = t`Not saved. Press again.`;
  useAnnouncement(text);

  return (
    <SimpleText
      role="alert"
      tone="danger"
      maxFontSizeMultiplier={1}
      style={{ marginBottom: space.sm }}
    >
      {text}
    </SimpleText>
  );
}
