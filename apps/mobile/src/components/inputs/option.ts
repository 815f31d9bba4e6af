import type { Language } from '../../text/types';

export type Option<Value extends string> = {
  value: Value;
  label: string;
  /** The language of `label`, when it is not the interface language. */
  language?: Language;
};

export type ChoiceProps<Value extends string> = {
  /** The accessible name of the whole group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};
