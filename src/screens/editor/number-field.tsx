import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { NumberCause } from '../../rules/phone-number';
import type { Result } from '../../rules/result';
import { formatAsDialed } from '../../rules/stored-number';
import { useApp, useSetup } from '../../state/hooks';
import { Icon } from '../../ui/icon';
import { Message } from '../../ui/message';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space, useTheme } from '../../ui/theme';

interface NumberFieldProps {
  typed: string;
  read: Result<string, NumberCause>;
  /** A number is not called wrong while it is still being typed. */
  showsError: boolean;
  ref: Ref<TextInput>;
}

/** The error stands above the input, where an open keyboard cannot hide it. */
export function NumberField({ typed, read, showsError, ref }: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useApp();
  const { defaultRegion } = useSetup().settings;
  const hasError = showsError && !read.ok;
  const dialed = read.ok && formatAsDialed(read.value, defaultRegion);

  return (
    <View style={styles.field}>
      <Text bold>{t('editor.number')}</Text>
      {hasError && (
        <Message tone="bad" title={t('numberCauses.notValid')}>
          {t(`numberCauses.${read.cause}`)}
        </Message>
      )}
      <TextField
        ref={ref}
        kind="phone"
        label={t('editor.number')}
        value={typed}
        onChange={(number) => drafts.edit({ number })}
        hasError={hasError}
        status={read.ok && <ValidMark />}
      />
      {dialed && <Text ink="secondary">{t('editor.dialsAs', { number: dialed })}</Text>}
    </View>
  );
}

function ValidMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.valid}>
      <Icon name="checkCircle" color={useTheme().inks.good} />
      <Text bold ink="good" maxScale={1}>
        {t('editor.valid')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  valid: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: space.medium },
});
