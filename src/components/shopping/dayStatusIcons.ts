export const DAY_STATUS_ICONS = {
  added: { name: 'basket', color: 'success' },
  changed: { name: 'swap-horizontal', color: 'workout' },
} as const;
