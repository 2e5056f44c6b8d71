const HOUR = 3_600_000;

const CALM = {
  temperature_2m: 14,
  relative_humidity_2m: 70,
  pressure_msl: 1015,
  wind_speed_10m: 3,
  wind_direction_10m: 225,
};
const UNITS = {
  temperature_2m: '°C',
  relative_humidity_2m: '%',
  pressure_msl: 'hPa',
  wind_speed_10m: 'm/s',
  wind_direction_10m: '°',
};

type Values = Partial<Record<keyof typeof CALM, number | null>>;

/** A reply from 24 hours before `now` to 168 after. `vary` is given the hours from the present one. */
export function weatherReply(now: number, vary: (hour: number) => Values = () => ({})) {
  const hours = Array.from({ length: 192 }, (_, i) => i - 24);
  const rows = hours.map((hour) => ({ ...CALM, ...vary(hour) }));
  const columns = (Object.keys(CALM) as (keyof Values)[]).map((name) => [
    name,
    rows.map((row) => row[name]),
  ]);
  return {
    utc_offset_seconds: 0,
    hourly_units: { time: 'unixtime', ...UNITS },
    hourly: {
      time: hours.map((hour) => (now - (now % HOUR) + hour * HOUR) / 1000),
      ...Object.fromEntries(columns),
    },
  };
}
