import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readinessOf, type Problem } from '../../rules/readiness';
import type { App } from '../../state/app';
import { useApp, usePhoneFacts, useSetup } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Message, Note } from '../../ui/message';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space, textSizes, useTheme } from '../../ui/theme';
import { useAttempt } from '../shared/use-attempt';

export function ReadinessCard(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const { inks, surfaces } = useTheme();
  const status = usePhoneFacts((facts) => facts.status);
  const { problems, working } = readinessOf(useSetup(), status, useHasVoice());
  const { attempt, hasFailed } = useAttempt();

  if (problems.length === 0) return <Note tone="good">{t('readiness.ready')}</Note>;

  const parts = working.map((part) => t(`readiness.parts.${part}`)).join(t('common.listSeparator'));
  return (
    <>
      <Card>
        <View accessible style={[styles.line, { backgroundColor: surfaces.warning.background }]}>
          <Icon name="warning" color={surfaces.warning.text} size={32} />
          <View style={styles.words}>
            <Text bold size={textSizes.heading} color={surfaces.warning.text}>
              {t('readiness.title')}
            </Text>
            <Text color={surfaces.warning.text}>
              {t('readiness.toFix', { count: problems.length })}
            </Text>
          </View>
        </View>
        {problems.map((problem) => (
          <ProblemRow
            key={problem}
            problem={problem}
            onFix={() => attempt(() => fix(app, problem))}
          />
        ))}
        {working.length > 0 && (
          <View style={styles.line}>
            <Icon name="checkCircle" color={inks.good} />
            <Text ink="good">{t('readiness.working', { parts })}</Text>
          </View>
        )}
      </Card>
      {hasFailed && <Message tone="bad">{t('common.didNotWork')}</Message>}
    </>
  );
}

function ProblemRow({ problem, onFix }: { problem: Problem; onFix: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = t(`readiness.${problem}.title`);
  const button = <Button label={t(`readiness.${problem}.fix`)} hint={title} onPress={onFix} />;
  return <Row title={title} detail={t(`readiness.${problem}.detail`)} value={button} />;
}

async function fix(app: App, problem: Problem): Promise<void> {
  const { systemSettings } = app.device;
  switch (problem) {
    case 'no_contacts':
      return router.navigate('/add-people');
    case 'no_sos':
      return router.navigate('/sos-contact');
    case 'call_permission':
      if ((await app.askPermission('call')) === 'blocked') await systemSettings.open('app');
      return;
    case 'no_sim':
      return systemSettings.open('sim');
    case 'flight_mode':
      return systemSettings.open('flight_mode');
    case 'sound_off':
      return systemSettings.open('sound');
    case 'no_voice':
      return systemSettings.open('speech');
  }
}

/** Null until the speech engine has answered. */
function useHasVoice(): boolean | null {
  const { speech } = useApp();
  const { language } = useTranslation().i18n;
  const [hasVoice, setHasVoice] = useState<boolean | null>(null);
  useEffect(() => {
    speech.hasVoiceFor(language).then(setHasVoice);
  }, [speech, language]);
  return hasVoice;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.medium, padding: space.medium },
  words: { flex: 1 },
});
