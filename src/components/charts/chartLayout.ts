import { COMMON_STRINGS } from '@/constants/strings/common';
import { CLEANSE_DAY_COUNT } from '@/domain/cleanse';

export interface AxisLabel {
  text: string;
  /** The position along the axis: 0 is the left or bottom end, and 1 is the other. */
  fraction: number;
}

/** The plot's margins hold the axis labels, and the dots and line caps at its edges. */
export const PLOT_MARGINS = { left: 38, right: 8, top: 10, bottom: 28 } as const;

export interface PlotArea {
  /** The size of the whole chart, including its margins. */
  width: number;
  height: number;
  getX: (fraction: number) => number;
  getY: (fraction: number) => number;
  getXFraction: (x: number) => number;
}

export function createPlotArea(width: number, height: number): PlotArea {
  const { left, right, top, bottom } = PLOT_MARGINS;
  const plotWidth = width - left - right;
  return {
    width,
    height,
    getX: (fraction) => left + fraction * plotWidth,
    getY: (fraction) => top + (1 - fraction) * (height - top - bottom),
    getXFraction: (x) => (x - left) / plotWidth,
  };
}

export function getDayFraction(dayNumber: number): number {
  return (dayNumber - 1) / (CLEANSE_DAY_COUNT - 1);
}

export const DAY_AXIS_LABELS: AxisLabel[] = [1, 7, 14, 21, CLEANSE_DAY_COUNT].map((dayNumber) => ({
  text: dayNumber === 1 ? COMMON_STRINGS.day(dayNumber) : String(dayNumber),
  fraction: getDayFraction(dayNumber),
}));
