export const en = {
  from: (time: string) => `From ${time}`,
  until: (time: string) => `Until ${time}`,
  expires: (time: string) => `Expires ${time}`,
  issued: (time: string) => `Issued ${time}`,
  checked: (time: string) => `Checked ${time}`,
  checking: 'Checking official alerts…',
  none: (time: string) => `No official alerts when checked at ${time}.`,
  failed: 'Official alerts could not be checked.',
  notCovered: 'This app has no source of official alerts for this place. Check the local weather service.',
};
