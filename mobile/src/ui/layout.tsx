import { View, type ViewProps } from 'react-native';
import { space } from './theme';

type Props = ViewProps & { gap?: keyof typeof space; center?: boolean };

export function Column({ gap = 'md', center, style, ...props }: Props) {
  return (
    <View style={[{ gap: space[gap] }, center && { alignItems: 'center' }, style]} {...props} />
  );
}

/** A line of things that runs on to the next when it is full. */
export function Wrap({ gap = 'sm', center, style, ...props }: Props) {
  return (
    <View
      style={[
        { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[gap] },
        center && { justifyContent: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
