import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { payloadOf } from '../../rules/transfer';
import { useKeepAwake, useSetup } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Note } from '../../ui/message';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { DoneFooter } from '../shared/done-footer';
import { Page, useBackToSettings } from '../shared/page';
import { OneCode } from './one-code';
import { SmallCodes } from './small-codes';

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const payload = useMemo(() => payloadOf(setup), [setup]);
  const [isSmall, setIsSmall] = useState(false);
  useKeepAwake();

  return (
    <Page title={t('share.title')} back={useBackToSettings()} footer={<DoneFooter />}>
      {isSmall ? <SmallCodes payload={payload} /> : <OneCode payload={payload} />}
      <Button
        kind="soft"
        icon="qrCode"
        label={isSmall ? t('share.single') : t('share.small')}
        onPress={() => setIsSmall(!isSmall)}
      />
      <Step number={1} text={t('share.step1')} />
      <Step number={2} text={t('share.step2')} />
      <Step number={3} text={t('share.step3')} />
      <Note tone="soft">{t('share.note')}</Note>
    </Page>
  );
}

function Step({ number, text }: { number: number; text: string }): ReactElement {
  const { soft } = useTheme().surfaces;
  return (
    <View accessible style={styles.step}>
      <View style={[styles.number, { backgroundColor: soft.background }]}>
        <Text bold centered color={soft.text} maxScale={1}>
          {number}
        </Text>
      </View>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  number: { width: 32, height: 32, borderRadius: 16, justifyContent: 'center' },
});
