export const en = {
  verdict: { past: 'Past your limit', unknown: 'Some hours unknown', notPast: 'Not past your limit' },
  shortLimit: {
    windChill: (value: string) => `limit ${value}`,
    air: (value: string) => `air limit ${value}`,
  },
  limit: (value: string) => `Limit: ${value}`,
  pastUntil: (time: string) => `Past your limit until ${time}`,
  again: (time: string) => `again from ${time}`,
  notInForecast: 'Limit not reached in this forecast',
  notBefore: (time: string) => `Limit not reached before ${time}`,
  mayLast: 'may last longer',
  earlierUnknown: 'some earlier hours unknown',
  note: 'A forecast cannot announce a closure: schools and organisers decide from a station reading. Cold can do harm before any limit is reached.',
};
