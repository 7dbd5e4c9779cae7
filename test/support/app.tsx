import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { Dimensions } from 'react-native';
import { AppFrame } from '../../src/screens/frame/app-frame';
import { App } from '../../src/state/app';
import { PASSWORD, phoneWith } from './phone';

export { screen };

const TUESDAY_10_42 = new Date(2027, 0, 5, 10, 42);

const SECONDS_TO_FIND_A_BUTTON = 0.6;

beforeEach(() => {
  jest.useFakeTimers({ now: TUESDAY_10_42 });
  setScreen({ width: 390, height: 844 });
});

afterEach(killApp);

export function setScreen({ width, height, fontScale = 1 }) {
  Dimensions.set({ window: { width, height, fontScale, scale: 2 } });
}

export async function killApp() {
  await cleanupAsync();
  // Installing the fake clock anew drops the dead app's timers and keeps the time.
  jest.useFakeTimers({ now: Date.now() });
}

/** Starts the app on the phone, after killing any that runs. */
export async function launch(phone) {
  await killApp();
  // The app is made inside, because renderRouter drops every timer that was set before it.
  function Frame({ children }) {
    const [app] = useState(() => new App(phone));
    return <AppFrame app={app}>{children}</AppFrame>;
  }
  renderRouter('src/app', { wrapper: Frame });
  await waitSeconds(0);
  return phone;
}

export function openApp(options) {
  return launch(phoneWith(options));
}

export async function openSettings(options) {
  const phone = await openApp(options);
  await unlock();
  return phone;
}

export async function unlock() {
  await hold('Setup');
  await enterPassword(PASSWORD, 'Unlock');
}

export async function enterPassword(digits, submitLabel) {
  await waitSeconds(SECONDS_TO_FIND_A_BUTTON);
  for (const key of [...digits, submitLabel]) await pressAtOnce(key);
}

export async function createPassword(digits) {
  await enterPassword(digits, 'Next');
  await enterPassword(digits, 'Save');
}

export function waitSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

export function moveClock(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

/** Lets the app react to something that the phone does. */
export function happen(event) {
  return act(async () => event());
}

export function control(label) {
  return screen.getAllByLabelText(label)[0];
}

export async function press(label) {
  await waitSeconds(SECONDS_TO_FIND_A_BUTTON);
  await pressAtOnce(label);
}

export function pressAtOnce(label) {
  return happen(() => fireEvent.press(control(label)));
}

export async function hold(label, seconds = 2) {
  await waitSeconds(SECONDS_TO_FIND_A_BUTTON);
  const finger = await touch(label);
  await waitSeconds(seconds);
  await finger.lift();
}

/** Puts a finger in the middle of a control that is 100 dp square, through React Native's own press logic. */
export async function touch(label) {
  const handlers = control(label).props;
  const currentTarget = { measure: (report) => report(0, 0, 100, 100, 0, 0) };
  const eventAt = (pageX) => ({ persist() {}, currentTarget, nativeEvent: { pageX, pageY: 50 } });
  await happen(() => handlers.onResponderGrant(eventAt(50)));
  return {
    drift: (distance) => happen(() => handlers.onResponderMove(eventAt(50 + distance))),
    lift: () => happen(() => handlers.onResponderRelease(eventAt(50))),
  };
}

export async function type(label, text) {
  await waitSeconds(SECONDS_TO_FIND_A_BUTTON);
  await happen(() => fireEvent.changeText(control(label), text));
}

export function pressSystemBack(phone) {
  return happen(() => phone.lifecycle.pressBack());
}

export async function leaveAndReturn(phone) {
  await happen(() => phone.lifecycle.leave());
  await happen(() => phone.lifecycle.comeBack());
}

export function expectText(text) {
  expect(screen.getAllByText(text)[0]).toBeVisible();
}

export function expectNoText(text) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}

export function expectNoControl(label) {
  expect(screen.queryAllByLabelText(label)).toHaveLength(0);
}

export function expectHome() {
  expect(control('Setup')).toBeVisible();
}
