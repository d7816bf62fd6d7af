import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import { SPACING } from '@/constants/tokens';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeading } from './CardHeading';

interface NoCleanseCardProps {
  onStart: () => void;
}

const STRINGS = PROGRESS_STRINGS.noCleanse;

export function NoCleanseCard({ onStart }: NoCleanseCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <CardHeading icon={{ name: 'calendar', color: 'accent' }} title={STRINGS.title} />
      <AppText color="textSecondary">{STRINGS.message}</AppText>
      <Button
        label={STRINGS.action}
        variant="secondary"
        size="medium"
        onPress={onStart}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  action: { marginTop: SPACING.sm },
});
