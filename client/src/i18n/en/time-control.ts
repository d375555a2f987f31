export const en = {
  now: 'Now',
  day: 'Day',
  time: 'Time',
  earlier: 'One hour earlier',
  later: 'One hour later',
  onPlaceClock: (time: string, place: string) => `${time}, ${place} time`,
  onDeviceClock: (time: string) => `${time}, your time`,
};
