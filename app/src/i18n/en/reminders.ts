export const reminders = {
  channel: 'Reminders',
  notAllowed: 'Reminders need your permission to show notifications.',
  allow: 'Allow',
  blocked:
    'Notifications are turned off for this app. Turn them on in the system settings.',
  blockedInBrowser:
    'This browser does not show notifications for this page. Allow them in its site settings.',
  openSettings: 'Open settings',
} as const;
