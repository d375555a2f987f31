// A chunk of its own, for browsers. It may share no module with another chunk, or Metro loads that up front.
import { Map as MapLibre, Marker, setWorkerUrl } from 'maplibre-gl';

import { buildOutline, type Outline } from './outline';

export interface Engine {
  MapLibre: typeof MapLibre;
  Marker: typeof Marker;
  /** Addresses, so that the worker reads the data and a change of style copies none of it. */
  outline: Outline<string>;
}

export function startEngine(workerUrl: string): Engine {
  setWorkerUrl(workerUrl);
  const { land, borders, towns } = buildOutline();
  const url = (data: object): string => URL.createObjectURL(new Blob([JSON.stringify(data)]));
  return { MapLibre, Marker, outline: { land: url(land), borders: url(borders), towns: url(towns) } };
}
