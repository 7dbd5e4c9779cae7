import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { TextField } from '../../ui/text-field';
import { radii, space, useTheme } from '../../ui/theme';
import { PageFrame, PageHeader, type PageHeaderProps } from './page';

interface SearchPageProps<Item> extends PageHeaderProps {
  search: { label: string; value: string; onChange: (query: string) => void };
  items: Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Shown between the search box and the list. */
  children: ReactNode;
  footer?: ReactNode;
}

/** A page with a search box over a list of any length. Only the rows in view are drawn. */
export function SearchPage<Item>(props: SearchPageProps<Item>): ReactElement {
  const { search, items, keyOf, renderRow, children, footer, ...header } = props;
  const { card, line } = useTheme();

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const ends = [index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow];
    return (
      <View style={[styles.row, ends, { backgroundColor: card, borderColor: line }]}>
        {renderRow(item)}
      </View>
    );
  }

  return (
    <PageFrame footer={footer}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        windowSize={5}
        // On Android, clipping takes the focus from a search box that is scrolled out of view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageHeader {...header} />
            <TextField kind="search" {...search} />
            {children}
          </View>
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.large, paddingBottom: space.small },
  header: { gap: space.medium, paddingBottom: space.medium },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.medium,
    borderTopRightRadius: radii.medium,
  },
  lastRow: { borderBottomLeftRadius: radii.medium, borderBottomRightRadius: radii.medium },
});
