import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { speciesById, type Species } from '@/utils/content/species';
import { usePreferences } from './usePreferences';

type Target = { species: Species; aimAt: (id: string) => void };

const TargetContext = createContext<Target | null>(null);

/** The species being fished for. It starts as the default, and follows a change of that. */
export function TargetSpecies({ children }: { children: ReactNode }): ReactElement {
  const { defaultSpeciesId } = usePreferences();
  const [choice, setChoice] = useState({ id: defaultSpeciesId, defaultSpeciesId });
  if (choice.defaultSpeciesId !== defaultSpeciesId)
    setChoice({ id: defaultSpeciesId, defaultSpeciesId });
  const target: Target = {
    species: speciesById(choice.id),
    aimAt: (id) => setChoice({ id, defaultSpeciesId }),
  };
  return <TargetContext value={target}>{children}</TargetContext>;
}

export function useTarget(): Target {
  const target = use(TargetContext);
  if (!target) throw new Error('useTarget needs TargetSpecies above it.');
  return target;
}
