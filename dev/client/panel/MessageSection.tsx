import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

const POLL_INTERVAL_MS = 1500;
const MAX_MESSAGE_COUNT = 8;

export interface RecordedMessage {
  title: string;
  recipient: string;
  body: string;
  onOpen?: () => void;
}

interface MessageSectionProps {
  title: string;
  emptyText: string;
  fetchMessages: () => Promise<RecordedMessage[]>;
}

export function MessageSection({
  title,
  emptyText,
  fetchMessages,
}: MessageSectionProps): ReactElement {
  const { data: messages = [] } = useQuery({
    queryKey: [title],
    queryFn: fetchMessages,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <section>
      <h2>{title}</h2>
      {messages.length === 0 && <p>{emptyText}</p>}
      {messages.slice(0, MAX_MESSAGE_COUNT).map((message, index) => (
        <details key={index} open={index === 0}>
          <summary>
            {message.title} <small>{message.recipient}</small>
          </summary>
          <pre>{message.body}</pre>
          {message.onOpen && <button onClick={message.onOpen}>Open in the app</button>}
        </details>
      ))}
    </section>
  );
}
