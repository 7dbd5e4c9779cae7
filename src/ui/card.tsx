import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from './text';
import { radii, space, useTheme } from './theme';

/** Rows on a card, with a line between them. */
export function Card({ children }: PropsWithChildren): ReactElement {
  const { card, line } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: card, borderColor: line }]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useTheme().line }]} />;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.medium, overflow: 'hidden' },
  divider: { height: 1 },
  section: { gap: space.small, marginTop: space.small },
});
