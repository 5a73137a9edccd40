export const settings = {
  title: 'Settings',
  plan: {
    free: 'Free plan',
    freeUse: '{{used}} of {{limit}} stocks, funds and coins',
    upgrade: 'Get Pro',
    pro: 'Pro',
    proUse: 'Unlimited stocks, funds and coins',
    manage: 'Manage',
  },
  general: {
    title: 'General',
    baseCurrency: 'Base currency',
    spending: 'Monthly spending',
    notSet: 'Not set',
    timeZone: 'Time zone',
    family: 'Family',
  },
  zones: {
    search: 'Search by city',
    hint: 'It decides when a day, a month and Sunday begin.',
    device: '{{zone}} (this device)',
    none: 'No time zone matches. Try a large city nearby, or a full name such as Europe/Berlin.',
  },
  reminders: {
    title: 'Reminders',
    remindDividends: 'Dividends',
    remindMilestones: 'Coverage milestones',
    remindSunday: 'Sunday summary',
  },
  notSaved: 'Not saved. {{reason}}',
  unsaved: 'A change to your settings was not saved.',
  review: 'Review',
  spending: {
    amount: 'What you spend in a month',
    hint: 'Leave it empty to hide coverage and the FIRE target.',
    currency: 'Currency you spend in',
    about:
      'Coverage is your passive income divided by this amount. It keeps its own currency, so changing the base currency leaves coverage as it is.',
  },
  data: {
    title: 'Your data',
    json: 'Export JSON',
    csv: 'Export CSV',
    holdings: 'Holdings',
    payments: 'Payments',
    restore: 'Restore from a file',
    deleteAll: 'Delete all data',
  },
  export: {
    sending: 'Sending your latest changes',
    preparing: 'Preparing your file',
    downloading: 'Downloading, {{size}} MB so far',
    done: 'Exported {{name}}',
    phoneCopy:
      'The server could not make the file, so {{name}} is this device’s copy, with its unsent changes. It restores like any export, but has no saved notes or questions.',
    withoutUnsaved:
      'Exported {{name}}. Changes marked “Not saved” are not in it.',
    noCopy: 'Your data has not reached this device yet. Connect and try again.',
    csvOffline:
      'A CSV export needs a connection. Export JSON works without one.',
    failed: 'The export failed. {{reason}}',
  },
  deleteAll: {
    title: 'Delete all data?',
    message:
      'This erases your account with every holding, payment, note and question, your history and any family link, from the server and from your devices. It cannot be undone.',
    subscription:
      'It does not cancel a subscription. Cancel that in the store where you bought it.',
    exportFirst: 'Export JSON first',
    typeWord: 'Type DELETE to confirm',
    confirm: 'Delete all',
    working: 'Deleting your data',
    offline: 'Deleting needs a connection. Nothing has been deleted.',
    pending:
      'The server has not confirmed the deletion yet. It finishes by itself as soon as there is a connection.',
  },
  signOut: {
    label: 'Sign out',
    account: 'Signed in as {{email}}',
    title_one: '1 change has not reached the server',
    title_other: '{{count}} changes have not reached the server',
    message:
      'Unsent changes stay on this device, and go out when you next sign in here. Until then your other devices will not show them.',
  },
  restore: {
    title: 'Restore',
    introTitle: 'Bring your data back',
    intro:
      'Choose a file that Export JSON made. You will see what it holds before anything changes, and a restore never deletes.',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    offline: 'Restoring needs a connection.',
    tooLarge: 'This file is larger than the limit of {{limit}} MB.',
    uploading: 'Uploading, {{percent}}%',
    checking: 'Checking the file',
    restoring: 'Restoring',
    syncing: 'Updating this device',
    exportedOn: 'Exported on {{date}}',
    phoneCopy: 'Exported offline on {{date}}, from a device’s copy',
    toRestore: '{{number}} to restore',
    counts: {
      holdings: 'Holdings',
      payments: 'Payments',
      series: 'Recurring entries',
      snapshots: 'Days of history',
      notes: 'Notes',
      questions: 'Questions',
    },
    takesSettings: 'Your settings will be filled in from the file.',
    keepsSettings: 'Your settings stay as they are.',
    nothingNew:
      'Your account already has everything in this file, or a newer version of it.',
    holdings: 'Holdings to restore',
    ticked: '{{ticked}} of {{all}}',
    effect: {
      add: 'New',
      update: 'Newer in the file',
      undelete: 'Deleted here, comes back',
    },
    overLimit:
      'This would make {{total}} stocks, funds and coins, and the free plan holds {{limit}}. Get Pro, or untick {{over}}.',
    untickAll: 'Untick stocks, funds and coins',
    confirm: 'Restore',
    noAnswer:
      'The server did not answer, so the restore may or may not have run. Restoring again is safe: nothing is added twice.',
    doneTitle: 'Your data is restored',
    done: 'Holdings: {{holdings}}. Payments: {{payments}}. Days of history: {{snapshots}}.',
    seeNumbers: 'See my numbers',
  },
} as const;
