import { type Entry, isSettlement } from './entry';
import { indexSettlements, newHamlets } from './merge-hamlets';
import { mergeOutdoors } from './merge-outdoors';
import { mergeTowns } from './merge-towns';
import { assignPoints } from './place-points';
import { placePrefixes, placeZipCodes, type PostalPlace } from './postal-places';
import { fillRegions, fillZones } from './region-fill';
import { readAirports } from './sources/airports';
import { readOutdoors } from './sources/outdoors';
import { readCanadianCodes, readZipCodes } from './sources/postal-codes';
import { indexSurroundings, type Surroundings } from './surroundings';

export interface Merged {
  entries: Entry[];
  postalCodes: PostalPlace[];
  nearTowns: Surroundings;
  nearAll: Surroundings;
}

/** With no town this close, a hamlet is what the land around it is near. */
const LONE_HAMLET_KM = 50;
/** Sources give less to hamlets that may be deserted. */
const INHABITED_POPULATION = 200;

/** Every place of every source, once. */
export function mergeSources(): Merged {
  const canada = readCanadianCodes();
  const towns = [...mergeTowns(), ...canada.districts];
  const nearTowns = indexSurroundings(towns);
  const settlements = indexSettlements(towns);

  const { exact, rough } = readOutdoors();
  const hamlets = newHamlets([...exact, ...rough].filter(isSettlement), settlements, nearTowns);
  for (const hamlet of hamlets) {
    if (hamlet.population >= INHABITED_POPULATION && !nearTowns.nearest(hamlet, LONE_HAMLET_KM))
      hamlet.kind = 'town';
  }
  const isOutdoors = (entry: Entry): boolean => !isSettlement(entry);
  const outdoors = mergeOutdoors({ exact: exact.filter(isOutdoors), rough: rough.filter(isOutdoors) });
  const zips = placeZipCodes(readZipCodes(), settlements, nearTowns);

  const entries = [...towns, ...hamlets, ...zips.villages, ...outdoors, ...readAirports()];
  const nearAll = indexSurroundings(entries);
  fillRegions(entries, nearAll);
  fillZones(entries, nearTowns);
  assignPoints(entries, nearAll, settlements);
  const postalCodes = [...zips.codes, ...placePrefixes(canada.prefixes, settlements, nearTowns)];
  return { entries, postalCodes, nearTowns, nearAll };
}
