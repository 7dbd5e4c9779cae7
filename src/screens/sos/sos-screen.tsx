import { useSelector } from '@xstate/react';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useApp } from '../../state/hooks';
import { present } from '../../state/present';
import { Countdown } from './countdown';
import { StillNeedHelp } from './still-need-help';

export function SosScreen(): ReactElement {
  const sos = useSelector(useApp().sos, (snapshot) => snapshot);
  const { attempt, isPractice, needsAnotherPress, secondsLeft } = sos.context;
  const contact = present(sos.context.contact);

  // An open keyboard would cover Cancel.
  useEffect(() => Keyboard.dismiss(), []);

  if (sos.matches('askingIfHelped')) return <StillNeedHelp contact={contact} attempt={attempt} />;
  return (
    <Countdown
      contact={contact}
      secondsLeft={secondsLeft}
      isPractice={isPractice}
      needsAnotherPress={needsAnotherPress}
    />
  );
}
