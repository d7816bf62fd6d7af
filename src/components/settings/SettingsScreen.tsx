import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BACKUP_STRINGS } from '@/constants/strings/backup';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { SPACING } from '@/constants/tokens';

import { EraseRow } from '../backup/EraseRow';
import { ExportBackupRow } from '../backup/ExportBackupRow';
import { ExportCsvRow } from '../backup/ExportCsvRow';
import { RestoreBackupRow } from '../backup/RestoreBackupRow';
import { AppText } from '../common/AppText';
import { BackHeader } from '../layout/BackHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { AboutGroup } from './AboutGroup';
import { CleanseGroup } from './CleanseGroup';
import { PreferencesGroup } from './PreferencesGroup';
import { SettingsGroup } from './SettingsGroup';

export function SettingsScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Screen header={<BackHeader title={SETTINGS_STRINGS.title} />}>
      <ScrollContent contentContainerStyle={styles.content}>
        <PreferencesGroup />
        <CleanseGroup />
        <SettingsGroup
          label={SETTINGS_STRINGS.groups.data}
          footnote={SETTINGS_STRINGS.dataFootnote}
        >
          <ExportBackupRow title={BACKUP_STRINGS.exportBackup} />
          <RestoreBackupRow />
          <ExportCsvRow />
          <EraseRow />
        </SettingsGroup>
        <AboutGroup />
        {version !== undefined && (
          <AppText variant="footnote" color="textTertiary" isCentered>
            {SETTINGS_STRINGS.version(version)}
          </AppText>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl },
});
