import type { en } from './en';

type RemovePluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type Strings<Source> = {
  [Key in keyof Source as RemovePluralSuffix<Key>]: Source[Key] extends string
    ? string
    : Strings<Source[Key]>;
};

/**
 * The keys of `en` for a language without plural forms: `key_one` and `key_other` become `key`.
 * i18next finds the bare key for every count. `key_other` would fail on Hermes, which lacks
 * `Intl.PluralRules`: there i18next looks for `key_one` at a count of 1, and shows the English.
 */
export type Translation = Strings<typeof en>;
