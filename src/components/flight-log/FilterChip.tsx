import { type ReactElement, useState } from 'react';

import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { OptionList } from '../ui/OptionList';
import { OptionRow } from '../ui/OptionRow';
import type { SelectOption } from '../ui/SelectField';

interface FilterChipProps {
  title: string;
  /** The label of the option that removes the filter. */
  allLabel: string;
  options: SelectOption[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function FilterChip({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const allOptions = [{ value: undefined, label: allLabel }, ...options];

  function selectValue(selectedValue: string | undefined): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip
        icon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? allLabel}
        isHighlighted={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <OptionList
            options={allOptions}
            getSearchText={({ label }) => label}
            renderOption={({ value: optionValue, ...option }) => (
              <OptionRow
                key={optionValue ?? 'all'}
                {...option}
                isSelected={optionValue === value}
                onPress={() => selectValue(optionValue)}
              />
            )}
          />
        </Dialog>
      )}
    </>
  );
}
