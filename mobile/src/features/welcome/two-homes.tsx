import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/ui/theme';

const scenes = {
  light: {
    sky: '#FBEBC8',
    sun: '#F5C66B',
    far: '#BFDDD3',
    near: '#8FC4B4',
    wall: '#FFFDF8',
    tree: '#2F7D6D',
  },
  dark: {
    sky: '#172C33',
    sun: '#F1EFE8',
    far: '#1D433E',
    near: '#28594F',
    wall: '#C5CFCB',
    tree: '#4E9C8B',
  },
};
const LAMPLIGHT = '#F5C66B';
const TILES = '#C8694A';
const DOOR = '#0B5750';

type Scene = typeof scenes.light;

/** A cottage and a block of flats, with a tick on its way between them. It fills what room is left. */
export function TwoHomes() {
  const { scheme, colors } = useTheme();
  const scene = scenes[scheme];

  return (
    <View aria-hidden style={styles.room}>
      <Svg width="100%" height="100%" viewBox="0 0 340 340" style={StyleSheet.absoluteFill}>
        <ClipPath id="arch">
          <Path d="M0 170a170 170 0 0 1 340 0v144a26 26 0 0 1-26 26H26a26 26 0 0 1-26-26Z" />
        </ClipPath>
        <G clipPath="url(#arch)">
          <Rect width={340} height={340} fill={scene.sky} />
          <Circle cx={252} cy={72} r={20} fill={scene.sun} />
          <Flats scene={scene} />
          <Path d="M60 290c70-48 160-76 280-56v106H60Z" fill={scene.far} />
          <Cottage scene={scene} />
          <Path d="M0 280c110-18 220 4 340 44v16H0Z" fill={scene.near} />
        </G>
        <Path
          d="M88 176q7-43 40-62M252 136q-20-27-49-34"
          fill="none"
          stroke={colors.brand}
          strokeWidth={4}
          strokeDasharray="0.1 10"
          strokeLinecap="round"
        />
        <Circle cx={164} cy={100} r={29} fill={colors.brand} />
        <Path
          d="m151 101 9 9 17-19"
          fill="none"
          stroke={colors.onFill}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function Cottage({ scene }: { scene: Scene }) {
  return (
    <G>
      <Path d="M162 258h5v30h-5Z" fill={TILES} />
      <Path d="M149 233.5a15.5 15.5 0 0 1 31 0v17a15.5 15.5 0 0 1-31 0Z" fill={scene.tree} />
      <Path d="M44 226h88v60H44ZM108 192h12v26h-12Z" fill={scene.wall} />
      <Path
        d="m37 228 51-36 51 36Z"
        fill={TILES}
        stroke={TILES}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Path d="M56 286v-32a11 11 0 0 1 22 0v32Z" fill={DOOR} />
      <Path
        d="M92 242h13v10H92Zm16 0h13v10h-13Zm-16 13h13v10H92Zm16 0h13v10h-13Z"
        fill={LAMPLIGHT}
      />
    </G>
  );
}

function Flats({ scene }: { scene: Scene }) {
  return (
    <G>
      <Path d="M278 180h31q5 0 5 5v65h-36Z" fill={scene.near} />
      <Path d="M214 203q0-5 5-5h25v52h-30Z" fill={scene.near} />
      <Path d="M234 156q0-6 6-6h40q6 0 6 6v94h-52Z" fill={scene.wall} />
      <Path d="M244 162h12v13h-12Z" fill={LAMPLIGHT} />
      <Path
        d="M264 162h12v13h-12Zm-20 22h12v13h-12Zm20 0h12v13h-12Zm-20 22h12v13h-12Zm20 0h12v13h-12Z"
        fill={scene.far}
      />
    </G>
  );
}

const styles = StyleSheet.create({ room: { flexGrow: 1 } });
