import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';

import { AppointmentNotes } from './appointment-notes';
import { LastTakenNote } from './last-taken-note';
import { NextTime } from './next-time';
import type { Scene } from './scene';
import { SimplePage } from './simple-page';
import { SimpleText } from './simple-text';

interface Props {
  scene: Scene;
  /** Something that is asked of the relative while no dose is, and the button that answers it. */
  request?: ReactNode;
  button?: ReactNode;
}

export function RestView({ scene, request, button }: Props) {
  const { t } = useLingui();

  return (
    <SimplePage header={scene.header} button={button}>
      {request}
      <Column gap="sm" style={!request && styles.roomy}>
        <SimpleText role="heading" variant={request ? 'strong' : 'title'}>
          {t`No medicine now.`}
        </SimpleText>
        <NextTime scene={scene} variant={request ? 'body' : 'lead'} />
      </Column>
      <LastTakenNote scene={scene} />
      <AppointmentNotes scene={scene} />
      <View style={styles.spare} />
    </SimplePage>
  );
}

const styles = StyleSheet.create({
  roomy: { paddingVertical: space.xl },
  spare: { flexGrow: 1 },
});
