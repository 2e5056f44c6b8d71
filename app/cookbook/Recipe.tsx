import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text, Title } from '@/components/Text';
import { useFavourites, useLogbook } from '@/context/logbook';
import { useTask } from '@/context/useTask';
import { speciesById } from '@/utils/species';
import { capitalised } from '@/utils/text';
import type { ScreenProps } from '../routes';

export default function Recipe({ route }: ScreenProps<'Recipe'>): ReactElement {
  const { id, title, setting, minutes, species, ingredients, steps } = route.params.recipe;
  const { favourites } = useLogbook().vault;
  const favourite = useFavourites().items.some((item) => item.id === id);
  const task = useTask();
  const toggle = (): void =>
    task.run(() => (favourite ? favourites.remove(id) : favourites.save({ id })));

  return (
    <Screen>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Title>{title}</Title>
          <Text size="small">
            {capitalised(setting)} · {minutes} min ·{' '}
            {species.map((fish) => speciesById(fish).name).join(', ')}
          </Text>
        </View>
        <Button
          testID="recipe-favourite"
          iconOnly
          icon={favourite ? 'heart' : 'heart-outline'}
          label={favourite ? 'Remove from favourites' : 'Add to favourites'}
          onPress={toggle}
        />
      </View>
      <Notice alarm text={task.problem} />
      <Card title="Ingredients">
        {ingredients.map((ingredient) => (
          <Text key={ingredient}>{ingredient}</Text>
        ))}
      </Card>
      <Card title="Steps">
        {steps.map((step, i) => (
          <View key={step} testID="recipe-step" className="flex-row gap-2">
            <Text strong>{i + 1}.</Text>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
