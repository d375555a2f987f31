export const en = {
  channel: 'My hours',
  updated: 'update',
  forecastOf: (time: string) => `Forecast from ${time}`,
  noForecast: 'No recent forecast',
  noForecastBody: 'Until you open the app with a connection, it cannot warn you.',
};
