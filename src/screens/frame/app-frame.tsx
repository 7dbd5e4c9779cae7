import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { App } from '../../state/app';
import { bestEffort } from '../../device/best-effort';
import { AppContext } from '../../state/hooks';
import { DirectionContext } from '../../ui/direction';
import { FeedbackContext, type Feedback } from '../../ui/feedback';
import { SafeFrame } from '../../ui/safe-frame';
import { Layers } from './layers';

/** Everything around the router, which comes in as `children`. */
export function AppFrame({ app, children }: PropsWithChildren<{ app: App }>): ReactElement {
  const feedback = useMemo(() => feedbackOf(app), [app]);
  return (
    <AppContext value={app}>
      <I18nextProvider i18n={app.translator}>
        <FeedbackContext value={feedback}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <InLanguageDirection>
              <SafeFrame>
                <StatusBar style="auto" />
                <Layers>{children}</Layers>
              </SafeFrame>
            </InLanguageDirection>
          </SafeAreaProvider>
        </FeedbackContext>
      </I18nextProvider>
    </AppContext>
  );
}

function feedbackOf({ device, presence, speech }: App): Feedback {
  return {
    onPress() {
      presence.send({ type: 'TOUCHED' });
      bestEffort(() => device.haptics.press());
    },
    onType: () => presence.send({ type: 'TOUCHED' }),
    announce: (text) => speech.announce(text),
  };
}

// React Native misreads right-to-left locales on Android, and its own switch needs a restart.
function InLanguageDirection({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useTranslation();
  return <DirectionContext value={i18n.dir()}>{children}</DirectionContext>;
}
