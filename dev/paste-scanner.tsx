import { useState, type ReactElement } from 'react';
import type { ScannerProps } from '../src/device/scanner';

/** Stands in for the camera: it "sees" the text that is pasted into it. */
export function PasteScanner({ onCode }: ScannerProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <div style={{ display: 'grid', flex: 1, gridTemplateRows: '1fr 48px', gap: 8, padding: 12 }}>
      <textarea
        aria-label="Paste a code"
        placeholder="Paste a code"
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <button onClick={() => onCode(text)}>Scan</button>
    </div>
  );
}
