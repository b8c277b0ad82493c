import { useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { createTestSession, fetchTestLogins } from '../../testing/testLogins';
import type { PreviewApi } from '../previewApi';
import { type Option, OptionButtons } from './OptionButtons';

const GUEST_OPTION: Option<string | null> = { label: 'Guest', value: null };

interface TestLoginControlProps {
  preview: PreviewApi;
  apiBaseUrl: string;
}

export function TestLoginControl({ preview, apiBaseUrl }: TestLoginControlProps) {
  const session = useSyncExternalStore(preview.subscribeToSession, preview.getSession);
  const loginsQuery = useQuery({
    queryKey: ['testLogins', apiBaseUrl],
    queryFn: () => fetchTestLogins(apiBaseUrl),
  });
  const signInMutation = useMutation({
    mutationFn: async (email: string | null) =>
      preview.restartWithSession(
        email === null ? null : await createTestSession(apiBaseUrl, email),
      ),
  });
  const options = (loginsQuery.data ?? []).map(({ label, email }) => ({ label, value: email }));

  return (
    <fieldset>
      <legend>Test login</legend>
      <OptionButtons
        options={[GUEST_OPTION, ...options]}
        value={session?.email ?? null}
        onChange={(email) => signInMutation.mutate(email)}
      />
      {(loginsQuery.isError || signInMutation.isError) && (
        <p role="alert">The test logins are unavailable. Is the server running?</p>
      )}
    </fieldset>
  );
}
