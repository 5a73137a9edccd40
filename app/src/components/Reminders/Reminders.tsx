import { milestonesReached } from '@pit/core/numbers/milestones';
import { planReminders } from '@pit/core/reminders/plan';
import { wantsReminder } from '@pit/core/reminders/reminder';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useBackend } from '../../hooks/useBackend';
import { usePushPermission } from '../../hooks/usePushPermission';
import {
  fetchReminders,
  sendPushToken,
} from '../../services/backend/notifications';
import { clock } from '../../services/clock';
import { deviceReminders } from '../../services/reminders/deviceReminders';
import { useAppSelector } from '../../store/hooks';
import { selectNumbers } from '../../store/selectors/numbers';
import { selectPortfolio } from '../../store/selectors/portfolio';
import {
  selectNow,
  selectOffline,
  selectUserId,
} from '../../store/selectors/session';

import type { RootState } from '../../store/state';

/** Keeps the work away from the launch and from a run of edits. */
const REST_MS = 1500;

/**
 * Moves when the server may have a new reminder. The cursor's last part is left
 * out, since anybody's prices move it; the user's own matter only as a milestone.
 */
function newsMark(state: RootState) {
  const numbers = selectNumbers(state);
  const own = state.copy?.cursor.replace(/\.\d+$/, '');
  return numbers ? `${own} ${milestonesReached(numbers).length}` : undefined;
}

/** Draws nothing. Keeps the device's reminders in step with the numbers. */
export function Reminders() {
  const store = useStore<RootState>();
  const backend = useBackend();
  const portfolio = useAfterPaint(selectPortfolio);
  const hour = useAppSelector(selectNow);
  const userId = useAppSelector(selectUserId);
  const offline = useAppSelector(selectOffline);
  const cursor = useAppSelector(state => state.copy?.cursor);
  const { allowed } = usePushPermission();

  useEffect(() => {
    const run = async () => {
      const mark = newsMark(store.getState());
      const worthAsking =
        !offline && mark && (await deviceReminders.mayHaveNews(mark));
      const recorded = worthAsking
        ? await fetchReminders(backend).catch(() => null)
        : null;
      const numbers = selectNumbers(store.getState());
      if (!numbers) {
        return;
      }
      await deviceReminders.deliver({
        now: clock().getTime(),
        planned: planReminders(numbers),
        recorded,
        mark,
        wants: ({ kind }) => wantsReminder(numbers.portfolio.settings, kind),
        sendToken: token => sendPushToken(backend, token),
        isCurrent: () => selectUserId(store.getState()) === userId,
      });
    };
    // A round that fails is made up for by the next change, or the next hour.
    const timer = setTimeout(() => run().catch(() => {}), REST_MS);
    return () => clearTimeout(timer);
  }, [store, backend, portfolio, hour, userId, offline, cursor, allowed]);

  return null;
}
