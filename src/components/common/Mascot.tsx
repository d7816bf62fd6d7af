import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import {
  MASCOT_COLORS,
  MASCOT_FACE,
  MASCOT_LEAVES,
  MASCOT_PATHS,
  MASCOT_VIEW_BOX,
} from '@/constants/mascotGeometry';

interface MascotProps {
  height: number;
  leafCount?: number;
}

const LINE_STYLE = { fill: 'none', strokeWidth: 4, strokeLinecap: 'round' } as const;

export function Mascot({ height, leafCount = MASCOT_LEAVES.length }: MascotProps): ReactElement {
  const gradientId = useId();
  const box = MASCOT_VIEW_BOX;
  return (
    <View aria-hidden>
      <Svg
        width={(height * box.width) / box.height}
        height={height}
        viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
      >
        <Defs>
          <RadialGradient id={gradientId} cx="35%" cy="30%" fx="35%" fy="30%" r="80%">
            <Stop offset={0} stopColor={MASCOT_COLORS.bodyHighlight} />
            <Stop offset={1} stopColor={MASCOT_COLORS.bodyShadow} />
          </RadialGradient>
        </Defs>
        {MASCOT_LEAVES.slice(0, leafCount)
          .reverse()
          .map(({ transform, color }) => (
            <G key={transform} transform={transform}>
              <Path d={MASCOT_PATHS.leaf} fill={color} />
              <Path d={MASCOT_PATHS.leafVeins} stroke={MASCOT_COLORS.leafVeins} {...LINE_STYLE} />
            </G>
          ))}
        <Path d={MASCOT_PATHS.body} fill={`url(#${gradientId})`} />
        {MASCOT_FACE.eyes.map((eye) => (
          <Ellipse key={eye.cx} {...eye} fill={MASCOT_COLORS.face} />
        ))}
        {MASCOT_FACE.eyeHighlights.map((highlight) => (
          <Circle key={highlight.cx} {...highlight} fill={MASCOT_COLORS.eyeHighlight} />
        ))}
        {MASCOT_FACE.cheeks.map((cheek) => (
          <Ellipse key={cheek.cx} {...cheek} fill={MASCOT_COLORS.cheek} opacity={0.6} />
        ))}
        <Path d={MASCOT_PATHS.smile} stroke={MASCOT_COLORS.face} {...LINE_STYLE} />
      </Svg>
    </View>
  );
}
