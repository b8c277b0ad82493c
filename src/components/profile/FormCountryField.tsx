import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FormFieldProps, useFormField } from '../form/useFormField';
import { Field } from '../ui/Field';
import { PickerButton } from '../ui/PickerButton';
import { getCountryName } from './countries';
import { CountryPicker } from './CountryPicker';

export function FormCountryField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactElement {
  const { t, i18n } = useTranslation();
  const { value, onChange, fieldProps } = useFormField(props);
  const [isOpen, setIsOpen] = useState(false);

  function selectCountry(countryCode: string): void {
    setIsOpen(false);
    onChange(countryCode);
  }

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={value ? getCountryName(value, i18n.language) : undefined}
        placeholder={t('form.choose')}
        icon="chevron-down"
        isInvalid={Boolean(fieldProps.error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CountryPicker
          selectedCode={value}
          onSelect={selectCountry}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
