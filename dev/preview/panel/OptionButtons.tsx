export interface Option<Value> {
  label: string;
  value: Value;
}

interface OptionButtonsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionButtons<Value>({ options, value, onChange }: OptionButtonsProps<Value>) {
  return (
    <div className="option-buttons">
      {options.map((option) => (
        <button
          key={option.label}
          type="button"
          aria-pressed={JSON.stringify(option.value) === JSON.stringify(value)}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
