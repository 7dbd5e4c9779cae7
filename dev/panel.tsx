import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { journal } from './journal';
import { SAMPLE_PASSWORD, storeSampleSetup } from './sample-setup';
import { standIns } from './stand-ins';

const { battery, lifecycle, permissions, phoneState, voice } = standIns;

const switches: Record<string, (isOn: boolean) => void> = {
  'Permission denied': (isOn) => {
    permissions.answer = isOn ? 'blocked' : 'granted';
    if (isOn) permissions.granted.clear();
    else permissions.granted.add('call');
  },
  'No SIM': (isOn) => (phoneState.line = isOn ? 'no_sim' : 'ready'),
  'No speech engine': (isOn) => (voice.hasEngine = !isOn),
  'Flight mode': (isOn) => (phoneState.flightMode = isOn),
  'Ringer off': (isOn) => (phoneState.ringerOff = isOn),
  'In a call': (isOn) => (phoneState.inCall = isOn),
  'Battery at 10%': (isOn) => (battery.level = isOn ? 0.1 : 0.8),
  'Charger plugged in': (isOn) => battery.report(isOn),
};

function reset(): void {
  localStorage.clear();
  location.reload();
}

async function loadSample(): Promise<void> {
  localStorage.clear();
  await storeSampleSetup();
  location.reload();
}

function leaveAndReturn(): void {
  lifecycle.leave();
  lifecycle.comeBack();
}

function Panel(): ReactElement {
  const { lines } = useStore(journal);
  return (
    <>
      <h2>Stand-in phone</h2>
      <button onClick={loadSample}>Load sample setup</button>
      <button onClick={reset}>Reset</button>
      <button onClick={() => lifecycle.pressBack()}>Android Back</button>
      <button onClick={leaveAndReturn}>Leave and return</button>
      <div>The sample’s password is {SAMPLE_PASSWORD}.</div>

      <h2>Awkward cases</h2>
      {Object.entries(switches).map(([name, turn]) => (
        <label key={name}>
          <input type="checkbox" onChange={(event) => turn(event.target.checked)} /> {name}
        </label>
      ))}

      <h2>What the phone did</h2>
      <ol reversed>
        {lines.map((line, index) => (
          <li key={lines.length - index}>{line}</li>
        ))}
      </ol>
    </>
  );
}

export function showPanel(): void {
  const aside = document.body.appendChild(document.createElement('aside'));
  createRoot(aside).render(<Panel />);
}
