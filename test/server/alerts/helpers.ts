export const PAST = '2027-01-14T12:00:00Z';
export const ENDING_SOON = { event_end_datetime: '2027-01-14T12:22:00Z', expiration_datetime: PAST };
