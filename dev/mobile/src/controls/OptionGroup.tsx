type Props<Value extends string> = {
  label: string;
  /** Each option's label, by value. */
  options: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function OptionGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <fieldset>
      <legend>{label}</legend>
      {(Object.keys(options) as Value[]).map((option) => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {options[option]}
        </button>
      ))}
    </fieldset>
  );
}
