import type { VideoEmbedProps } from "@foyer/client/src/adapters/media/NativeVideoEmbed";
import { useEffect, useEffectEvent, useRef } from "react";
import type { ReactElement } from "react";

type PlayerEvents = Record<
  "onReady" | "onStateChange" | "onError",
  (event: { data: number }) => void
>;

declare global {
  interface Window {
    YT: { Player: new (iframe: HTMLIFrameElement, options: { events: PlayerEvents }) => unknown };
    onYouTubeIframeAPIReady?: () => void;
  }
}

const PLAYING_STATE = 1;
const UNAVAILABLE_ERROR_CODES = [2, 100, 101, 150];

let apiLoading: Promise<void> | undefined;

function loadIframeApi(): Promise<void> {
  apiLoading ??= new Promise((resolve, reject) => {
    window.onYouTubeIframeAPIReady = resolve;
    const script = document.createElement("script");
    script.src = "https://www.youtube.com/iframe_api";
    script.onerror = () => {
      apiLoading = undefined;
      reject(new Error(`failed to load ${script.src}`));
    };
    document.head.append(script);
  });
  return apiLoading;
}

export function BrowserVideoEmbed({
  videoId,
  title,
  height,
  onReady,
  onPlay,
  onFailure,
}: VideoEmbedProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  const attachPlayer = useEffectEvent(() => {
    const events: PlayerEvents = {
      onReady,
      onStateChange: ({ data }) => data === PLAYING_STATE && onPlay(),
      onError: ({ data }) =>
        onFailure(UNAVAILABLE_ERROR_CODES.includes(data) ? "unavailable" : "failed"),
    };
    loadIframeApi().then(
      () => iframeRef.current && new window.YT.Player(iframeRef.current, { events }),
      () => onFailure("failed"),
    );
  });
  useEffect(() => attachPlayer(), []);

  const parameters = new URLSearchParams({ enablejsapi: "1", rel: "0", origin: location.origin });
  return (
    <iframe
      ref={iframeRef}
      title={title}
      src={`https://www.youtube.com/embed/${videoId}?${parameters}`}
      allow="encrypted-media; fullscreen; picture-in-picture"
      style={{ width: "100%", height, border: 0 }}
    />
  );
}
