import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { SPACING } from '@/constants/tokens';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Disclaimer } from '../onboarding/Disclaimer';
import { SuitabilitySheet } from '../onboarding/SuitabilitySheet';
import { AboutSheet } from './AboutSheet';
import { SettingsGroup } from './SettingsGroup';

export function AboutGroup(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'about' | 'suitability' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <View>
      <SettingsGroup label={SETTINGS_STRINGS.groups.about}>
        <View style={styles.disclaimer}>
          <Disclaimer onShowDetails={() => setOpenSheet('suitability')} />
        </View>
        <ListRow
          title={SETTINGS_STRINGS.about}
          subtitle={SETTINGS_STRINGS.aboutHint}
          leading={<IconTile icon="leaf" color="success" />}
          onPress={() => setOpenSheet('about')}
        />
      </SettingsGroup>
      {openSheet === 'about' && <AboutSheet onClose={closeSheet} />}
      {openSheet === 'suitability' && <SuitabilitySheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
