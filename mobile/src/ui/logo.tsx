import Svg, { Path, Rect } from 'react-native-svg';
import { themes } from './theme';

const { brand, paper } = themes.light.colors;

/** The drawing in assets/icon.svg. Like the app's icon, it is the same in light and dark. */
export function Logo({ size = 88 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={232} fill={brand} />
      <Path
        fill={paper}
        d="M512 792c-14 0-27-5-38-14C342 672 226 570 226 424c0-94 72-168 162-168 50 0 95 23 124 62 29-39 74-62 124-62 90 0 162 74 162 168 0 146-116 248-248 354-11 9-24 14-38 14Z"
      />
      <Path
        d="m402 510 80 80 146-154"
        fill="none"
        stroke={brand}
        strokeWidth={60}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
