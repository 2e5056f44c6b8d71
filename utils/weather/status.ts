import type { Formats } from '../formats';
import { distanceM, type Point } from '../geography';
import { ageText, clockText, relativeDayText } from '../time';
import { distanceText, type Units } from '../units';
import {
  isExpired,
  isFromFuture,
  isOlderThan,
  isUsable,
  STALE_AFTER,
  weatherCell,
  type WeatherSnapshot,
} from './snapshot';

export type WeatherStatus = {
  place: Point;
  snapshot: WeatherSnapshot | null;
  refreshing: boolean;
  problem: string | null;
  configured: boolean;
  sample: boolean;
  now: number;
};

/** "Data as of 06:10 today · 8 h ago · stale" */
export function dataAgeText({ snapshot, sample, now }: WeatherStatus, formats: Formats): string {
  if (!snapshot) return 'No weather data';
  const { fetchedAt } = snapshot;
  return [
    `${sample ? 'Sample data' : 'Data'} as of ${clockText(fetchedAt, formats)} ${relativeDayText(fetchedAt, now)}`,
    isFromFuture(snapshot, now) ? 'ahead of this clock' : ageText(now - fetchedAt),
    ...(isOlderThan(STALE_AFTER, snapshot, now) ? ['stale'] : []),
  ].join(' · ');
}

function whyUnusable({ snapshot, refreshing, now }: WeatherStatus): string {
  if (!snapshot)
    return refreshing ? 'The weather is on its way' : 'There is no saved weather for this place';
  return isExpired(snapshot, now)
    ? 'The saved weather is over 72 hours old'
    : 'The saved weather does not cover this hour';
}

/** What is going on with the weather and what to do about it, or null when all is well. */
export function weatherNotice(status: WeatherStatus, units: Units): string | null {
  const { place, snapshot, refreshing, problem, configured, sample, now } = status;
  const usable = snapshot !== null && isUsable(snapshot, now);
  const stale = usable && isOlderThan(STALE_AFTER, snapshot, now);
  const borrowed = usable && snapshot.id !== weatherCell(place).id;
  const sentences = [
    sample && 'This is sample weather, not a real forecast. Do not plan a trip by it.',
    !configured &&
      'No weather endpoint is set in this build, so no weather is fetched. Whoever builds the app can set one.',
    problem,
    !usable &&
      `${configured ? whyUnusable(status) + ', so the' : 'The'} index uses moon and season only.`,
    borrowed &&
      `Using the weather saved for a place ${distanceText(distanceM(place, snapshot), units)} away.`,
    stale && 'The saved weather is stale, and may be off.',
    problem && usable && !stale && !borrowed && 'Showing the last weather received.',
    configured && !refreshing && (problem || stale || !usable) && 'Refresh when you have signal.',
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
