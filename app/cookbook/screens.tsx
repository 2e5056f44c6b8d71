import { Stack } from '../stack';
import Cookbook from './Cookbook';
import Recipe from './Recipe';

export type CookbookRoutes = {
  Cookbook: undefined;
  Recipe: { id: string };
};

export const cookbookScreens = (
  <>
    <Stack.Screen name="Cookbook" getComponent={() => Cookbook} />
    <Stack.Screen name="Recipe" getComponent={() => Recipe} />
  </>
);
