import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View, type SectionListRenderItemInfo } from 'react-native';
import { Heading } from '../../ui/text';
import { radii, space, useTheme } from '../../ui/theme';
import { PageFrame, PageHeader, type PageHeaderProps } from './page';

interface ListPageProps<Item> extends PageHeaderProps {
  /** Each section is one card of rows. */
  sections: { title?: string; data: Item[] }[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Shown between the title and the list. */
  children: ReactNode;
  footer?: ReactNode;
}

/** A page with a list of any length. Only the rows in view are drawn. */
export function ListPage<Item>(props: ListPageProps<Item>): ReactElement {
  const { sections, keyOf, renderRow, children, footer, ...header } = props;
  const { card, line } = useTheme();

  function renderItem({ item, index, section }: SectionListRenderItemInfo<Item>): ReactElement {
    const ends = [
      index === 0 && styles.firstRow,
      index === section.data.length - 1 && styles.lastRow,
    ];
    return (
      <View style={[styles.row, ends, { backgroundColor: card, borderColor: line }]}>
        {renderRow(item)}
      </View>
    );
  }

  return (
    <PageFrame footer={footer}>
      <SectionList
        sections={sections}
        keyExtractor={keyOf}
        renderItem={renderItem}
        renderSectionHeader={({ section }) => <SectionTitle title={section.title} />}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageHeader {...header} />
            {children}
          </View>
        }
      />
    </PageFrame>
  );
}

function SectionTitle({ title }: { title?: string }): ReactElement {
  return (
    <View style={styles.sectionTitle}>{title !== undefined && <Heading>{title}</Heading>}</View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.large, paddingBottom: space.small },
  header: { gap: space.medium },
  sectionTitle: { paddingTop: space.medium, paddingBottom: 4 },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.medium,
    borderTopRightRadius: radii.medium,
  },
  lastRow: { borderBottomLeftRadius: radii.medium, borderBottomRightRadius: radii.medium },
});
