import { useQuery } from '@tanstack/react-query';

import { fetchMails } from '../../mail-catcher/inboxClient';

const POLL_INTERVAL_MS = 1500;
const MAX_MAIL_COUNT = 3;

export function LatestMails({ apiBaseUrl }: { apiBaseUrl: string }) {
  const { data: mails, isError } = useQuery({
    queryKey: ['mails', apiBaseUrl],
    queryFn: () => fetchMails(apiBaseUrl),
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });

  return (
    <fieldset>
      <legend>Latest mail</legend>
      {isError && <p role="alert">The mail catcher does not respond. Is it running?</p>}
      {mails?.length === 0 && <p>Sign-in codes and invitations appear here.</p>}
      {mails?.slice(0, MAX_MAIL_COUNT).map((mail, index) => (
        <details key={mail.id} className="mail" open={index === 0}>
          <summary>
            {mail.subject}
            <small>{mail.recipients.join(', ')}</small>
          </summary>
          <p>{mail.text}</p>
        </details>
      ))}
    </fieldset>
  );
}
