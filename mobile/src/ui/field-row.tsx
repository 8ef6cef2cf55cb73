import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Wrap } from './layout';

const FIELD_WIDTH = 150;

/** Short fields side by side, stacked on a narrow phone or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: FIELD_WIDTH * fontScale };

  return (
    <Wrap gap="lg" style={{ alignItems: 'flex-start' }}>
      {Children.map(children, (field) => (field ? <View style={cell}>{field}</View> : null))}
    </Wrap>
  );
}
