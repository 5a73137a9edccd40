import type { ExportedRecords } from '@pit/core/export/file';
import type { Context } from '../context';

type SavedTexts = Pick<ExportedRecords, 'notes' | 'questions'>;

export async function readSavedTexts(
  { db }: Context,
  userId: string,
): Promise<SavedTexts> {
  const query = {
    where: { userId },
    attributes: { exclude: ['userId'] },
    order: ['createdAt', 'id'],
    raw: true,
  };
  const dated = <Saved extends { createdAt: Date }>(saved: Saved) => ({
    ...saved,
    createdAt: saved.createdAt.toISOString(),
  });
  return {
    notes: (await db.models.Note.findAll(query)).map(dated),
    questions: (await db.models.Question.findAll(query)).map(dated),
  };
}

export async function addSavedTexts(
  { db }: Context,
  userId: string,
  { notes, questions }: SavedTexts,
): Promise<void> {
  const owned = <Saved extends { createdAt: string }>(saved: Saved) => ({
    ...saved,
    userId,
    createdAt: new Date(saved.createdAt),
  });
  await db.models.Note.bulkCreate(notes.map(owned), { returning: false });
  await db.models.Question.bulkCreate(questions.map(owned), {
    returning: false,
  });
}
