import { Refusal } from '@pit/core/refusal';
import type { Note, Question } from '@pit/core/schemas/assistant';
import type { Context } from '../context';
import { addSavedTexts } from '../export/savedTexts';
import { withUser } from '../users';

const MOST_SAVED = 5000;

interface Saved {
  notes: Note;
  questions: Question;
}

export const removeText = (
  context: Context,
  userId: string,
  table: keyof Saved,
  id: string,
) =>
  withUser(context, userId, async () => {
    await context.db.query(
      `DELETE FROM ${table} WHERE user_id = $1 AND id = $2`,
      [userId, id],
    );
  });

/** A saved text never changes, so a retry under its id does nothing. */
export const saveText = <Table extends keyof Saved>(
  context: Context,
  userId: string,
  table: Table,
  text: Omit<Saved[Table], 'createdAt'>,
) =>
  withUser(context, userId, async () => {
    const [stored] = await context.db.query<{
      count: number;
      known: boolean | null;
    }>(
      `SELECT count(*)::int, bool_or(id = $2) AS known
       FROM ${table} WHERE user_id = $1`,
      [userId, text.id],
    );
    if (stored?.known) {
      return;
    }
    if (stored && stored.count >= MOST_SAVED) {
      throw new Refusal(
        'too_large',
        `At most ${MOST_SAVED} ${table} can be saved. Delete some first.`,
      );
    }
    const createdAt = context.clock().toISOString();
    await addSavedTexts(context, userId, {
      notes: [],
      questions: [],
      [table]: [{ ...text, createdAt }],
    });
  });
