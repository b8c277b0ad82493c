import { useTranslation } from 'react-i18next';

const GRAMS_PER_KILOGRAM = 1000;

/** Returns a function that formats a mass as "895 g" or "1.25 kg". */
export function useMassFormatter(): (massG: number) => string {
  const { t } = useTranslation();

  return (massG) =>
    massG < GRAMS_PER_KILOGRAM
      ? t('drones.units.g', { value: massG })
      : t('drones.units.kg', { value: massG / GRAMS_PER_KILOGRAM });
}
