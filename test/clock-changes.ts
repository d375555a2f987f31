/** Chicago on Saturday 13 March at 12:00. Sunday skips 02:00. */
export const SPRING = {
  asOfMs: Date.parse('2027-03-13T12:00:00-06:00'),
  offsetAt: (ms: number) => (ms < Date.parse('2027-03-14T08:00:00Z') ? -360 : -300),
};

/** Chicago on Saturday 6 November at 12:00. Sunday has 01:00 twice. */
export const AUTUMN = {
  asOfMs: Date.parse('2027-11-06T12:00:00-05:00'),
  offsetAt: (ms: number) => (ms < Date.parse('2027-11-07T07:00:00Z') ? -300 : -360),
};
