import {
  draftSchema,
  noteInputSchema,
  noteRequestSchema,
  questionInputSchema,
  questionRequestSchema,
  savedTextsSchema,
} from '@pit/core/schemas/assistant';
import { abandonmentOf } from '../middleware/abandonment';
import { draftAnswer, draftNote } from '../services/assistant/drafts';
import { removeText, saveText } from '../services/assistant/saved';
import { readSavedTexts } from '../services/export/savedTexts';
import { endpoint } from './endpoint';
import { idParams } from './stamps';

export const assistantEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/assistant',
      summary: 'List the saved notes and questions',
      reply: savedTextsSchema,
    },
    ({ context, caller }) => readSavedTexts(context, caller.id),
  ),
  endpoint(
    {
      method: 'post',
      path: '/notes/draft',
      summary: 'Write a month’s note, without saving it',
      body: noteRequestSchema,
      reply: draftSchema,
    },
    ({ context, caller, body, response }) =>
      draftNote(context, caller, body, abandonmentOf(response)),
  ),
  endpoint(
    {
      method: 'post',
      path: '/questions/draft',
      summary: 'Answer a question, without saving it',
      body: questionRequestSchema,
      reply: draftSchema,
    },
    ({ context, caller, body, response }) =>
      draftAnswer(context, caller, body, abandonmentOf(response)),
  ),
  endpoint(
    {
      method: 'put',
      path: '/notes/:id',
      summary: 'Save a note',
      params: idParams,
      body: noteInputSchema,
    },
    ({ context, caller, params, body }) =>
      saveText(context, caller.id, 'notes', { ...params, ...body }),
  ),
  endpoint(
    {
      method: 'put',
      path: '/questions/:id',
      summary: 'Save a question with its answer',
      params: idParams,
      body: questionInputSchema,
    },
    ({ context, caller, params, body }) =>
      saveText(context, caller.id, 'questions', { ...params, ...body }),
  ),
  ...(['notes', 'questions'] as const).map(table =>
    endpoint(
      {
        method: 'delete',
        path: `/${table}/:id`,
        summary: `Delete one of the saved ${table}`,
        params: idParams,
      },
      ({ context, caller, params }) =>
        removeText(context, caller.id, table, params.id),
    ),
  ),
];
