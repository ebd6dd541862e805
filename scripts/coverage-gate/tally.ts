import type { CoverageMapData } from 'istanbul-lib-coverage';
import { resolve } from 'node:path';

import type { Goal } from './goals';

export interface Tally {
  total: number;
  /** By file, the line of each thing that never ran. */
  missed: Map<string, number[]>;
  isMet: boolean;
}

/** Whether each line, or each `line:column`, ran in any of these reports. */
function runsOf(
  reports: CoverageMapData[],
  file: string,
  unit: Goal['unit'],
): Map<string, boolean> {
  const runs = new Map<string, boolean>();
  for (const report of reports) {
    const { statementMap = {}, s: counts = {} } = report[resolve(file)] ?? {};
    for (const [id, { start }] of Object.entries(statementMap)) {
      const place =
        unit === 'lines' ? `${start.line}` : `${start.line}:${start.column}`;
      runs.set(place, Boolean(runs.get(place) || counts[id]));
    }
  }
  return runs;
}

/**
 * Each tool splits a file a little differently, so `listing` alone says what
 * there is to run. Any report can show that it ran.
 */
export function tally(
  { files, unit, percent }: Goal,
  listing: CoverageMapData,
  others: CoverageMapData[],
): Tally {
  let total = 0;
  const missed = new Map<string, number[]>();
  for (const file of files) {
    if (!listing[resolve(file)]) throw new Error(`${file} was not measured.`);
    const runs = runsOf([listing, ...others], file, unit);
    const places = [...runsOf([listing], file, unit).keys()];
    const lines = places.filter(at => !runs.get(at)).map(at => parseInt(at));
    total += places.length;
    if (lines.length > 0) missed.set(file, lines);
  }
  const ran = total - [...missed.values()].flat().length;
  return { total, missed, isMet: ran * 100 >= total * percent };
}
