import { postRoutes } from "@foyer/contract/posts";
import { reportRoutes } from "@foyer/contract/reports";
import { drawCoverImage } from "../../dev/server/sampleContent/images.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { chooseFile } from "./support/fileChooser.ts";
import { expect, test } from "./support/fixtures.ts";

const POLL = {
  kind: "poll",
  text: "Party theme?",
  pollOptions: [{ label: "Disco" }, { label: "Space" }],
};

test("acceptance check 2: a new account sees the empty Feed, Shop and Wallet", async ({
  server,
  openApp,
}) => {
  const { page } = await openApp({ user: await server.createUser(), path: "/feed" });
  await expect(page.getByText("Nothing posted yet")).toBeVisible();
  await expect(page.getByRole("button", { name: "New post" })).toHaveCount(0);
  await page.getByRole("tab", { name: "Shop" }).click();
  await expect(page.getByText("Nothing on sale yet")).toBeVisible();
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Wallet" }).click();
  await expect(page.getByText("Your wallet is empty")).toBeVisible();
});

test("acceptance check 9: a vote shows the results and cannot be repeated", async ({
  server,
  openApp,
}) => {
  const staff = await server.signInAs("staff");
  await staff.callRoute(postRoutes.create, { body: POLL });
  const { page, setOffline } = await openApp({ user: "student", path: "/feed" });
  const post = page.getByRole("article");
  await expect(post).toContainText("Party theme?");
  await expect(post).not.toContainText("%");

  await setOffline(true);
  await expect(post).toContainText("You're offline");
  await expect(post.getByRole("button", { name: "Disco" })).toBeDisabled();
  await setOffline(false);

  await post.getByRole("button", { name: "Disco" }).click({ delay: 900 });
  await expect(page.getByRole("button", { name: "Report" })).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();

  await post.getByRole("button", { name: "Space" }).click();
  await expect(post).toContainText(/Disco0%Space.*100%1 vote/);
  await page.reload();
  await expect(post.getByRole("img", { name: "Your vote" })).toBeVisible();
  await expect(post.getByRole("button", { name: /Disco|Space/ })).toHaveCount(0);
  await expectAccessible(page);
});

test("acceptance check 10: three reports hide a post and put it in the queue", async ({
  server,
  openApp,
}) => {
  const editor = await server.signInAs("editor");
  const post = await editor.callRoute(postRoutes.create, {
    body: { kind: "post", text: "Cheap essays" },
  });
  const reporter = await server.createUser();
  await reporter.callRoute(reportRoutes.create, {
    body: { targetType: "post", targetId: post.id, reason: "Cheating" },
  });

  const { page: memberPage } = await openApp({ user: "member", path: "/feed" });
  await memberPage.getByText("Cheap essays").click({ delay: 900 });
  await memberPage.getByRole("button", { name: "Report" }).click();
  await memberPage.getByRole("checkbox", { name: "Spam or advertising" }).click();
  await memberPage.getByRole("button", { name: "Send the report" }).click();
  await expect(memberPage.getByText("The board will review it")).toBeVisible();
  await expect(memberPage.getByRole("article")).toContainText("Cheap essays");

  const { page: studentPage } = await openApp({ user: "student", path: "/feed" });
  await studentPage.getByRole("button", { name: "Actions for the post by Photo Club" }).click();
  await studentPage.getByRole("button", { name: "Report" }).click();
  await studentPage.getByLabel("Reason").fill("Not club news");
  await studentPage.getByRole("button", { name: "Send the report" }).click();
  await expect(studentPage.getByText("Nothing posted yet")).toBeVisible();

  const { page: staffPage } = await openApp({ user: "staff", path: "/console/reports" });
  for (const text of [
    "Cheap essays",
    "3 reports",
    "Cheating",
    "Spam or advertising",
    "Not club news",
  ]) {
    await expect(staffPage.getByText(text).filter({ visible: true })).toBeVisible();
  }
  await expectAccessible(staffPage);
  await staffPage.getByRole("button", { name: "Restore" }).click();
  await expect(staffPage.getByText("Nothing to review")).toBeVisible();
  await studentPage.reload();
  await expect(studentPage.getByRole("article")).toContainText("Cheap essays");
});

test("an editor's draft survives a failed upload and a restart, then is published and deleted", async ({
  server,
  openApp,
}) => {
  const { page, setOffline } = await openApp({ user: "editor", path: "/feed" });
  function addPicture(buffer) {
    return chooseFile(
      page.getByRole("button", { name: "Add a picture" }),
      "photo.jpg",
      buffer,
      "image/jpeg",
    );
  }
  const image = await drawCoverImage(200, 320, 180);

  await page.getByRole("button", { name: "New post" }).click();
  await page.getByRole("tab", { name: "Poll" }).click();
  await expect(page.getByRole("tab", { name: "Announcement" })).toHaveCount(0);
  await page.getByLabel("Question").fill("Best print? See https://photo.school.example/prints");
  await page.getByLabel("Option 1").fill("Sunrise");
  await page.getByLabel("Option 2").fill("sunrise");

  const refusal = {
    status: 400,
    json: { code: "invalid_value", message: "Upload refused" },
    headers: { "access-control-allow-origin": "*" },
  };
  await page.route(`${server.url}/media`, (route) => route.fulfill(refusal), { times: 1 });
  await addPicture(image);
  await expect(page.getByText("Upload refused")).toBeVisible();
  await addPicture(image);
  await expect(page.getByRole("button", { name: /Remove/ })).toBeVisible();

  await page.reload();
  await expect(page.locator('img[src*="/files/"]')).toBeVisible();
  await page.getByRole("button", { name: "Publish" }).click();
  await expect(page.getByText("This option is already in the poll")).toBeVisible();
  await page.getByLabel("Option 2").fill("Harbour");
  await expectAccessible(page);

  await setOffline(true);
  await expect(page.getByText("You're offline").filter({ visible: true }).last()).toBeVisible();
  await setOffline(false);
  await page.getByRole("button", { name: "Publish" }).click();

  const post = page.getByRole("article");
  await expect(post).toContainText(/Photo Club.*Best print.*Sunrise.*Harbour/);
  await expect(post.getByRole("link")).toHaveText("https://photo.school.example/prints");

  await page.getByRole("button", { name: "New post" }).click();
  await expect(page.getByRole("textbox", { name: "Text" })).toHaveValue("");
  await page.getByRole("button", { name: "Close" }).click();

  await post.getByRole("button", { name: /Actions/ }).click();
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("Nothing posted yet")).toBeVisible();
});

test("the picture viewer opens at the tapped picture and swipes", async ({ server, openApp }) => {
  const editor = await server.signInAs("editor");
  const imageFileIds = [];
  for (const hue of [10, 120, 240])
    imageFileIds.push(await editor.uploadFile(await drawCoverImage(hue, 320, 180)));
  await editor.callRoute(postRoutes.create, { body: { kind: "post", text: "", imageFileIds } });
  const { page } = await openApp({ user: "student", path: "/feed" });
  const viewer = page.getByRole("dialog");
  async function expectPicture(position) {
    await expect(viewer.getByRole("img", { name: `Picture ${position} of 3` })).toBeInViewport({
      ratio: 1,
    });
    await expect(viewer).toContainText(`${position} / 3`);
  }

  await page.getByRole("button", { name: "Picture 2 of 3" }).click();
  await expectPicture(2);
  await expectAccessible(page);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(300, 0);
  await expectPicture(3);
  await viewer.getByRole("button", { name: "Previous picture" }).click();
  await expectPicture(2);
  await viewer.getByRole("button", { name: "Close" }).click();
  await expect(viewer).toHaveCount(0);
});
