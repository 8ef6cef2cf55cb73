import { useLingui } from '@lingui/react/macro';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { BigButton } from '../screen/big-button';
import { Note } from '../screen/note';
import { RestView } from '../screen/rest-view';
import type { Scene } from '../screen/scene';
import type { Obstacle } from './use-reminder-access';

interface Props {
  scene: Scene;
  obstacle: Obstacle;
  onPress: (obstacle: Obstacle) => void;
}

/** The system's own screens have small print, so this says beforehand what to do on them. */
export function PermissionView({ scene, obstacle, onPress }: Props) {
  const { t } = useLingui();
  const whatToDo: Record<Obstacle, string> = {
    askable: t`To be reminded, press the button. Then choose “Allow”.`,
    blocked: t`Reminders are off. Press the button. Then turn on “Notifications”.`,
    inexact: t`One more step. Press the button, turn the switch on and go back.`,
  };

  return (
    <RestView
      scene={scene}
      request={<Note icon={BellRing} tone="brand" lines={[whatToDo[obstacle]]} />}
      button={<BigButton label={t`Turn on reminders`} onPress={() => onPress(obstacle)} />}
    />
  );
}
