import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Recipe } from '@/utils/content/recipes';
import { capitalised } from '@/utils/text';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type Props = { recipe: Recipe; favourite: boolean; onPress: () => void };

/** Unlike a `ListRow` it cuts no line short, since one of them may be a warning. */
export function RecipeRow({ recipe, favourite, onPress }: Props): ReactElement {
  const { title, setting, minutes, caution } = recipe;
  return (
    <Tappable
      testID="recipe-row"
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 rounded-xl border-2 border-ink bg-white px-3 py-2 active:opacity-60"
    >
      {favourite && <Icon name="heart" />}
      <View className="flex-1">
        <Text strong>{title}</Text>
        <Text size="small" tone="slate">
          {favourite ? 'Favourite · ' : ''}
          {capitalised(setting)} · {minutes} min
        </Text>
        {caution && (
          <Text size="small" strong tone="alarm">
            {caution.short}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Tappable>
  );
}
