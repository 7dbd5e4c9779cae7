import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Remark } from '../../rules/newcomers';
import type { AddReport, Progress } from '../../state/add-people';
import { useBackButton, useKeepAwake } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { ProgressBar } from '../../ui/progress-bar';
import { space } from '../../ui/theme';
import { Page, useBackToSettings } from '../shared/page';

export function Copying({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation();
  // A dark screen would relock the app, and Back would hide who was left out.
  useKeepAwake();
  useBackButton(() => {});
  return (
    <View style={styles.copying}>
      <ProgressBar label={t('addPeople.copying', { ...progress })} {...progress} />
    </View>
  );
}

export function Report({
  report,
  onDone,
}: {
  report: AddReport;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      title={t('addPeople.added', { count: report.addedCount })}
      back={useBackToSettings()}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      {report.remarks.map((remark, index) => (
        <RemarkMessage key={index} remark={remark} />
      ))}
    </Page>
  );
}

function RemarkMessage({ remark }: { remark: Remark }): ReactElement {
  const { t } = useTranslation();
  const { name } = remark;
  const leftOut = t('addPeople.leftOut', { name });
  switch (remark.kind) {
    case 'bad_number':
      return (
        <Message tone="bad" title={leftOut}>
          {[t('numberCauses.notValid'), t(`numberCauses.${remark.cause}`)].join(' ')}
        </Message>
      );
    case 'no_free_slot':
      return (
        <Message tone="bad" title={leftOut}>
          {t('refusals.no_free_slot')}
        </Message>
      );
    case 'no_photo':
      return <Message tone="warning">{t('addPeople.noPhoto', { name })}</Message>;
    case 'shortened':
      return <Message tone="warning">{t('addPeople.shortened', { name })}</Message>;
  }
}

const styles = StyleSheet.create({
  copying: { flex: 1, justifyContent: 'center', padding: space.section },
});
