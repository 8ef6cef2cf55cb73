import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { CameraViewProps } from '../src/device/camera';
import { createPermission } from './permission';
import { SAMPLE_CARD_URI } from './sample-card';

export function createCamera() {
  let failing = false;

  function CameraView({ ref, style, onReady, onError }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_CARD_URI }));
    const start = useEffectEvent(() => {
      if (failing) onError(new Error('The camera could not start.'));
      else onReady();
    });
    useEffect(() => start(), []);

    return (
      <View style={style}>
        <Image source={{ uri: SAMPLE_CARD_URI }} style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  return {
    ...createPermission(),
    View: CameraView,
    fail: () => {
      failing = true;
    },
  };
}
