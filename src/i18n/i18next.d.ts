import 'i18next';
import type { Texts } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}
