import { describe, expect, it } from "vitest";
import { parseYouTubeVideoId } from "./youtube.ts";

const VIDEO_ID = "aqz-KE_bpKQ";

describe("parseYouTubeVideoId", () => {
  it.each([
    `https://www.youtube.com/watch?v=${VIDEO_ID}`,
    `http://youtube.com/watch?feature=shared&v=${VIDEO_ID}&t=42s#comments`,
    `https://m.youtube.com/watch?v=${VIDEO_ID}&list=PL123`,
    `https://music.youtube.com/watch?v=${VIDEO_ID}`,
    `Https://WWW.YouTube.com/watch?v=${VIDEO_ID}`,
    `youtu.be/${VIDEO_ID}`,
    `  https://youtu.be/${VIDEO_ID}?si=AbCd\n`,
    `https://www.youtube.com/shorts/${VIDEO_ID}/`,
    `https://www.youtube.com/live/${VIDEO_ID}?feature=share`,
    `https://www.youtube-nocookie.com/embed/${VIDEO_ID}`,
    `<iframe src="https://www.youtube.com/embed/${VIDEO_ID}?si=x" allowfullscreen></iframe>`,
    `Watch the aftermovie: https://youtu.be/${VIDEO_ID}`,
  ])("returns the id in %s", (text) => {
    expect(parseYouTubeVideoId(text)).toBe(VIDEO_ID);
  });

  it.each([
    "",
    "not-a-video",
    "https://vimeo.com/12345678901",
    "https://www.youtube.com/@channel",
    "https://www.youtube.com/playlist?list=PL123456789",
    "https://www.youtube.com/embed/videoseries?list=PL123",
    `https://youtu.be/${VIDEO_ID}x`,
    `https://youtu.be/${VIDEO_ID.slice(1)}`,
    `https://notyoutube.com/watch?v=${VIDEO_ID}`,
    `https://youtube.com.example.org/watch?v=${VIDEO_ID}`,
    `https://example.org/youtube.com/watch?v=${VIDEO_ID}`,
  ])("returns null for %j", (text) => {
    expect(parseYouTubeVideoId(text)).toBeNull();
  });
});
