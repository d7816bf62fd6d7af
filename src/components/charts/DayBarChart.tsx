import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { ColorToken } from '@/constants/tokens';
import { CLEANSE_DAY_NUMBERS } from '@/domain/cleanse';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useThemeColors } from '@/hooks/useTheme';

import { ChartFrame } from './ChartFrame';
import { createPlotArea, DAY_AXIS_LABELS, getDayFraction } from './chartLayout';

interface DayBarChartProps {
  bars: readonly { dayNumber: number; value: number }[];
  /** The axis ends here, or at the highest bar if that is higher. */
  minAxisValue: number;
  color: ColorToken;
  /** The spoken summary. */
  label: string;
}

const CHART_HEIGHT = 104;
const BAR_WIDTH_RATIO = 0.62;
const MAX_CORNER_RADIUS = 3;

/** A bar for each day of a cleanse, over a full-height track. It fills the width of a card. */
export function DayBarChart({ bars, minAxisValue, color, label }: DayBarChartProps): ReactElement {
  const colors = useThemeColors();
  const area = createPlotArea(useCardWidth().innerWidth, CHART_HEIGHT);
  const axisValue = Math.max(minAxisValue, ...bars.map(({ value }) => value));
  const barWidth = (area.getX(getDayFraction(2)) - area.getX(0)) * BAR_WIDTH_RATIO;
  const radius = Math.min(barWidth / 2, MAX_CORNER_RADIUS);

  function createBarPath(dayNumber: number, heightFraction: number): string {
    const left = area.getX(getDayFraction(dayNumber)) - barWidth / 2;
    const bottom = area.getY(0);
    const cornerY = Math.min(area.getY(heightFraction) + radius, bottom);
    const roundedTop = `q0 ${-radius} ${radius} ${-radius}h${barWidth - 2 * radius}q${radius} 0 ${radius} ${radius}`;
    return `M${left} ${bottom}V${cornerY}${roundedTop}V${bottom}Z`;
  }

  const trackPaths = CLEANSE_DAY_NUMBERS.map((dayNumber) => createBarPath(dayNumber, 1));
  const barPaths = bars
    .filter(({ value }) => value > 0)
    .map(({ dayNumber, value }) => createBarPath(dayNumber, value / axisValue));

  return (
    <ChartFrame
      area={area}
      xLabels={DAY_AXIS_LABELS}
      yLabels={[
        { text: '0', fraction: 0 },
        { text: String(axisValue), fraction: 1 },
      ]}
      label={label}
    >
      <Path d={trackPaths.join('')} fill={colors.control} />
      <Path d={barPaths.join('')} fill={colors[color]} />
    </ChartFrame>
  );
}
