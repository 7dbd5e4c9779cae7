import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { WelcomeScreen } from '../screens/first-run/welcome-screen';
import { HomeScreen } from '../screens/home/home-screen';
import { RecoveryScreen } from '../screens/recovery/recovery-screen';
import { useApp, useHasSetup } from '../state/hooks';

export default function FirstScreen(): ReactElement {
  const hasSetup = useHasSetup();
  const unreadable = useStore(useApp().setupStore.state, (state) => state.unreadable);
  if (unreadable) return <RecoveryScreen cause={unreadable} />;
  return hasSetup ? <HomeScreen /> : <WelcomeScreen />;
}
