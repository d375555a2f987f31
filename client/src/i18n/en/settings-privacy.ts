export const en = {
  summary: {
    title: 'No account, no ads, no tracking',
    paragraphs: [
      'The app has no analytics, sets no cookie and sends no identifier of its own. This page names everyone who receives a request, and what they receive. A link that you follow opens that site, under its own policy.',
    ],
  },
  device: {
    title: 'Kept on this device',
    paragraphs: [
      'Your list of saved places and their names, the places you viewed last, your routines and settings and recent forecasts are stored on this device. What you type in Search and the Calculator is handled here too.',
      'A backup that you export holds your saved places’ exact coordinates, unencrypted. It goes only where you send it.',
      '“Delete all saved places” erases the places and forecasts. Your system or browser can keep copies of its own, in its cache, history or backups.',
    ],
  },
  backend: {
    title: 'Our server',
    paragraphs: [
      'For each place that you open, save or tap on the map, the app’s backend receives the coordinates rounded to two decimals, about a kilometre, and any height rounded to ten metres. A request for alerts also carries your language. Like any server, it sees your IP address and the kind of device or browser.',
      'It logs no coordinates and no addresses. It holds your address only in memory, to limit floods of requests, and counts a day’s requests under a code that changes daily and is made with a secret key. It keeps a place’s weather for a day, with no record of who asked.',
    ],
  },
  providers: {
    title: 'Weather services',
    paragraphs: [
      'Our server passes the rounded coordinates and height to Open-Meteo, or to MET Norway when that fails. For alerts it passes the coordinates to the US National Weather Service for a place in or beside the United States, and to Environment and Climate Change Canada for one in or beside Canada.',
      'They see our server’s address, never yours. They may log the coordinates: Open-Meteo for up to 90 days.',
      'Station reports reach our server from NOAA’s Aviation Weather Center in one file for the whole world, so it receives no coordinates.',
    ],
  },
  website: {
    title: 'This website',
    paragraphs: [
      'Your browser fetches the app and its list of place names from this site. If you open a link to a place, the site receives the whole link, with its coordinates and name. Our server does not log it.',
    ],
  },
  map: {
    title: 'Map',
    apple:
      'When you use the map, Apple Maps receives your IP address and the areas that you look at, as closely as you zoom in.',
    tiles: (host: string) =>
      `When you use the map, its tiles come from ${host}, which receives your IP address and the areas that you look at, as closely as you zoom in.`,
    outline:
      'The map is drawn from an outline that comes with the app. No map tiles are requested from anyone else.',
    layer:
      'The wind chill colours come from our server. It learns which squares of the map you look at, each at least 1.4° wide, and for what time, and logs none of it. It fetches the whole world from NOAA, which learns nothing of you. With the colours switched off, nothing is asked.',
  },
  location: {
    title: 'Your location',
    paragraphs: [
      'It is asked for only when you tap a location button, and never in the background. Your system’s location service finds it, and may send nearby Wi-Fi and mobile network details to its maker, such as Apple or Google.',
      'The position then counts as any other place: our server receives it only rounded.',
    ],
  },
  notifications: {
    title: 'Notifications',
    paragraphs: [
      'They are written and scheduled on your phone, with no push service. No server learns your routines or their limits. A notification can show them, and the place, on your lock screen.',
      'While a routine notifies, the app asks our server for the weather of its place in the background, as it does for the widget.',
    ],
  },
  widget: {
    title: 'Widget',
    refresh:
      'On a phone, the app asks our server for the weather of the widget’s place about every 30 minutes, as the system allows, even while it is closed. That request carries the rounded coordinates and says that it comes from the background.',
    android:
      'On Android the widget is a picture that other apps on the phone can read, with the place’s name and weather on it.',
  },
};
