import "./panel.css";
import { queryClient as appQueryClient } from "@foyer/client/src/services/queryClient";
import { QueryClient, QueryClientProvider, useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { ReactElement } from "react";
import { createRoot } from "react-dom/client";
import { devRoutes, TEST_LOGIN_ROLES } from "../../contract";
import { simulatePushTap } from "../adapters/account";
import { callDevRoute, devHttpClient, signInAsRole } from "./devApi";
import { MessageSection } from "./MessageSection";
import type { RecordedMessage } from "./MessageSection";
import { ScanPictureSection } from "./ScanPictureSection";

async function fetchMail(): Promise<RecordedMessage[]> {
  const { items } = await callDevRoute(devRoutes.listMail);
  return items.map(({ subject, to, text }) => ({ title: subject, recipient: to, body: text }));
}

async function fetchPushes(): Promise<RecordedMessage[]> {
  const { items } = await callDevRoute(devRoutes.listPushes);
  return items.map(({ title, body, topic, tokens }) => ({
    title,
    body,
    recipient: `${topic} · devices: ${tokens.length}`,
    onOpen: () => simulatePushTap(topic),
  }));
}

function TestLoginSection(): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: signInAsRole });
  return (
    <section>
      <h2>Test logins</h2>
      <div className="dev-buttons">
        {TEST_LOGIN_ROLES.map((role) => (
          <button key={role} disabled={isPending} onClick={() => mutate(role)}>
            {role}
          </button>
        ))}
      </div>
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}

function SampleContentSection(): ReactElement {
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: () => callDevRoute(devRoutes.loadSampleContent),
    onSuccess: () => appQueryClient.invalidateQueries(),
  });
  return (
    <section>
      <h2>Sample content</h2>
      <button disabled={isPending} onClick={() => mutate()}>
        {isPending ? "Loading…" : "Load sample content"}
      </button>
      {data && <p role="status">{data.wasAlreadyLoaded ? "Already loaded." : "Loaded."}</p>}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}

function DevPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button className="dev-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        {isOpen ? "Hide dev tools" : "Dev tools"}
      </button>
      <aside className="dev-panel" aria-label="Dev tools" data-open={isOpen}>
        <TestLoginSection />
        <SampleContentSection />
        <ScanPictureSection />
        <MessageSection
          title="Codes and mail"
          emptyText="No mail sent yet."
          fetchMessages={fetchMail}
        />
        <MessageSection title="Pushes" emptyText="No push sent yet." fetchMessages={fetchPushes} />
      </aside>
    </>
  );
}

export function mountPanel(serverUrl: string): void {
  devHttpClient.defaults.baseURL = serverUrl;
  document.documentElement.classList.add("has-dev-panel");
  createRoot(document.body.appendChild(document.createElement("div"))).render(
    <QueryClientProvider client={new QueryClient()}>
      <DevPanel />
    </QueryClientProvider>,
  );
}
