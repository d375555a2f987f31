export const en = {
  toggle: 'Wind chill colours',
  titleNow: 'Wind chill now',
  titleAt: (time: string) => `Wind chill, ${time}`,
  legend: 'Colours',
  band: (risk: string, start: string) => `${risk} from ${start}`,
  age: (duration: string) => `${duration} old`,
  shownFor: (time: string) => `colours for ${time}`,
  loading: 'Loading colours…',
  offline: 'Colours need a connection. No colour does not mean mild.',
  failed: 'The colours could not be loaded. No colour does not mean mild.',
  incomplete: 'Some colours are missing. Grey or blank areas may be cold.',
  outOfReach: 'The colours do not reach this time. No colour does not mean mild.',
};
