import table from '@/assets/data/recipes.json';
import { fold, searchFor } from '../text';
import { speciesName } from './species';

export const SETTINGS = ['camping', 'home'] as const;

export type Recipe = {
  id: string;
  title: string;
  setting: (typeof SETTINGS)[number];
  species: string[];
  minutes: number;
  /** What to know before choosing it: a line for the list, and all of it for the page. */
  caution?: { short: string; full: string };
  ingredients: string[];
  steps: string[];
};

export const RECIPES = table as Recipe[];

const wordsOf = ({ title, setting, species, ingredients }: Recipe): string =>
  [title, setting, ...species.map(speciesName), ...ingredients].join('\n');

/** An empty setting or species means any. */
export function findRecipes(
  query: string,
  setting: Recipe['setting'] | '',
  species: string,
): Recipe[] {
  const matches = searchFor(query);
  return RECIPES.filter(
    (recipe) =>
      (!setting || recipe.setting === setting) &&
      (!species || recipe.species.includes(species)) &&
      matches(fold(wordsOf(recipe))),
  );
}
