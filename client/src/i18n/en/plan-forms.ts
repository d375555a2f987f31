export const en = {
  discardQuestion: 'Discard your changes?',
  discard: 'Discard',
  keepEditing: 'Keep editing',

  presets: 'Start from',
  preset: { children: 'Children', racing: 'Ski racing' },
  source: {
    children: (limit: string) =>
      `Canadian Paediatric Society: children stay indoors at a wind chill of ${limit} or colder.`,
    racing: (limit: string) =>
      `International Ski Federation (FIS), 2007 rules: cross-country races are delayed or cancelled when the air is below ${limit}.`,
  },
  measure: 'Goes by',
  limit: 'Limit',
  marks: (limit: string) => `Marks every hour with ${limit} or colder.`,
  calmHours: 'Calm hours have no wind chill, and count by their exposure in light wind.',
  removeLimit: 'Remove limit',
  limitRemoved: 'Limit removed',

  templates: 'Start from a template',
  name: 'Name',
  from: 'From',
  to: 'To',
  toOptional: 'To (optional)',
  badTime: 'Enter a time, such as 8:30, 17:00 or 5 pm',
  weekdays: 'Starts on',
  noWeekday: 'Choose at least one day',
  place: 'Place',
  viewedPlace: 'The place I view',
  placeHint: 'Any place that you have saved can be chosen here.',
  whoseLimit: 'Which limit',
  ownLimit: 'Its own limit',
  noLimit: 'No limit',
  noSpeed: 'None',
  deleted: (name: string) => `Deleted ${name}`,

  length: 'Length',
  allowedHours: 'Allowed hours',
  ahead: 'How far ahead',
  tooShort: (length: string) => `Allow at least ${length}`,
};
