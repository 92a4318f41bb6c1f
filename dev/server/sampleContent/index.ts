import type { FastifyInstance } from "fastify";
import { DEV_EMAIL_DOMAIN, getTestLoginEmail } from "../../contract.ts";
import { createUserClient } from "../apiClient.ts";
import type { UserClient } from "../apiClient.ts";
import { insertTestLogins, insertUser } from "../testLogins.ts";
import { loadSampleCalendar } from "./calendar.ts";
import { loadSampleEvents } from "./events.ts";
import { loadSampleFeed } from "./feed.ts";
import { loadSampleHub } from "./hub.ts";
import { loadSampleMedia } from "./media.ts";
import { loadSampleShop } from "./shop.ts";
import type { SampleContext } from "./sampleContext.ts";

const STUDENT_NAMES = [
  "Chloé Marchand",
  "Yanis Belkacem",
  "Inès Ferreira",
  "Théo Lambert",
  "Maëlle Le Goff",
  "Noah Schneider",
  "Aïcha Diallo",
  "Lucas Nguyen",
  "Zoé Carpentier",
  "Mateo Ibáñez",
  "Hannah O'Connor",
  "Raphaël Dumas",
  "Sofia Ricci",
  "Émile Fontaine",
  "Priya Raman",
  "Jonas Müller",
];
const PROGRAMMES = ["Engineering", "Architecture", "Biosciences", "Computer Science", "Management"];

const LOADERS = [
  loadSampleShop,
  loadSampleEvents,
  loadSampleMedia,
  loadSampleFeed,
  loadSampleCalendar,
  loadSampleHub,
];

function toSampleEmail(displayName: string): string {
  const localPart = displayName
    .toLowerCase()
    .normalize("NFD")
    .replace(/[^a-z ]/g, "")
    .replaceAll(" ", ".");
  return `${localPart}@${DEV_EMAIL_DOMAIN}`;
}

/** Creates two more students per sample student, by pairing first names with other surnames. */
function createTicketBuyers(app: FastifyInstance): Promise<UserClient[]> {
  const displayNames = [5, 11].flatMap((offset) =>
    STUDENT_NAMES.map((name, index) => {
      const [firstName] = STUDENT_NAMES.at(index - offset)?.split(" ") ?? [];
      return `${firstName}${name.slice(name.indexOf(" "))}`;
    }),
  );
  return Promise.all(
    displayNames.map(async (displayName) => {
      const email = toSampleEmail(displayName);
      await insertUser(app.context, "student", { email, displayName });
      return createUserClient(app, email);
    }),
  );
}

/** Creates the sample content through the API. The first student's account marks it as loaded. */
export async function loadSampleContent(
  app: FastifyInstance,
): Promise<{ wasAlreadyLoaded: boolean }> {
  const students: UserClient[] = [];
  for (const [index, displayName] of STUDENT_NAMES.entries()) {
    const email = toSampleEmail(displayName);
    const userId = await insertUser(app.context, index % 2 === 0 ? "member" : "student", {
      email,
      displayName,
      programme: PROGRAMMES[index % PROGRAMMES.length],
      year: (index % 4) + 1,
    });
    if (!userId && index === 0) return { wasAlreadyLoaded: true };
    students.push(await createUserClient(app, email));
  }

  // A test login may have deleted its account since the server started.
  await insertTestLogins(app.context);
  const sample: SampleContext = {
    context: app.context,
    students,
    ticketBuyers: await createTicketBuyers(app),
    student: await createUserClient(app, getTestLoginEmail("student")),
    member: await createUserClient(app, getTestLoginEmail("member")),
    editor: await createUserClient(app, getTestLoginEmail("editor")),
    staff: await createUserClient(app, getTestLoginEmail("staff")),
    admin: await createUserClient(app, getTestLoginEmail("admin")),
  };
  for (const loadArea of LOADERS) await loadArea(sample);
  return { wasAlreadyLoaded: false };
}
