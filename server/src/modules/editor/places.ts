import { foldKey } from '@doorstep/contract/fold';
import type { Db } from '../../platform/database/database';
import { invalidField } from '../../platform/refusal';

interface Located {
  country: string;
  city: string;
  cityKey: string;
  neighbourhood: string;
  neighbourhoodKey: string;
  timeZone: string;
}

/** The communities' locations in one city or neighbourhood. */
export type Area = [Located, ...Located[]];

export interface Gazetteer {
  city(name: string, country?: string | null): Area;
  neighbourhood(city: Area, name: string): Area;
}

function isArea(locations: Located[]): locations is Area {
  return locations.length > 0;
}

/** Knows only places that have a community: a misspelt one would reach nobody. */
export async function loadGazetteer(db: Db): Promise<Gazetteer> {
  const locations = await db
    .selectFrom('communities')
    .select([
      'country',
      'city',
      'cityKey',
      'neighbourhood',
      'neighbourhoodKey',
      'timeZone',
    ])
    .distinct()
    .orderBy('city')
    .orderBy('neighbourhood')
    .execute();
  const byCity = new Map<string, Located[]>();
  const neighbourhoodNames = new Map<Located, string>();
  for (const location of locations) {
    const name = foldKey(location.city);
    byCity.set(name, [...(byCity.get(name) ?? []), location]);
    neighbourhoodNames.set(location, foldKey(location.neighbourhood));
  }

  return {
    city(name, country) {
      const area = (byCity.get(foldKey(name)) ?? []).filter(
        location => !country || location.country === country.toUpperCase(),
      );
      if (!isArea(area)) {
        throw invalidField('city', 'unknownCity', {
          name: country ? `${name}, ${country}` : name,
        });
      }
      const countries = [...new Set(area.map(location => location.country))];
      if (countries.length === 1) return area;
      throw invalidField('country', 'ambiguousCity', {
        countries: countries.sort().join(', '),
      });
    },
    neighbourhood(city, name) {
      const folded = foldKey(name);
      const area = city.filter(
        location => neighbourhoodNames.get(location) === folded,
      );
      if (isArea(area)) return area;
      throw invalidField('neighbourhood', 'unknownNeighbourhood', {
        name,
        city: city[0].city,
      });
    },
  };
}
