import '@expo/metro-runtime';
import { start } from '../src/start';
import { loadFonts } from './fonts';
import { showPanel } from './panel';
import { standIns } from './stand-ins';

// A phone always starts on its first screen, whatever link opened it.
history.replaceState(null, '', '/');

loadFonts();
start(standIns);
showPanel();
