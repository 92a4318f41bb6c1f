import { PageSizes, PDFDocument, rgb, StandardFonts } from "pdf-lib";
import type { PDFFont, PDFImage, PDFPage } from "pdf-lib";
import { drawLandscapeImage } from "./illustrations.ts";
import { MAGAZINE_STORIES } from "./magazineStories.ts";
import type { MagazineStory } from "./magazineStories.ts";

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 48;
const COLUMN_GAP = 24;
const COLUMN_WIDTH = (PAGE_WIDTH - 2 * MARGIN - COLUMN_GAP) / 2;
const PICTURE_HEIGHT = PAGE_WIDTH * 0.7;
const MAGAZINE_NAME = "Agora";
const COLORS = { text: rgb(0.09, 0.09, 0.15), accent: rgb(0.39, 0.16, 0.78), cover: rgb(1, 1, 1) };

type Fonts = Record<"heading" | "body" | "quote", PDFFont>;

export interface MagazineOptions {
  title: string;
  pageCount: number;
  hue: number;
}

function drawCoverPage(page: PDFPage, fonts: Fonts, picture: PDFImage, title: string): void {
  page.drawImage(picture, { width: PAGE_WIDTH, height: PAGE_HEIGHT });
  const style = { x: MARGIN, font: fonts.heading, color: COLORS.cover };
  page.drawText(MAGAZINE_NAME, { ...style, y: PAGE_HEIGHT - 160, size: 140 });
  page.drawText(title.toUpperCase(), { ...style, y: PAGE_HEIGHT - 222, size: 17 });
  const coverLines = MAGAZINE_STORIES.slice(0, 3).map((story) => story.title);
  page.drawText(coverLines.join("\n"), { ...style, y: 150, size: 28, lineHeight: 44 });
}

function drawStoryPage(page: PDFPage, fonts: Fonts, picture: PDFImage, story: MagazineStory): void {
  const top = PAGE_HEIGHT - PICTURE_HEIGHT;
  page.drawImage(picture, { y: top, width: PAGE_WIDTH, height: PICTURE_HEIGHT });
  page.setFontColor(COLORS.text);
  const accentStyle = { x: MARGIN, font: fonts.heading, color: COLORS.accent };
  page.drawText(story.section, { ...accentStyle, y: top - 48, size: 12 });
  page.drawText(story.title, { x: MARGIN, y: top - 88, size: 34, font: fonts.heading });
  page.drawText(story.quote, { ...accentStyle, y: top - 126, size: 20, font: fonts.quote });
  for (const [index, text] of story.columns.entries()) {
    page.drawText(text, {
      x: MARGIN + index * (COLUMN_WIDTH + COLUMN_GAP),
      y: top - 176,
      maxWidth: COLUMN_WIDTH,
      size: 16,
      lineHeight: 24,
      font: fonts.body,
    });
  }
  page.drawText(`${MAGAZINE_NAME}  ·  ${page.doc.getPageCount()}`, {
    ...accentStyle,
    y: 36,
    size: 10,
  });
}

/** Returns an A4 magazine: a cover, then one illustrated story a page. */
export async function generateMagazinePdf({
  title,
  pageCount,
  hue,
}: MagazineOptions): Promise<Buffer> {
  const document = await PDFDocument.create();
  document.setTitle(title);
  const fonts: Fonts = {
    heading: await document.embedFont(StandardFonts.HelveticaBold),
    body: await document.embedFont(StandardFonts.TimesRoman),
    quote: await document.embedFont(StandardFonts.TimesRomanItalic),
  };
  const coverPicture = await document.embedJpg(await drawLandscapeImage(hue, 1000, 1414));
  drawCoverPage(document.addPage(), fonts, coverPicture, title);

  const illustratedStories = await Promise.all(
    MAGAZINE_STORIES.map(async (story, index) => ({
      story,
      picture: await document.embedJpg(await drawLandscapeImage(150 + 45 * index, 1000, 700)),
    })),
  );
  while (document.getPageCount() < pageCount) {
    for (const { story, picture } of illustratedStories.slice(
      0,
      pageCount - document.getPageCount(),
    )) {
      drawStoryPage(document.addPage(), fonts, picture, story);
    }
  }
  return Buffer.from(await document.save());
}
