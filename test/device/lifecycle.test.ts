import { BackHandler } from 'react-native';

import { lifecycle } from '../../src/device/real/lifecycle';
import { reportAppStates } from './fake-platform';

const listener = jest.fn();

beforeEach(() => listener.mockClear());

test('going to the background is leaving', () => {
  lifecycle.onLeave(listener);

  reportAppStates('inactive', 'background');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('one leave is followed by one return', () => {
  lifecycle.onReturn(listener);

  reportAppStates('background', 'inactive', 'active', 'inactive', 'active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test("an iPhone's call prompt is neither leaving nor returning", () => {
  lifecycle.onLeave(listener);
  lifecycle.onReturn(listener);

  reportAppStates('inactive', 'active');

  expect(listener).not.toHaveBeenCalled();
});

test('a taken Back button does not also close the app', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  lifecycle.takeBackButton(listener);
  const [, pressBack] = addEventListener.mock.calls[0];

  const isHandled = pressBack();

  expect(listener).toHaveBeenCalled();
  expect(isHandled).toBe(true);
});

describe('an uncaught error', () => {
  const error = new Error('Broken');
  const report = jest.fn();

  beforeEach(() => {
    report.mockClear();
    ErrorUtils.setGlobalHandler(report);
    lifecycle.onCrash(listener);
  });

  function raise({ isFatal }: { isFatal: boolean }) {
    ErrorUtils.getGlobalHandler()(error, isFatal);
  }

  test('is a crash when it is fatal', () => {
    raise({ isFatal: true });

    expect(listener).toHaveBeenCalled();
  });

  test('is no crash when it is not fatal', () => {
    raise({ isFatal: false });

    expect(listener).not.toHaveBeenCalled();
  });

  test('is reported in the way that keeps the app open', () => {
    raise({ isFatal: true });

    expect(report.mock.calls).toEqual([[error, false]]);
  });
});
