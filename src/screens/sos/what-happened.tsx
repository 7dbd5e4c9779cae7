import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recentDay } from '../../rules/clock';
import type { Contact } from '../../rules/setup';
import { usePhoneFacts } from '../../state/hooks';
import { FAILURE_WORDS, type SosAttempt } from '../../state/sos-machine';
import { FitText } from '../../ui/fit-text';
import { useCallerWidth, useIsShortScreen } from '../../ui/safe-frame';
import { targets } from '../../ui/theme';
import { NoticeBanner } from '../shared/notice-banner';
import { useCurrentMinute } from '../shared/use-current-minute';
import { useFormattedNumber } from '../shared/use-formatted-number';
import { useTimeWords } from '../shared/use-time-words';

interface WhatHappenedProps {
  contact: Contact;
  attempt: SosAttempt | null;
}

/** Says only what the app knows. It cannot know whether anyone answered. */
export function WhatHappened({ contact, attempt }: WhatHappenedProps): ReactElement {
  const isInCall = usePhoneFacts(({ status }) => status.inCall);
  const number = useFormattedNumber(contact.phoneE164);
  const width = useCallerWidth();

  if (isInCall) return <NoticeBanner notice="in_call" box={{ width, height: targets.caller }} />;

  const mustDialByHand = attempt === null || attempt.result === 'refused';
  return (
    <>
      {attempt && <Sentence name={contact.name} {...attempt} />}
      {mustDialByHand && (
        <FitText bold centered box={{ width, height: 46 }} size={36}>
          {number}
        </FitText>
      )}
    </>
  );
}

function Sentence({ name, result, at }: SosAttempt & { name: string }): ReactElement {
  const { t } = useTranslation();
  const { dayOf, timeOf } = useTimeWords();
  const box = { width: useCallerWidth(), height: useIsShortScreen() ? 68 : 90 };
  const wasToday = recentDay(new Date(at), useCurrentMinute()) === 'today';
  const time = wasToday ? timeOf(at) : `${timeOf(at)} (${dayOf(at)})`;

  function sentence(): string {
    if (result === 'dialed') return t('sos.dialed', { name, time });
    if (result === 'dialer_opened') return t('sos.dialerOpened', { name, time });
    return t(FAILURE_WORDS[result]);
  }

  return (
    <FitText centered ink="secondary" box={box} size={26}>
      {sentence()}
    </FitText>
  );
}
