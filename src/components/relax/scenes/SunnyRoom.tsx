import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useSceneColors } from '@/theme/sceneColors';

const WINDOW_PATH = 'M196 262v-52a34 34 0 0 1 68 0v52z';

export function SunnyRoom(): ReactElement {
  const colors = useSceneColors().sunny_room;
  return (
    <G>
      <Path d="M198 200l66 62l-38 38h-128z" fill={colors.beam} opacity={0.8} />
      <Path d={WINDOW_PATH} fill={colors.sky} />
      <Circle cx={245} cy={207} r={11} fill={colors.sun} />
      <Path
        d={`${WINDOW_PATH}M230 176v86M196 224h68M190 263h80`}
        fill="none"
        stroke={colors.frame}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M-5 62q155 64 310 0" fill="none" stroke={colors.shelf} strokeWidth={1.5} />
      <Path d="M30 75l24 7l-18 21zM180 93l25-3l-9 25z" fill={colors.pot} />
      <Path d="M78 87l25 4l-16 22zM228 86l24-6l-6 26z" fill={colors.sun} />
      <Path d="M129 93l25 1l-13 23zM274 74l23-9l-3 26z" fill={colors.book} />
      <Path d="M54 232q-20-8-17-28q17 6 17 28q0-22 18-26q2 19-18 26z" fill={colors.leaf} />
      <Path d="M54 232q-12-22 1-40q11 19-1 40z" fill={colors.darkLeaf} />
      <Path d="M42 230h24l-4 20h-16z" fill={colors.pot} />
      <Rect x={75} y={222} width={8} height={28} rx={2} fill={colors.book} />
      <Rect x={84} y={227} width={7} height={23} rx={2} fill={colors.sun} />
      <Rect x={32} y={249} width={68} height={6} rx={3} fill={colors.shelf} />
      <Rect y={293} width={300} height={7} fill={colors.frame} />
    </G>
  );
}
