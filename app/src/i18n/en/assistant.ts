export const assistant = {
  title: 'Notes and Ask',
  tabs: { notes: 'Monthly note', questions: 'Ask' },
  left: {
    notes: 'Notes: {{remaining}} of {{limit}} left',
    questions: 'Questions: {{remaining}} of {{limit}} left',
  },
  noneLeft: {
    notes: 'No notes are left this month.',
    questions: 'No questions are left this month.',
  },
  getPro: 'Get Pro',
  working: { notes: 'Writing your note', questions: 'Working on the answer' },
  wordedBy: { ai: 'Worded by AI', template: 'From a template, no AI' },
  noAi: {
    notes: 'This server has no AI service, so notes come from a template.',
    questions:
      'This server has no AI service, so only the suggested questions have answers, from a template.',
  },
  privacy:
    'Your question and your totals by type go to the AI service. Names of holdings never do.',
  offline: 'Notes and Ask needs a connection.',
  draft: 'Draft',
  discard: 'Discard',
  saved: 'Saved {{time}}',
  remove: {
    title: 'Delete this for good?',
    message: 'It cannot be brought back.',
  },
  earlierMonth: 'Earlier month',
  laterMonth: 'Later month',
  noNote: {
    title: 'No note for this month',
    body: 'A note explains what moved your net worth and your passive income.',
  },
  write: 'Write the note',
  writeAgain: 'Write another',
  earlier: 'Show earlier questions',
  suggestions: 'Ask about your numbers',
  question: 'Your question',
  send: 'Send',
  tooLong: 'A question can have {{limit}} characters. This one has {{length}}.',
} as const;
