import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { Field, type FieldProps } from './Field';
import { OptionList } from './OptionList';
import { OptionRow, type OptionRowProps } from './OptionRow';
import { PickerButton } from './PickerButton';

export interface SelectOption extends Pick<OptionRowProps, 'label' | 'description' | 'isDisabled'> {
  value: string;
}

interface SelectFieldProps extends FieldProps {
  options: SelectOption[];
  value: string | null;
  onChange: (value: string) => void;
}

export function SelectField({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={t('form.choose')}
        icon="chevron-down"
        isInvalid={Boolean(fieldProps.error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <OptionList
            options={options}
            getSearchText={({ label, description = '' }) => `${label} ${description}`}
            renderOption={({ value: optionValue, ...option }) => (
              <OptionRow
                key={optionValue}
                {...option}
                isSelected={optionValue === value}
                onPress={() => selectValue(optionValue)}
              />
            )}
          />
        </Dialog>
      )}
    </Field>
  );
}
