import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export default function Compare(): ReactElement {
  return <Screen />;
}
