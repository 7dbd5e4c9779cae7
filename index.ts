import { realDevice } from './src/device/real/real-device';
import { start } from './src/start';

start(realDevice);
