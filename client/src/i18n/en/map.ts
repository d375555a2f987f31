export const en = {
  open: 'Open',
  myLocation: 'My location',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  pickCentre: 'Pin the centre of the map',
  keys: 'World map. Arrow keys move it, and Enter pins its centre.',
  offline: 'Offline – new places have no weather. The Calculator still works.',
  notLoaded: { title: 'The map could not be loaded', body: 'Check your connection.' },
  noGraphics: {
    title: 'This browser cannot draw the map',
    body: 'The map needs WebGL 2. Search finds any town, and takes coordinates too.',
  },
  naming: 'Finding the nearest town…',
  away: (distance: string) => `${distance} away`,
  forecast: 'Forecast',
  old: 'Old data',
  noWeather: 'no current weather',
};
