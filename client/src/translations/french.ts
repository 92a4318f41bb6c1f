import { account } from "./fr/account";
import { admin } from "./fr/admin";
import { auth } from "./fr/auth";
import { calendar } from "./fr/calendar";
import { common } from "./fr/common";
import { eventConsole } from "./fr/eventConsole";
import { feed } from "./fr/feed";
import { hub } from "./fr/hub";
import { media } from "./fr/media";
import { mediaConsole } from "./fr/mediaConsole";
import { navigation } from "./fr/navigation";
import { scanner } from "./fr/scanner";
import { shop } from "./fr/shop";
import { tickets } from "./fr/tickets";
import type { english } from "./english";
import type { Translation } from "./translation";

export const french: Translation<typeof english> = {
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
