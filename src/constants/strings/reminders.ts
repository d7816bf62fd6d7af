import type { ReminderKind } from '@/domain/reminder';

export const REMINDER_LABELS: Record<ReminderKind, { title: string; description: string }> = {
  guideline: { title: 'Morning guideline', description: 'The day’s focus, in a line or two' },
  water: { title: 'Water', description: 'Stays quiet once you have met your goal' },
  preparation: {
    title: 'Tonight’s preparation',
    description: 'Only when there is something to soak or freeze',
  },
};

export const REMINDER_STRINGS = {
  title: 'Reminders',
  introduction: 'A gentle nudge, at the times that suit you.',
  time: 'Time',
  timeOf: (title: string) => `${title} time`,
  footnote:
    'Reminders come from your phone itself, so they work offline. They stop when your cleanse ends.',
  noCleanse: 'You have no cleanse under way, so your reminders will begin with the next one.',
  permission: {
    requestable: {
      title: 'Allow notifications',
      message: 'Your reminders cannot arrive until you let Upbeet show notifications.',
      action: 'Allow',
    },
    denied: {
      title: 'Notifications are turned off',
      message:
        'Your phone is not letting Upbeet show notifications, so no reminder will arrive. You can change that in its settings.',
      action: 'Open phone settings',
    },
  },
  permissionFailed: 'Notifications could not be turned on. Please try in your phone’s settings.',
};

export const NOTIFICATION_STRINGS = {
  channelName: 'Reminders',
  guidelineTitle: (dayNumber: number, title: string) => `Day ${dayNumber}: ${title}`,
  water: {
    title: 'Time for some water?',
    body: 'Pour yourself a glass, and tap here to log it.',
  },
  preparationTitle: 'Prepare tonight',
  preparationBody: (dayNumber: number) =>
    `There is a little soaking or freezing to do for day ${dayNumber}.`,
};
