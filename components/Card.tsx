import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading } from './Text';

export function Card({
  title,
  tight,
  className = '',
  children,
  ...rest
}: ViewProps & { title?: string; tight?: boolean }): ReactElement {
  return (
    <View
      className={`gap-2 rounded-2xl border-2 border-ink bg-sand ${tight ? 'p-3' : 'p-4'} ${className}`}
      {...rest}
    >
      {title && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}
