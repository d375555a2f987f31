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
      'Alerts come from Environment and Climate Change Canada and the US National Weather Service, in their own words. Station reports come from NOAA’s Aviation Weather Center, in the public domain.',
    ],
  },
  places: {
    title: 'Place names',
    paragraphs: [
      'Towns, postal codes and most summits, lakes and parks come from GeoNames, and Canadian communities from Nodin Cutfeet, both under the CC BY 4.0 licence. Remote outposts come from city-timezones, under the MIT licence.',
      'Ski areas: OpenSkiMap.org, © OpenStreetMap contributors, Skimap.org; ODbL.',
      'Other places come from the U.S. Geological Survey (GNIS), the US National Park Service, Parks Canada, Environment and Climate Change Canada, NGA, NOAA, Natural Earth, Open Peaks, OurAirports and UN/LOCODE.',
      'We filtered, reformatted and merged the lists. The merged list is under the ODbL.',
    ],
  },
  layer: {
    title: 'The map’s colours',
    paragraphs: [
      'They are worked out from the temperature and wind of NOAA’s Global Forecast System, in the public domain. They are not a NOAA product.',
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
