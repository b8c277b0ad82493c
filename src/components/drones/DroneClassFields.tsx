import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MASS_LIMITS_G, parseMass } from '../../domain/drones/mass';
import { CLASS_RULES } from '../../domain/drones/subcategory';
import { FormSelectField } from '../form/FormSelectField';
import { FormTextField } from '../form/FormTextField';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import type { DroneFormValues } from './droneFormValues';
import { SubcategoryCard } from './SubcategoryCard';
import { useMassFormatter } from './useMassFormatter';

const MAX_MASS_TEXT_LENGTH = 16;

/** The class mark and the mass, with the subcategory that they allow while they are typed. */
export function DroneClassFields({ control }: { control: Control<DroneFormValues> }): ReactElement {
  const { t } = useTranslation();
  const formatMass = useMassFormatter();
  const [classMark, massText] = useWatch({ control, name: ['classMark', 'massG'] });
  const { massG } = parseMass(massText);

  const classMarkOptions = [
    ...Object.entries(CLASS_RULES).map(([value, { massLimitG }]) => ({
      value,
      label: value,
      description: t('drones.classMarks.massLimit', { limit: formatMass(massLimitG) }),
    })),
    {
      value: 'none',
      label: t('drones.classMarks.none'),
      description: t('drones.classMarks.noneDescription'),
    },
  ];

  function findMassError(text: string): string | undefined {
    const { error } = parseMass(text);
    if (error === null) return undefined;
    return t(`drones.massErrors.${error}`, {
      minimum: formatMass(MASS_LIMITS_G.minimum),
      maximum: formatMass(MASS_LIMITS_G.maximum),
    });
  }

  return (
    <>
      <FormSelectField
        control={control}
        name="classMark"
        label={t('drones.fields.classMark')}
        options={classMarkOptions}
      />
      <FormTextField
        control={control}
        name="massG"
        label={t('drones.fields.mass')}
        hint={t('drones.fields.massHint')}
        findError={findMassError}
        isData
        autoCapitalize="none"
        autoComplete="off"
        // A decimal pad has no letters for the unit.
        keyboardType="numbers-and-punctuation"
        maxLength={MAX_MASS_TEXT_LENGTH}
      />
      {classMark !== null && massG !== null ? (
        <SubcategoryCard classMark={classMark} massG={massG} />
      ) : (
        <Card className="flex-row items-center gap-3 border-dashed p-3.5">
          <IconTile icon="people" />
          <Text variant="caption" color="textSecondary" className="flex-1">
            {t('drones.subcategories.prompt')}
          </Text>
        </Card>
      )}
    </>
  );
}
