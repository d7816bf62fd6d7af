import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import { RADII, SPACING } from '@/constants/tokens';
import type { Cleanse } from '@/domain/cleanse';
import type { DateRange } from '@/domain/localDate';
import type { WeightEntry } from '@/domain/weight/weight';
import { useWeighIns } from '@/hooks/queries/useProgress';
import { createThemedStyles } from '@/hooks/useTheme';

import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { pageStyles } from '../layout/pageStyles';
import { ScrollContent } from '../layout/ScrollContent';
import { WeighInRow } from './WeighInRow';

interface WeighInListProps {
  dateRange: DateRange;
  cleanse: Cleanse | null;
  onAdd: () => void;
  onEdit: (entry: WeightEntry) => void;
}

const STRINGS = PROGRESS_STRINGS.weighIns;

export function WeighInList({
  dateRange,
  cleanse,
  onAdd,
  onEdit,
}: WeighInListProps): ReactElement | null {
  const styles = useStyles();
  const weighIns = useWeighIns(dateRange);
  if (!weighIns) return null;
  if (weighIns.length === 0) {
    return (
      <ScrollContent>
        <EmptyState title={STRINGS.emptyTitle} message={STRINGS.emptyMessage}>
          <Button label={STRINGS.add} onPress={onAdd} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <FlashList
      data={weighIns}
      keyExtractor={({ entry }) => entry.id}
      // The default keeps the visible rows in place, which hides a row that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View style={pageStyles.column}>
          <View
            style={[
              styles.cell,
              index === 0 && styles.firstCell,
              index === weighIns.length - 1 && styles.lastCell,
            ]}
          >
            {index > 0 && <Divider isInset />}
            <WeighInRow weighIn={item} cleanse={cleanse} onEdit={onEdit} />
          </View>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingTop: SPACING.md, paddingBottom: SPACING.xxxl },
  cell: { overflow: 'hidden', backgroundColor: colors.card },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
