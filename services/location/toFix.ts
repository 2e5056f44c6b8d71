import type { Fix } from '@/utils/geography';

type DeviceReading = {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number | null };
};

export const toFix = ({ coords, timestamp }: DeviceReading): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  takenAt: timestamp,
});
