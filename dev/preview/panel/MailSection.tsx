import { usePolledResource } from './usePolledResource';

interface StoredMail {
  id: number;
  to: string;
  subject: string;
  body: string;
}

export function MailSection() {
  const mails = usePolledResource<{ items: StoredMail[] }>('/dev/mail')?.items.slice(0, 5) ?? [];
  return (
    <section>
      <h2>Mail</h2>
      {mails.length === 0 && <p>No mail has been sent.</p>}
      {mails.map(({ id, to, subject, body }) => (
        <details key={id}>
          <summary>
            {subject} ({to})
          </summary>
          <p>{body}</p>
        </details>
      ))}
    </section>
  );
}
