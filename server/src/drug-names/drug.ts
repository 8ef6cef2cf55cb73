export type NamesInCountry = [generic: string, ...brands: string[]];

/** One ingredient, or several joined by " + ", as it is named in the United States and in Spain. */
export interface Drug {
  us?: NamesInCountry;
  es?: NamesInCountry;
  /** Widely taken by older people, so it is offered ahead of others that match as well. */
  common?: true;
}
