import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { TYPOGRAPHY } from '@/constants/tokens';
import { createLinePath } from '@/domain/chartGeometry';
import { useThemeColors } from '@/hooks/useTheme';

import { PLOT_MARGINS, type AxisLabel, type PlotArea } from './chartLayout';

interface ChartFrameProps {
  area: PlotArea;
  xLabels: readonly AxisLabel[];
  /** Each has a grid line. */
  yLabels: readonly AxisLabel[];
  /** The spoken summary. */
  label: string;
  /** SVG elements, drawn over the grid. */
  children: ReactNode;
}

const { fontFamily, fontSize } = TYPOGRAPHY.caption;
const GRID_OVERHANG = 6;

/** The axes and grid of a chart, as one image for a screen reader. */
export function ChartFrame({
  area,
  xLabels,
  yLabels,
  label,
  children,
}: ChartFrameProps): ReactElement {
  const colors = useThemeColors();
  const textStyle = { fontFamily, fontSize, fill: colors.textTertiary };
  const gridPath = yLabels
    .map(({ fraction }) => area.getY(fraction))
    .map((y) =>
      createLinePath([
        { x: PLOT_MARGINS.left - GRID_OVERHANG, y },
        { x: area.width, y },
      ]),
    )
    .join('');

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={area.width} height={area.height} style={styles.graphic}>
        <Path d={gridPath} stroke={colors.divider} />
        {yLabels.map(({ text, fraction }) => (
          <Text key={fraction} x={0} y={area.getY(fraction) + fontSize / 3} {...textStyle}>
            {text}
          </Text>
        ))}
        {xLabels.map(({ text, fraction }) => (
          <Text
            key={fraction}
            x={fraction === 1 ? area.width : area.getX(fraction)}
            y={area.height - fontSize / 3}
            textAnchor={fraction === 1 ? 'end' : 'middle'}
            {...textStyle}
          >
            {text}
          </Text>
        ))}
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  graphic: { pointerEvents: 'none' },
});
