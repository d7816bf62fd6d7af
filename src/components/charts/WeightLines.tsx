import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useTheme';

import { ChartFrame } from './ChartFrame';
import type { AxisLabel } from './chartLayout';
import type { WeightPlot } from './weightPlot';

interface WeightLinesProps {
  plot: WeightPlot;
  xLabels: readonly AxisLabel[];
  /** The spoken summary. */
  label: string;
}

const LINE_STYLE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The static part of the weight graph, which is not redrawn while the read-out moves. */
export function WeightLines({ plot, xLabels, label }: WeightLinesProps): ReactElement {
  const colors = useThemeColors();
  const gradientId = useId();
  const hasTrend = plot.trendPath !== '';
  const isDense = plot.dotsPath === '';
  return (
    <ChartFrame area={plot.area} xLabels={xLabels} yLabels={plot.yLabels} label={label}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={plot.fillPath} fill={`url(#${gradientId})`} />
      <Path
        d={plot.linePath}
        stroke={hasTrend ? colors.textTertiary : colors.accent}
        strokeOpacity={hasTrend ? 0.6 : 1}
        strokeWidth={hasTrend ? 1 : 2}
        {...LINE_STYLE}
      />
      <Path
        d={plot.trendPath}
        stroke={colors.accent}
        strokeWidth={isDense ? 1.5 : 3}
        {...LINE_STYLE}
      />
      <Path d={plot.dotsPath} fill={colors.text} />
    </ChartFrame>
  );
}
