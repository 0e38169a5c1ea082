import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { cn } from '@/utils/cn';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={cn('overflow-hidden rounded-2xl border border-border bg-card', className)}
      {...props}
    />
  );
}

/** A card with a divider between its rows. */
export function ListCard({ children, ...props }: ViewProps & { children: ReactNode }) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          {rowIndex > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
