import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/icon-button';
import { Wrap } from '@/ui/layout';
import { space, themes } from '@/ui/theme';

const MOST_ZOOM = 5;
const ZOOM_STEP = 1.4;

/** Fingers pinch and drag it. Buttons zoom too, and turn it, since the app stays upright. */
export function ZoomablePhoto({ uri, label }: { uri: string; label: string }) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { gesture, style, zoomBy, turn } = useZoom();

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.stage}>
          <Animated.View style={[styles.fill, style]}>
            <Image
              accessible
              role="img"
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="none"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Wrap
        center
        gap="xl"
        style={{ paddingTop: space.md, paddingBottom: insets.bottom + space.md }}
      >
        <IconButton
          filled
          icon={ZoomOut}
          label={t`Zoom out`}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton filled icon={ZoomIn} label={t`Zoom in`} onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton filled icon={RotateCw} label={t`Turn the photo`} onPress={turn} />
      </Wrap>
    </View>
  );
}

function useZoom() {
  const { height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const degrees = useSharedValue(0);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const moveBy = (right: number, down: number) => {
    'worklet';
    const reach = ((scale.get() - 1) * height) / 3;
    x.set(clamp(x.get() + right, -reach, reach));
    y.set(clamp(y.get() + down, -reach, reach));
  };
  const zoomBy = (factor: number) => {
    'worklet';
    scale.set(clamp(scale.get() * factor, 1, MOST_ZOOM));
    moveBy(0, 0);
  };

  const gesture = useSimultaneousGestures(
    usePinchGesture({ onUpdate: ({ scaleChange }) => zoomBy(scaleChange) }),
    usePanGesture({ onUpdate: ({ changeX, changeY }) => moveBy(changeX, changeY) }),
  );
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: scale.get() },
      { rotate: `${degrees.get()}deg` },
    ],
  }));

  return { gesture, style, zoomBy, turn: () => degrees.set(degrees.get() + 90) };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: themes.dark.colors.paper },
});
