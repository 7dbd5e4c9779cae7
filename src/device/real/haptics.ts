import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../feedback';

const EVEN_WHEN_SILENCED = { ignoreAndroidSystemSettings: true };

export const haptics: Haptics = {
  press: () => trigger('impactMedium', EVEN_WHEN_SILENCED),
  tick: () => trigger('impactHeavy', EVEN_WHEN_SILENCED),
};
