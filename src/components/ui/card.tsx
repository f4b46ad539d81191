import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps) {
  return <View className={clsx('gap-3 rounded-card bg-card p-4', className)} {...props} />;
}

function RowDivider() {
  return <View className="mx-4 h-px bg-divider" />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <View className="overflow-hidden rounded-card bg-card">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** One row of a virtualized list that looks like a RowGroup. */
export function RowGroupCell({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>) {
  return (
    <View
      className={clsx(
        'bg-card',
        index === 0 && 'rounded-t-card',
        index === rowCount - 1 && 'rounded-b-card',
      )}
    >
      {index > 0 && <RowDivider />}
      {children}
    </View>
  );
}
