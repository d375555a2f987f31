import { catalogue } from '../catalogue';
import { en } from '../en/map-layer';
import { fr } from '../fr/map-layer';

export const mapLayerText = catalogue({ en, fr });
