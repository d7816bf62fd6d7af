import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { CHECK_IN_STRINGS } from '@/constants/strings/checkIn';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { LINKED_ARTICLE_IDS } from '@/domain/article';
import { needsCareAdvice } from '@/domain/checkIn';
import type { LocalDate } from '@/domain/localDate';
import { useCheckIn, useDeleteCheckIn, useSaveCheckIn } from '@/hooks/queries/useCheckIns';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { EnergyPicker } from './EnergyPicker';

interface CheckInCardProps {
  date: LocalDate;
  /** Opens `CheckInSheet` for `date`. */
  onEditNote: () => void;
}

export function CheckInCard({ date, onEditNote }: CheckInCardProps): ReactElement {
  const checkIn = useCheckIn(date);
  const saveCheckIn = useSaveCheckIn();
  const deleteCheckIn = useDeleteCheckIn();
  const selectedLevel = checkIn?.energyLevel ?? null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" variant="subheading">
          {CHECK_IN_STRINGS.question}
        </AppText>
        <AppText variant="footnote" color="textTertiary">
          {CHECK_IN_STRINGS.optional}
        </AppText>
      </View>
      <EnergyPicker
        selectedLevel={selectedLevel}
        onChange={(energyLevel) => void saveCheckIn({ date, energyLevel })}
      />
      {needsCareAdvice(selectedLevel) && (
        <Notice icon="heart" color="favourite" message={CHECK_IN_STRINGS.careAdvice}>
          <Touchable
            aria-label={CHECK_IN_STRINGS.careLink}
            onPress={() => router.navigate(ROUTES.article(LINKED_ARTICLE_IDS.seekCare))}
            style={styles.careLink}
          >
            <AppText variant="label" color="accent">
              {CHECK_IN_STRINGS.careLink}
            </AppText>
          </Touchable>
        </Notice>
      )}
      {checkIn?.note && <AppText color="textSecondary">{checkIn.note}</AppText>}
      {checkIn && (
        <View style={[styles.row, styles.actions]}>
          <Button
            label={checkIn.note ? CHECK_IN_STRINGS.editNote : CHECK_IN_STRINGS.addNote}
            icon="create-outline"
            variant="text"
            size="small"
            onPress={onEditNote}
          />
          <Button
            label={CHECK_IN_STRINGS.remove}
            accessibilityLabel={CHECK_IN_STRINGS.removeLabel}
            variant="text"
            size="small"
            onPress={() => deleteCheckIn(checkIn)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  // Text buttons have touch padding of their own.
  actions: { marginVertical: -SPACING.sm },
  careLink: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.xs,
  },
});
