import { useEffect, useState } from 'react';
import { watchCompass } from '@/services/location/receiver';

/** The phone's heading in whole degrees from true north, or null with no compass. */
export function useCompass(wanted: boolean): number | null {
  const [degrees, setDegrees] = useState<number | null>(null);
  useEffect(() => {
    if (!wanted) return;
    const watching = watchCompass((heading) =>
      setDegrees(heading === null ? null : Math.round(heading)),
    ).catch(() => null);
    return () => void watching.then((stop) => stop?.());
  }, [wanted]);
  return degrees;
}
