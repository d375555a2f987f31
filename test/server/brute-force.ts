/** The poles, both sides of the antimeridian, and a sweep of the globe. */
export const SEARCH_POINTS = [
  ...[90, 89.99, 65, 52, 0, -17, -78, -89.99, -90].flatMap((lat) =>
    [-180, -179.99, 0, 179.99, 180].map((lon) => ({ lat, lon })),
  ),
  ...Array.from({ length: 40 }, (_, step) => ({ lat: step * 4 - 80, lon: ((step * 137) % 360) - 180 })),
];

function inSpace(lat, lon) {
  const [north, east] = [lat, lon].map((degrees) => (degrees * Math.PI) / 180);
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

/** Finds the ids of the nearest three rows by straight lines through the Earth, sharing no code with the server. */
export function bruteForce(rows) {
  const sites = rows.map((row) => ({ id: row.station_id, at: inSpace(row.latitude, row.longitude) }));
  return ({ lat, lon }) => {
    const [x, y, z] = inSpace(lat, lon);
    return sites
      .map(({ id, at }) => ({ id, chord: Math.hypot(at[0] - x, at[1] - y, at[2] - z) }))
      .sort((a, b) => a.chord - b.chord)
      .slice(0, 3)
      .map(({ id }) => id);
  };
}
