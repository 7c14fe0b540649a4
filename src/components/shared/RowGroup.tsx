import { Children, Fragment, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card of a few rows. Use `CardList` when the rows are unbounded. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card isFlush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
