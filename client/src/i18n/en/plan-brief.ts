export const en = {
  title: 'Plan around the cold',
  mildest: (time: string) => `Mildest hour: ${time}`,
  unknown: 'unknown',
  nothingCold: 'Nothing cold',
  nothingColdKnown: 'Nothing cold in the known hours',
  verdict: { past: 'Past your limit', unknown: 'Some hours unknown', notPast: 'Not past your limit' },
  limit: (value: string) => `Limit: ${value}`,
  notInForecast: 'Limit not reached in this forecast',
  notBefore: (time: string) => `Limit not reached before ${time}`,
  mayLast: 'may last longer',
  earlierUnknown: 'some earlier hours unknown',
  note: 'A forecast cannot announce a closure: schools and organisers decide from a station reading. Cold can do harm before any limit is reached.',
};
