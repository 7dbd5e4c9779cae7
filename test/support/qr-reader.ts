import { within } from '@testing-library/react-native';
import jsQR from 'jsqr';
import { control, happen } from './app';

const PIXELS_PER_MODULE = 4;
const DARK_RUN = /M([\d.]+) ([\d.]+) L([\d.]+)/g;

/** Paints the vector picture that is on the screen, and reads it with an independent QR reader. */
export function readCodeOnScreen() {
  const { d, strokeWidth: moduleSize, minX, vbWidth } = visibleDrawing();
  const toPixels = (position) => Math.round(((position - minX) / moduleSize) * PIXELS_PER_MODULE);
  const side = toPixels(minX + vbWidth);
  const pixels = new Uint8ClampedArray(side * side * 4).fill(255);

  for (const [, from, middle, to] of d.matchAll(DARK_RUN)) {
    const top = toPixels(middle - moduleSize / 2);
    for (let y = top; y < top + PIXELS_PER_MODULE; y++) {
      pixels.fill(0, (y * side + toPixels(from)) * 4, (y * side + toPixels(to)) * 4);
    }
  }
  return jsQR(pixels, side, side).data;
}

export function marginInModules() {
  const { minX, strokeWidth: moduleSize } = visibleDrawing();
  return -minX / moduleSize;
}

function visibleDrawing() {
  const shown = control('Setup code').children.find((code) => code.props.style?.display !== 'none');
  const canvas = within(shown).UNSAFE_getByType('RNSVGSvgViewAndroid');
  const path = within(shown).UNSAFE_getByType('RNSVGPath');
  return { ...canvas.props, ...path.props };
}

export function showToCamera(phone, text) {
  return happen(() => phone.camera.view.onCode(text));
}
