import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { GROCERY_STRINGS } from '@/constants/strings/grocery';
import { SPACING } from '@/constants/tokens';
import { useClearCheckedGroceryItems } from '@/hooks/queries/useGrocery';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Mascot } from '../common/Mascot';
import { pageStyles } from '../layout/pageStyles';

interface GroceryListFooterProps {
  itemCount: number;
  checkedCount: number;
}

const PICTURE_SIZE = 56;

/** Has the same layout in every state, so that checking an item does not scroll the list. */
export function GroceryListFooter({
  itemCount,
  checkedCount,
}: GroceryListFooterProps): ReactElement {
  const clearChecked = useClearCheckedGroceryItems();
  const isAllChecked = checkedCount === itemCount;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.picture}>
          {isAllChecked ? (
            <Mascot height={PICTURE_SIZE} leafCount={5} />
          ) : (
            <IconTile icon="basket" />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="subheading" color={isAllChecked ? 'success' : 'text'}>
            {isAllChecked ? GROCERY_STRINGS.allCheckedTitle : GROCERY_STRINGS.progressTitle}
          </AppText>
          <AppText variant="footnote" color="textTertiary" isTabular>
            {GROCERY_STRINGS.progress(checkedCount, itemCount)}
          </AppText>
        </View>
      </View>
      <View style={pageStyles.wrappingRow}>
        <Button
          label={GROCERY_STRINGS.clearChecked}
          variant={isAllChecked ? 'primary' : 'secondary'}
          size="small"
          isDisabled={checkedCount === 0}
          onPress={clearChecked}
          style={styles.button}
        />
        <Button
          label={GROCERY_STRINGS.shopForPlan}
          variant="secondary"
          size="small"
          onPress={() => router.navigate(ROUTES.shopping)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  picture: { width: 48, height: PICTURE_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
