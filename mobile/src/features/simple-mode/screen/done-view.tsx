import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';

import { Icon } from '@/ui/icon';
import { Column, Wrap } from '@/ui/layout';
import { useAnnouncement } from '@/ui/use-announcement';

import { NextTime } from './next-time';
import type { Scene } from './scene';
import { SimplePage } from './simple-page';
import { SimpleText } from './simple-text';

interface Props {
  scene: Scene;
  /** The medicine or the reading. */
  what: string;
  isAnotherDue: boolean;
}

export function DoneView({ scene, what, isAnotherDue }: Props) {
  const { t } = useLingui();
  const done = t({ message: 'Done', context: 'after confirming' });
  useAnnouncement(`${done}. ${what}`);

  return (
    <SimplePage header={scene.header} ground="successSoft">
      <Wrap center gap="md">
        <SimpleText role="heading" variant="huge" maxFontSizeMultiplier={1} tone="success">
          {done}
        </SimpleText>
        <Icon icon={Check} tone="success" size={56} />
      </Wrap>
      <Column gap="xxl">
        <SimpleText variant="lead">{what}</SimpleText>
        {isAnotherDue ? (
          <SimpleText tone="quiet">{t`Another medicine is next.`}</SimpleText>
        ) : (
          <NextTime scene={scene} tone="quiet" />
        )}
      </Column>
    </SimplePage>
  );
}
