import table from '@/assets/data/recipes.json';
import { fold, searchFor } from '../text';

export const SETTINGS = ['camping', 'home'] as const;

export type Recipe = {
  id: string;
  title: string;
  setting: (typeof SETTINGS)[number];
  species: string[];
  minutes: number;
  ingredients: string[];
  steps: string[];
};

export const RECIPES = table as Recipe[];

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
      matches(fold([recipe.title, ...recipe.species, ...recipe.ingredients].join('\n'))),
  );
}
