import notifee from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { renderWithStore } from '../../../test/renderWithStore';
import { sessionCleanups } from '../../services/sessionCleanups';
import { Reminders } from './Reminders';

jest.mock('../../services/files', () => ({
  removeTemporaryFiles: async () => {},
}));

it('hands Sundays to the phone after the launch, and takes them back at sign-out', async () => {
  const { standIn } = await renderWithStore(<Reminders />, {
    settings: { remindSunday: true },
    routes: {
      'GET /notifications': () => ({ notifications: [] }),
      'PUT /notifications/token': () => ({}),
    },
  });
  expect(standIn.calls()).not.toContain('GET /notifications');
  await waitFor(
    () => expect(standIn.calls()).toContain('PUT /notifications/token'),
    { timeout: 20_000 },
  );
  const [message, trigger] = jest.mocked(notifee.createTriggerNotification).mock
    .calls[0];
  expect(message.title).toBe('Sunday summary');
  expect(new Date(trigger.timestamp).toUTCString()).toMatch(/^Sun.* 09:00:00/);

  await Promise.all(sessionCleanups.map(cleanUp => cleanUp()));
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});
