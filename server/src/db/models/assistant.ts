import { DataTypes, type Sequelize } from 'sequelize';
import { key, type Row } from './columns';

const { DATE, TEXT } = DataTypes;

interface SavedText {
  userId: string;
  id: string;
  text: string;
  wordedBy: 'ai' | 'template';
  createdAt: Date;
}

const savedText = () => ({
  userId: key(),
  id: key(),
  text: TEXT,
  wordedBy: TEXT,
  createdAt: DATE,
});

export const defineAssistantModels = (sequelize: Sequelize) => ({
  Note: sequelize.define<Row<SavedText & { month: string }>>('note', {
    ...savedText(),
    month: TEXT,
  }),
  Question: sequelize.define<Row<SavedText & { answer: string }>>('question', {
    ...savedText(),
    answer: TEXT,
  }),
});
