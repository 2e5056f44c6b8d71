import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePreferences } from '@/context/usePreferences';
import { spotSummary } from '@/utils/spots/list';
import type { Spot } from '@/utils/spots/spot';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text, Title } from '../Text';
import { DeleteSpotButton } from './DeleteSpotButton';
import { SpotBite } from './SpotBite';
import { SpotCourse } from './SpotCourse';

type Props = { spot: Spot; onOpen: () => void; onEdit: () => void; onClose: () => void };

export function SpotCard({ spot, onOpen, onEdit, onClose }: Props): ReactElement {
  const summary = spotSummary(spot, usePreferences().units);
  return (
    <Card tight testID="spot-card" className="w-full max-w-xl self-center">
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Title numberOfLines={1}>{spot.name}</Title>
          <Text size="small" numberOfLines={2}>
            {summary || 'No depth or bait noted'}
          </Text>
          <SpotCourse to={spot} />
          <SpotBite spot={spot} />
        </View>
        <Button iconOnly icon="close" label="Close card" onPress={onClose} />
      </View>
      <View className="flex-row gap-2">
        <Button
          testID="spot-card-open"
          kind="main"
          label="Open"
          className="grow"
          onPress={onOpen}
        />
        <Button testID="spot-card-edit" label="Edit" className="grow" onPress={onEdit} />
        <DeleteSpotButton testID="spot-card-delete" className="grow" spot={spot} />
      </View>
    </Card>
  );
}
