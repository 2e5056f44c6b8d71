import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePreferences } from '@/context/usePreferences';
import type { Bite, FactorId } from '@/utils/bite/forecast';
import { FACTOR_NAMES, factorReadings } from '@/utils/bite/readings';
import type { Species } from '@/utils/content/species';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type Props = { bite: Bite; species: Species; onOpen: (factor: FactorId) => void };

export function FactorCard({ bite, species, onOpen }: Props): ReactElement {
  const readings = factorReadings(bite, species, usePreferences().units);
  const factors = bite.hour ? bite.factors : bite.factors.filter(({ score }) => score !== null);
  return (
    <Card title="What makes the index">
      <View>
        {factors.map(({ id, score, share }) => (
          <Tappable
            key={id}
            testID={`factor-${id}`}
            role="button"
            onPress={() => onOpen(id)}
            className="min-h-12 flex-row items-center gap-2 border-t border-ink/20 py-2 active:opacity-60"
          >
            <View className="flex-1">
              <Text strong>{FACTOR_NAMES[id]}</Text>
              <Text size="small" tone="slate">
                {readings[id]}
              </Text>
            </View>
            <View className="items-end">
              <Text testID={`score-${id}`} strong>
                {score === null ? 'unknown' : score.toFixed(2)}
              </Text>
              <Text size="small" tone="slate">
                {score === null ? 'not counted' : `${Math.round(100 * share)}% share`}
              </Text>
            </View>
            <Icon name="chevron-forward" size={16} />
          </Tappable>
        ))}
      </View>
      <Text size="tiny" tone="slate">
        Scores run from 0 to 1. The index is a rule of thumb, not a promise.
      </Text>
    </Card>
  );
}
