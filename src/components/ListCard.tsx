import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';

import { Card } from './Card';

interface ListCardRowProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row's slice of a card, so that the rows of a virtualized list join into a single card. */
export function ListCardRow({ index, rowCount, children }: ListCardRowProps) {
  const { border } = usePalette();
  return (
    <Card style={[styles.row, index > 0 && styles.joinedTop, index < rowCount - 1 && styles.joinedBottom]}>
      {index > 0 && <View style={[styles.divider, { backgroundColor: border }]} />}
      {children}
    </Card>
  );
}

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardRow key={row.key} index={index} rowCount={rows.length}>
          {row}
        </ListCardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0, gap: 0 },
  joinedTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1 },
});
