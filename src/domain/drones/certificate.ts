import { type DroneSpecification, getSubcategory } from './subcategory';

type Certificate = 'none' | 'A1A3' | 'A2' | 'specific';

/** The pilot's competency: Regulation (EU) 2019/947, UAS.OPEN.020 to 040 and Article 20. */
export function getRequiredCertificate(drone: DroneSpecification): Certificate {
  const subcategory = getSubcategory(drone);
  if (subcategory === 'A1') return drone.classMark === 'C1' ? 'A1A3' : 'none';
  return subcategory === 'A3' ? 'A1A3' : subcategory;
}
