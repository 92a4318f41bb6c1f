import { ArticleScreen } from "../screens/media/ArticleScreen";
import { AudioPlayerScreen } from "../screens/media/AudioPlayerScreen";
import { DownloadsScreen } from "../screens/media/DownloadsScreen";
import { MagazineScreen } from "../screens/media/MagazineScreen";
import { MediaSearchScreen } from "../screens/media/MediaSearchScreen";
import { VideoScreen } from "../screens/media/VideoScreen";
import type { ScreenDefinitions } from "./definition";

export type MediaParams = {
  MediaSearch: undefined;
  Downloads: undefined;
  Article: { itemId: string };
  Magazine: { itemId: string };
  Video: { itemId: string };
  AudioPlayer: undefined;
};

export const mediaScreens: ScreenDefinitions<MediaParams> = {
  MediaSearch: { component: MediaSearchScreen, path: "media/search", role: "student" },
  Downloads: { component: DownloadsScreen, path: "media/downloads", role: "student" },
  Article: { component: ArticleScreen, path: "media/articles/:itemId", role: "student" },
  Magazine: { component: MagazineScreen, path: "media/magazines/:itemId", role: "student" },
  Video: { component: VideoScreen, path: "media/videos/:itemId", role: "student" },
  AudioPlayer: {
    component: AudioPlayerScreen,
    path: "media/player",
    role: "student",
    isModal: true,
  },
};
