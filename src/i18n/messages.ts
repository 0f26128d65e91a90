import type { en } from './locales/en';

/** English messages without their `_one` plural forms: the other three languages do not inflect for number. */
export type Messages = {
  [Group in keyof typeof en]: Record<Exclude<keyof (typeof en)[Group], `${string}_one`>, string>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
