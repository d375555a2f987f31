export const en = {
  temperature: 'Temperature',
  windSpeed: 'Wind speed',
  prompt: 'Enter a temperature and a wind speed, or tap the chart.',
  chart: 'Wind chill chart',
  cell: (air: string, wind: string, result: string) => `Air ${air} at ${wind}: ${result}`,
  onTheMove: 'On the move',
  activity: { still: 'Still', run: 'Run', cycle: 'Cycle', ski: 'Ski', snowmobile: 'Snowmobile' },
  activityLabel: 'Activity',
  ownSpeed: 'Own speed',
  standard: (result: string) => `Standard result: ${result}`,
  estimate: (speed: string) => `Estimate at ${speed} into the wind`,
  estimateNote: 'Your speed is added to the wind as a headwind. This is outside the standard.',
};
