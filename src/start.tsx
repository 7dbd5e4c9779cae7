import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Device } from './device/device';
import { AppFrame } from './screens/frame/app-frame';
import { App } from './state/app';

/** Builds the app around the device that it is given, and shows it. */
export function start(device: Device): void {
  const app = new App(device);
  const routes = require.context('./app');

  function Root(): ReactElement {
    return (
      <AppFrame app={app}>
        <ExpoRoot context={routes} />
      </AppFrame>
    );
  }

  registerRootComponent(Root);
}
