import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { NameCause } from '../../rules/name';
import { useApp } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Message, Note } from '../../ui/message';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { PermissionHelp } from '../shared/permission-help';
import { useDictation, type DictationTrouble } from './use-dictation';

interface NameFieldProps {
  typed: string;
  cause: NameCause | null;
  ref: Ref<TextInput>;
}

export function NameField({ typed, cause, ref }: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useApp();
  const setName = (name: string): void => drafts.edit({ name });
  const dictation = useDictation(setName);

  return (
    <View style={styles.field}>
      <Text bold>{t('editor.name')}</Text>
      {cause && <Message tone="bad">{t(`nameCauses.${cause}`)}</Message>}
      <View style={styles.row}>
        <View style={styles.input}>
          <TextField
            ref={ref}
            kind="name"
            label={t('editor.name')}
            value={typed}
            onChange={setName}
            hasError={cause !== null}
          />
        </View>
        {dictation.isListening ? (
          <Button
            kind="danger"
            icon="stopCircle"
            label={t('dictation.stop')}
            onPress={dictation.stop}
          />
        ) : (
          <Button
            kind="soft"
            icon="microphone"
            label={t('dictation.speak')}
            onPress={dictation.start}
          />
        )}
      </View>
      {/* Not announced: the microphone would hear the screen reader. */}
      {dictation.isListening && <Note tone="soft">{t('dictation.listening')}</Note>}
      {dictation.trouble && <Trouble trouble={dictation.trouble} />}
    </View>
  );
}

function Trouble({ trouble }: { trouble: DictationTrouble }): ReactElement {
  const { t } = useTranslation();
  if (trouble === 'denied') return <PermissionHelp permission="microphone" />;
  return <Message tone="warning">{t(`dictation.${trouble}`)}</Message>;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  input: { flexGrow: 1, flexBasis: 150 },
});
