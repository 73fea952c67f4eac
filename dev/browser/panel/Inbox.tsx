import { useEffect, useRef, useState, type ReactElement } from 'react';

interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly code: string | null;
  readonly receivedAt: string;
}

const POLL_MS = 1000;
const SHOWN = 3;

export default function Inbox({ apiUrl }: { readonly apiUrl: string }): ReactElement {
  const list = useRef<HTMLUListElement>(null);
  const [mails, setMails] = useState<Mail[] | 'unreachable'>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      const onScreen = !document.hidden && list.current?.offsetParent;
      if (!onScreen || !navigator.onLine) return;
      fetch(`${apiUrl}/dev/inbox`)
        .then(response => (response.ok ? response.json() : 'unreachable'))
        .then(setMails, () => setMails('unreachable'));
    }, POLL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);

  return (
    <ul ref={list}>
      {mails === 'unreachable' ? (
        <li>The dev server is not answering.</li>
      ) : (
        mails.slice(0, SHOWN).map(({ to, subject, code, receivedAt }) => (
          <li key={receivedAt + to}>
            {code ? <code>{code}</code> : <p>{subject}</p>}
            {to}, {new Date(receivedAt).toLocaleTimeString()}
          </li>
        ))
      )}
      {mails.length === 0 && <li>E-mailed codes appear here.</li>}
    </ul>
  );
}
