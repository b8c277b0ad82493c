import { type ContactChannel, getContactChannels } from '../../domain/zones/contactChannels';
import { useAirspaceStore } from '../../store/airspaceStore';

export function useAuthorityPhone(): ContactChannel | undefined {
  const phone = useAirspaceStore((state) => state.data?.country.authority.phone ?? null);

  return getContactChannels({ phone, email: null, url: null })[0];
}
