import 'i18next';

import type { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Subject in keyof typeof RESOURCES]: (typeof RESOURCES)[Subject]['en'] };
    };
  }
}
