import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface HeroCardProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons. */
  children: ReactNode;
}

export function HeroCard({ illustration, title, message, children }: HeroCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.xl },
  illustration: { alignItems: 'center' },
  message: { marginBottom: SPACING.sm },
});
