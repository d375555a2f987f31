import type { Language } from '@windchill/core/languages';

/** By GeoNames' region code. Any other region has its English name in every language. */
export const TRANSLATED_REGION_NAMES: Partial<Record<Language, Record<string, string>>> = {
  fr: {
    'CA.02': 'Colombie-Britannique',
    'CA.04': 'Nouveau-Brunswick',
    'CA.05': 'Terre-Neuve-et-Labrador',
    'CA.07': 'Nouvelle-Écosse',
    'CA.09': 'Île-du-Prince-Édouard',
    'CA.10': 'Québec',
    'CA.13': 'Territoires du Nord-Ouest',
  },
};

/** A US state's postal code is its GeoNames code, and any name's start ("Sask", "Calif") matches anyway. */
export const REGION_SHORT_FORMS: Record<string, string[]> = {
  'AU.01': ['ACT'],
  'AU.02': ['NSW'],
  'AU.03': ['NT'],
  'AU.04': ['QLD'],
  'AU.05': ['SA'],
  'AU.06': ['TAS'],
  'AU.07': ['VIC'],
  'AU.08': ['WA'],
  'CA.01': ['AB', 'Alta'],
  'CA.02': ['BC', 'C.-B.'],
  'CA.03': ['MB'],
  'CA.04': ['NB'],
  'CA.05': ['NL', 'Nfld', 'Newfoundland', 'Labrador', 'T.-N.-L.'],
  'CA.07': ['NS'],
  'CA.08': ['ON'],
  'CA.09': ['PE', 'PEI', 'Î.-P.-É.'],
  'CA.10': ['QC', 'PQ'],
  'CA.11': ['SK'],
  'CA.12': ['YT', 'YK', 'Yukon Territory'],
  'CA.13': ['NT', 'NWT', 'T.N.-O.'],
  'CA.14': ['NU'],
  'GB.NIR': ['NI'],
  'US.FL': ['Fla'],
  'US.ND': ['N. Dakota'],
  'US.SD': ['S. Dakota'],
  'US.WV': ['W. Va'],
};

/** What people write besides the names that `Intl` gives. */
export const COUNTRY_OTHER_NAMES: Record<string, string[]> = {
  AE: ['UAE'],
  BA: ['Bosnia and Herzegovina'],
  CD: ['DRC', 'DR Congo', 'Democratic Republic of the Congo'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'Britain'],
  KP: ['Korea'],
  KR: ['Korea'],
  MK: ['Macedonia'],
  MM: ['Burma'],
  NL: ['Holland', 'The Netherlands'],
  NZ: ['NZ'],
  RU: ['Russian Federation'],
  SJ: ['Norway', 'Norvège'],
  TR: ['Turkey'],
  TT: ['Trinidad and Tobago'],
  US: ['US', 'USA', 'United States of America', 'America'],
};
