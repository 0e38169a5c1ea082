interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function ToggleField({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label className="panel-row">
      {label}
      <input type="checkbox" role="switch" checked={value} onChange={() => onChange(!value)} />
    </label>
  );
}

export function RangeField(props: FieldProps<number> & { max: number; unit: string }) {
  const { label, value, onChange, max, unit } = props;
  return (
    <label className="panel-row">
      {label}
      <input
        type="range"
        min={1}
        max={max}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
      <output>{`${value}${unit}`}</output>
    </label>
  );
}

export function ChoiceField<Value extends string>(
  props: FieldProps<Value> & { options: readonly Value[] },
) {
  const { label, value, onChange, options } = props;
  return (
    <div className="panel-row">
      {label}
      <div className="panel-choices" role="group" aria-label={label}>
        {options.map((option) => (
          <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
            {option}
          </button>
        ))}
      </div>
    </div>
  );
}
