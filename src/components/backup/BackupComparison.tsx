import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BACKUP_STRINGS, USER_TABLE_LABELS } from '@/constants/strings/backup';
import { SPACING } from '@/constants/tokens';
import type { RowCounts, UserTableName } from '@/domain/backup';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';

interface BackupComparisonProps {
  backupCounts: RowCounts;
  /** Null when the phone holds nothing that the backup would replace. */
  storedCounts: RowCounts | null;
}

const LISTED_TABLE_NAMES: readonly UserTableName[] = [
  'cleanse',
  'meal_entry',
  'workout_entry',
  'water_log',
  'weight_entry',
  'check_in',
  'favourite',
  'grocery_item',
];

const { storedColumn, backupColumn } = BACKUP_STRINGS.restore;

export function BackupComparison({
  backupCounts,
  storedCounts,
}: BackupComparisonProps): ReactElement {
  const { formatInteger } = useRegionFormat();
  const labelStyle = useIsLargeText() ? styles.fullWidthLabel : styles.label;
  const columns = [
    ...(storedCounts ? [{ ...storedColumn, counts: storedCounts, isBackup: false }] : []),
    { ...backupColumn, counts: backupCounts, isBackup: true },
  ];

  function formatSpokenRow(tableName: UserTableName): string {
    const cells = columns.map(({ spokenCount, counts }) =>
      spokenCount(formatInteger(counts[tableName])),
    );
    return `${USER_TABLE_LABELS[tableName]}: ${cells.join(', ')}`;
  }

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={labelStyle} />
        {columns.map(({ title, isBackup }) => (
          <AppText
            key={title}
            variant="smallLabel"
            color={isBackup ? 'accent' : 'textTertiary'}
            style={styles.cell}
          >
            {title}
          </AppText>
        ))}
      </View>
      {LISTED_TABLE_NAMES.map((tableName) => (
        <View key={tableName} accessible role="group" aria-label={formatSpokenRow(tableName)}>
          <Divider />
          <View style={styles.row}>
            <AppText style={labelStyle}>{USER_TABLE_LABELS[tableName]}</AppText>
            {columns.map(({ title, counts, isBackup }) => (
              <AppText
                key={title}
                variant={isBackup ? 'label' : 'body'}
                color={isBackup ? 'text' : 'textTertiary'}
                isTabular
                style={styles.cell}
              >
                {formatInteger(counts[tableName])}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1.25 },
  fullWidthLabel: { width: '100%' },
  cell: { flex: 1, textAlign: 'right' },
});
