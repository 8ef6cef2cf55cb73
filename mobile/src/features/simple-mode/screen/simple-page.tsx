import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, space, useTheme } from '@/ui/theme';

interface Props {
  header?: ReactNode;
  /** Stays in view below the text, however long or large that is. */
  button?: ReactNode;
  ground?: 'paper' | 'successSoft';
  children: ReactNode;
}

export function SimplePage({ header, button, ground = 'paper', children }: Props) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [roomHeight, setRoomHeight] = useState(Infinity);
  const [textHeight, setTextHeight] = useState(0);
  const hasMoreBelow = Math.floor(textHeight) > Math.ceil(roomHeight);

  function noteTextSize(_width: number, height: number) {
    setTextHeight(height);
    scroller.current?.flashScrollIndicators();
  }

  return (
    <View
      style={{ flex: 1, paddingTop: top, paddingBottom: bottom, backgroundColor: colors[ground] }}
    >
      <ScrollView
        ref={scroller}
        persistentScrollbar
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setRoomHeight(nativeEvent.layout.height)}
        onContentSizeChange={noteTextSize}
        contentContainerStyle={[styles.column, styles.scrolled]}
      >
        {header}
        <View style={styles.body}>{children}</View>
      </ScrollView>
      {!!button && (
        <View style={[styles.edge, { borderColor: colors[hasMoreBelow ? 'outline' : ground] }]}>
          <View style={[styles.column, styles.footer]}>{button}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: space.lg,
  },
  scrolled: { flexGrow: 1 },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingVertical: space.lg },
  edge: { borderTopWidth: 1 },
  footer: { paddingTop: space.md, paddingBottom: space.lg },
});
