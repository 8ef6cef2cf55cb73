import { useLingui } from '@lingui/react/macro';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';

import { BigButton } from '../screen/big-button';
import { Note } from '../screen/note';
import { RestView } from '../screen/rest-view';
import type { Scene } from '../screen/scene';
import { ReadingKeypad } from './reading-keypad';
import type { ReadingEntryProps } from './use-reading-entry';

type Props = Omit<ReadingEntryProps, 'plan'> & { scene: Scene; hasFailed: boolean };

/** It asks before it opens the keypad, so that ignoring it hides nothing about the medicines. */
export function PromptView({ scene, ...props }: Props) {
  const { t } = useLingui();
  const [isTyping, setTyping] = useState(false);
  if (isTyping)
    return <ReadingKeypad {...props} plan={scene.plan} onBack={() => setTyping(false)} />;

  const request =
    props.prompt.type === 'glucose'
      ? { icon: Droplet, title: t`Please measure your glucose` }
      : { icon: HeartPulse, title: t`Please measure your blood pressure` };
  return (
    <RestView
      scene={scene}
      request={<Note tone="brand" {...request} />}
      button={<BigButton label={t`Type it in`} onPress={() => setTyping(true)} />}
    />
  );
}
