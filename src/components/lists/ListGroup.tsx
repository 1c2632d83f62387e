import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListGroupItem } from './ListGroupItem';

/** A card with a separator between its rows. For a long list, use `GroupedScreenList`. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}
