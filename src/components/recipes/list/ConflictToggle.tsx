import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPE_LIST_STRINGS as STRINGS } from '@/constants/strings/recipes';
import { SPACING } from '@/constants/tokens';

import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';

interface ConflictToggleProps {
  conflictCount: number;
  isShown: boolean;
  onChange: (isShown: boolean) => void;
}

/** Says how many matches conflict with the food preferences, and shows or hides them. */
export function ConflictToggle({
  conflictCount,
  isShown,
  onChange,
}: ConflictToggleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={isShown ? 'eye-outline' : 'eye-off-outline'} size={17} color="textSecondary" />
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {isShown ? STRINGS.conflictCount(conflictCount) : STRINGS.hiddenCount(conflictCount)}
      </AppText>
      <Button
        variant="text"
        size="small"
        label={isShown ? STRINGS.hide : STRINGS.show}
        accessibilityLabel={isShown ? STRINGS.hideName : STRINGS.showName}
        onPress={() => onChange(!isShown)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  text: { flex: 1 },
});
