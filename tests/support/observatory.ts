import { moonPhase, skyEvents } from '@/utils/astronomy';
import { DAY } from '@/utils/time';
import { reference } from './reference';

type Row = { body: string; lat: number; lon: number; event: string; utc: string };

export type Comparison = {
  name: string;
  lat: number;
  listed: number;
  found: number;
  worstMs: number;
};

/** Our rises and sets beside the US Naval Observatory's, for each year-long table. */
export function compareRisesAndSets(): Comparison[] {
  const tables = new Map<string, Row[]>();
  for (const row of JSON.parse(reference('sky/rise-set.json')) as Row[]) {
    const name = `${row.body} ${row.event} at ${row.lat}°, ${row.lon}° in ${row.utc.slice(0, 4)}`;
    tables.set(name, [...(tables.get(name) ?? []), row]);
  }
  return [...tables].map(([name, rows]) => {
    const [{ body, event, lat, lon, utc }] = rows;
    const year = new Date(utc).getUTCFullYear();
    const found = skyEvents(
      lat,
      lon,
      new Date(Date.UTC(year, 0)),
      new Date(Date.UTC(year + 1, 0)),
    ).filter(({ kind }) => kind === body.toLowerCase() + event);
    const errors = found.map(({ time }, i) => Math.abs(time.getTime() - Date.parse(rows[i]?.utc)));
    return { name, lat, listed: rows.length, found: found.length, worstMs: Math.max(...errors) };
  });
}

/** How far each listed quarter of the Moon is from ours, in milliseconds. */
export function quarterErrors(): number[] {
  const quarters: { phase: string; utc: string }[] = JSON.parse(reference('sky/phases.json'));
  return quarters.map(({ phase, utc }) => {
    const past = (time: number): number => {
      const turns = moonPhase(new Date(time)) - ['new', 'first', 'full', 'last'].indexOf(phase) / 4;
      return turns - Math.round(turns);
    };
    const [listed, step] = [Date.parse(utc), DAY / 100];
    return Math.abs((step * past(listed)) / (past(listed + step) - past(listed)));
  });
}
