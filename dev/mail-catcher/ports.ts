// dev/server/environment.py applies the same SMTP offset.
const SMTP_PORT_OFFSET = 25;
const INBOX_PORT_OFFSET = 26;

export function getSmtpPort(apiPort: number): number {
  return apiPort + SMTP_PORT_OFFSET;
}

export function getInboxPort(apiPort: number): number {
  return apiPort + INBOX_PORT_OFFSET;
}
