import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LEARN_STRINGS } from '@/constants/strings/learn';
import { RADII, SPACING } from '@/constants/tokens';
import type { EquipmentItem } from '@/domain/equipment';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface EquipmentRowProps {
  item: EquipmentItem;
}

export function EquipmentRow({ item }: EquipmentRowProps): ReactElement {
  const styles = useStyles();
  const status = item.isEssential ? LEARN_STRINGS.essential : LEARN_STRINGS.optional;
  return (
    <View
      accessible
      role="group"
      aria-label={[item.name, status, item.purpose].join(', ')}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <AppText variant="label" style={styles.name}>
          {item.name}
        </AppText>
        <View style={styles.badge}>
          {item.isEssential && <Icon name="star" size={12} color="success" />}
          <AppText variant="smallLabel" color={item.isEssential ? 'success' : 'textTertiary'}>
            {status}
          </AppText>
        </View>
      </View>
      <AppText color="textSecondary">{item.purpose}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.control,
  },
}));
