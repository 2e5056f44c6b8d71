export const METRIC = { units: 'metric', inHg: false, hour12: false, weekStartsOn: 1 } as const;
export const AMERICAN = { units: 'imperial', inHg: true, hour12: true, weekStartsOn: 0 } as const;
