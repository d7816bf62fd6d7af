import { ROUTES } from '@/constants/routes';
import { NOTIFICATION_STRINGS } from '@/constants/strings/reminders';
import type { SqlReader } from '@/database/database';
import { selectOpenCleanse } from '@/database/repositories/cleanseRepository';
import { selectGuidelineHeadings } from '@/database/repositories/guidelineRepository';
import { selectUnpreparedDayNumbers } from '@/database/repositories/preparationRepository';
import { selectReminders } from '@/database/repositories/reminderRepository';
import { selectSettings } from '@/database/repositories/settingsRepository';
import { selectWaterGlasses } from '@/database/repositories/waterRepository';
import type { GuidelineHeading } from '@/domain/guideline';
import { getLocalDate } from '@/domain/localDate';
import { computeReminderSchedule, type ReminderOccurrence } from '@/domain/reminderSchedule';
import type { ReminderNotification } from '@/services/reminderScheduler';

function getNotificationContent(
  { kind, dayNumber }: ReminderOccurrence,
  cleanseId: string,
  headings: readonly GuidelineHeading[],
): Pick<ReminderNotification, 'title' | 'body' | 'path'> {
  switch (kind) {
    case 'guideline': {
      const heading = headings[dayNumber - 1];
      if (!heading) throw new Error(`headings has no entry for dayNumber ${dayNumber}`);
      return {
        title: NOTIFICATION_STRINGS.guidelineTitle(dayNumber, heading.title),
        body: heading.summary,
        path: ROUTES.guideline(dayNumber, cleanseId),
      };
    }
    case 'water':
      return { ...NOTIFICATION_STRINGS.water, path: ROUTES.today };
    case 'preparation':
      return {
        title: NOTIFICATION_STRINGS.preparationTitle,
        body: NOTIFICATION_STRINGS.preparationBody(dayNumber),
        path: ROUTES.today,
      };
  }
}

/**
 * Returns the notifications that should be pending at `now`, or null when reminders are inactive:
 * all are off, or no cleanse is open.
 */
export async function loadNotifications(
  reader: SqlReader,
  now: Date,
): Promise<ReminderNotification[] | null> {
  const reminders = await selectReminders(reader);
  if (!reminders.some(({ isEnabled }) => isEnabled)) return null;
  const cleanse = await selectOpenCleanse(reader);
  if (!cleanse) return null;

  const headings = await selectGuidelineHeadings(reader);
  // Not from the settings store, which lags behind the database during a restore.
  const settings = await selectSettings(reader);
  const glassCount = await selectWaterGlasses(reader, getLocalDate(now));
  const occurrences = computeReminderSchedule({
    now,
    cleanse,
    reminders,
    isWaterGoalMet: settings !== null && glassCount >= settings.waterGoalGlasses,
    unpreparedDayNumbers: await selectUnpreparedDayNumbers(reader, cleanse),
  });
  return occurrences.map((occurrence) => ({
    id: `${occurrence.kind}-${occurrence.dayNumber}`,
    triggerTimeMs: occurrence.triggerTime.getTime(),
    ...getNotificationContent(occurrence, cleanse.id, headings),
  }));
}
