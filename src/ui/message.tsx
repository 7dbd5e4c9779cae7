import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './feedback';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, space, useTheme } from './theme';

const icons = {
  soft: 'info',
  good: 'checkCircle',
  warning: 'warning',
  bad: 'warning',
} satisfies Record<string, IconName>;

interface NoteProps {
  tone: keyof typeof icons;
  title?: string;
  children: string;
}

/** Standing advice on a coloured ground. */
export function Note({ tone, title, children }: NoteProps): ReactElement {
  const { background, text } = useTheme().surfaces[tone];
  return (
    <View accessible style={[styles.note, { backgroundColor: background }]}>
      <Icon name={icons[tone]} color={text} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text bold color={text}>
            {title}
          </Text>
        )}
        <Text color={text}>{children}</Text>
      </View>
    </View>
  );
}

/** A note about something that has just happened, so a screen reader announces it. */
export function Message(props: NoteProps): ReactElement {
  useAnnouncement([props.title, props.children].filter(Boolean).join(' '));
  return <Note {...props} />;
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: space.medium,
    padding: space.medium,
    borderRadius: radii.medium,
  },
  words: { flex: 1 },
});
