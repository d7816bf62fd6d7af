import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '@/constants/tokens';
import type { EnergyLevel } from '@/domain/checkIn';
import { useThemeColors } from '@/hooks/useTheme';

interface EnergyMeterProps {
  energyLevel: EnergyLevel;
  color?: ColorToken;
}

const BAR_SEGMENTS = ['M2 18v-2', 'M8 18v-5.5', 'M14 18v-9', 'M20 18v-12.5', 'M26 18v-16'];
const BAR_STYLE = { strokeWidth: 4, strokeLinecap: 'round' } as const;

/** Five rising bars, filled up to `energyLevel`. Decorative: the level's name is beside it. */
export function EnergyMeter({ energyLevel, color = 'accent' }: EnergyMeterProps): ReactElement {
  const stroke = useThemeColors()[color];
  return (
    <View aria-hidden>
      <Svg width={28} height={20}>
        <Path d={BAR_SEGMENTS.join('')} stroke={stroke} strokeOpacity={0.22} {...BAR_STYLE} />
        <Path d={BAR_SEGMENTS.slice(0, energyLevel).join('')} stroke={stroke} {...BAR_STYLE} />
      </Svg>
    </View>
  );
}
