import { foldKey } from '@doorstep/contract/fold';

// Keys are qualified, as two countries may share a city's name, and two cities
// a neighbourhood's. They match whatever the case, accents or spacing.

export function cityKey(country: string, city: string): string {
  return `${foldKey(country)}/${foldKey(city)}`;
}

export function neighbourhoodKey(
  country: string,
  city: string,
  neighbourhood: string,
): string {
  return `${cityKey(country, city)}/${foldKey(neighbourhood)}`;
}
