/** The Canadian Paediatric Society's wind chills for children, coldest first. */
export const CHILD_LIMITS_C = { indoors: -27, shorten: -15 } as const;
