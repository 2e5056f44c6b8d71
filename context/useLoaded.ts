import { useEffect, useEffectEvent, useState } from 'react';

/** What `load` gives for a key: undefined until then, null if it failed, and never another key's. */
export function useLoaded<Key, T>(key: Key, load: () => Promise<T>): T | null | undefined {
  const [result, setResult] = useState<{ key: Key; value: T | null }>();
  const start = useEffectEvent(load);
  useEffect(() => {
    let wanted = true;
    void start()
      .catch(() => null)
      .then((value) => wanted && setResult({ key, value }));
    return () => {
      wanted = false;
    };
  }, [key]);
  return result?.key === key ? result?.value : undefined;
}
