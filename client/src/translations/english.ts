import { account } from "./en/account";
import { admin } from "./en/admin";
import { auth } from "./en/auth";
import { calendar } from "./en/calendar";
import { common } from "./en/common";
import { eventConsole } from "./en/eventConsole";
import { feed } from "./en/feed";
import { hub } from "./en/hub";
import { media } from "./en/media";
import { mediaConsole } from "./en/mediaConsole";
import { navigation } from "./en/navigation";
import { scanner } from "./en/scanner";
import { shop } from "./en/shop";
import { tickets } from "./en/tickets";

export const english = {
  account,
  admin,
  auth,
  calendar,
  common,
  eventConsole,
  feed,
  hub,
  media,
  mediaConsole,
  navigation,
  scanner,
  shop,
  tickets,
};
