export const en = {
  label: 'Notify me',
  when: { off: 'Off', always: 'Every time', trouble: 'Past the limit or in a hazard' },
  ahead: 'How far ahead',
  evening: 'The evening before',
  next: (time: string) => `Next notification: ${time}`,
  quiet: 'Nothing in this forecast would set one off.',
  unlessUpdated: (time: string) => `If no newer forecast arrives by ${time}:`,
  noLimit: 'With no limit set, only wet cold, freezing rain and blowing snow count, however cold it gets.',
  followsViewed: 'It tells of whichever place you viewed last. Choose a saved place to keep it there.',
  phoneOnly: 'The phone app delivers notifications. A browser can only preview them.',
  access: {
    askable: { message: 'The app cannot notify you until you allow it.', action: 'Allow' },
    refused: {
      message: 'Notifications are off in your phone’s settings, so none will come.',
      action: 'Open settings',
    },
  },
};
