import { waitUntil } from './processes';

export type Mail = {
  id: string;
  to: { address: string }[];
  subject: string;
  text: string;
  html: string;
};

async function listMail(inboxUrl: string): Promise<Mail[]> {
  return (await fetch(`${inboxUrl}/api/email`)).json();
}

/** Waits for a mail to `address` with a sign-in code, and removes it from the inbox. */
export async function takeChallengeMail(
  inboxUrl: string,
  address: string,
): Promise<Mail & { code: string }> {
  const mail = await waitUntil(`a code mailed to ${address}`, async () => {
    for (const candidate of await listMail(inboxUrl)) {
      const code = candidate.text.match(/^\s*(\d{3} ?\d{3})\s*$/m)?.[1]?.replace(' ', '');
      if (code && candidate.to[0]?.address === address) return { ...candidate, code };
    }
  });
  await fetch(`${inboxUrl}/api/email/${mail.id}`, { method: 'DELETE' });
  return mail;
}
