export const en = {
  received: {
    title: 'Weather on this device',
    some: 'The forecasts and alerts on this device came with these credits.',
    none: 'There is no forecast on this device. Open a place, and its provider’s credit will appear here.',
  },
  providers: {
    title: 'Weather services',
    paragraphs: [
      'Live forecasts come from Open-Meteo, or from MET Norway when that fails, both under the CC BY 4.0 licence. We convert their units, cut them into local days and derive the wind chill.',
      'Alerts come from Environment and Climate Change Canada and the US National Weather Service, in their own words.',
    ],
  },
  places: {
    title: 'Place names',
    paragraphs: [
      'Places come from GeoNames, under the CC BY 4.0 licence, and remote outposts from city-timezones, under the MIT licence. We merged the lists, dropped duplicates, rounded positions and added a few cold places.',
    ],
  },
  map: {
    title: 'Map',
    apple: 'The map is Apple Maps. The “Legal” link on it lists Apple’s sources.',
    tiles: (host: string) =>
      `The detailed map is served by ${host}, in the OpenMapTiles format, with data from OpenStreetMap’s contributors.`,
    outline: 'The world outline is from Natural Earth, in the public domain.',
  },
};
