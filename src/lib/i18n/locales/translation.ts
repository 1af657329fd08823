import type { en } from './en';

type WithAnyText<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : WithAnyText<Messages[Key]>;
};

/** The keys of the English messages, so that the type checker rejects a missing or unknown key in a translation. */
export type Translations = WithAnyText<typeof en>;

export type Translation<Feature extends keyof Translations> = Translations[Feature];
