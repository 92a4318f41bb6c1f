const VIDEO_ID_PATTERN = /^[\w-]{11}$/;

/** Finds the link in shared text or in an embed code, with or without its scheme. */
const LINK_PATTERN =
  /(?:^|[\s"'<(])(?:(?:https?:)?\/\/)?(?:(?:www|m|music)\.)?(youtu\.be|youtube\.com|youtube-nocookie\.com)(\/[^\s"'<>)]*)/i;
const SHORT_PATH_PATTERN = /^\/([^/?&#]+)/;
const LONG_PATH_PATTERN =
  /^\/(?:watch\/?\?(?:[^#]*&(?:amp;)?)?v=|(?:embed|shorts|live|watch|v)\/)([^/?&#]+)/;

/** Embed paths of a playlist and of a channel, which have the length of a video id. */
const RESERVED_PATH_SEGMENTS = ["videoseries", "live_stream"];

/** Returns the video id in a pasted YouTube link, or null when `text` links to no single video. */
export function parseYouTubeVideoId(text: string): string | null {
  const [, host = "", path = ""] = LINK_PATTERN.exec(text) ?? [];
  const pathPattern = host.toLowerCase() === "youtu.be" ? SHORT_PATH_PATTERN : LONG_PATH_PATTERN;
  const videoId = pathPattern.exec(path)?.[1] ?? "";
  return isYouTubeVideoId(videoId) ? videoId : null;
}

export function isYouTubeVideoId(text: string): boolean {
  return VIDEO_ID_PATTERN.test(text) && !RESERVED_PATH_SEGMENTS.includes(text);
}

export function buildYouTubeUrl(videoId: string): string {
  return `https://www.youtube.com/watch?v=${videoId}`;
}
