export const en = {
  height: 'Height',
  forecastFor: (height: string) => `Forecast for a height of ${height}`,
  setOne: 'Set a height',
  ofTerrain: 'Going higher or lower? Set your own',
  ridges: 'Ridges are windier than forecast',
  notFor: (height: string) => `The service gave none for ${height}`,
  explanation:
    'A height corrects the temperature, not the wind. Expect more wind than forecast on ridges and summits.',
  clear: 'Clear the height',
  set: (height: string) => `Height set to ${height}`,
  cleared: 'Height cleared',
};
