import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect } from '@playwright/test';

import type { App } from '../../e2e/support/app';
import { rootDirectory } from '../../e2e/support/config';
import { colors } from '../../src/styles/theme';
import { renderChapter } from './chapterPage';
import { parts } from './chapters';
import { getWorkDirectory } from './figures';
import { frontMatter, renderContents, renderCover } from './frontMatter';

const MAX_PDF_BYTES = 3 * 1024 * 1024;

function renderDocument(app: App): string {
  const colorVariables = Object.entries(colors).map(([name, value]) => `--${name}: ${value}`);
  const chapters = parts.flatMap((part) => part.chapters.map((chapter) => renderChapter(app, part, chapter)));
  return `<!doctype html>
    <html lang="${app.language}" style="${colorVariables.join('; ')}">
      <meta charset="utf-8">
      <title>${frontMatter[app.language].title}</title>
      <link rel="stylesheet" href="${pathToFileURL(path.join(__dirname, 'manual.css'))}">
      ${renderCover(app)}${renderContents(app)}${chapters.join('')}
    </html>`;
}

/** Prints the PDF, and fails if a figure is missing or a chapter does not fit its page. */
export async function printManual(app: App): Promise<void> {
  const { page } = app;
  const htmlPath = path.join(getWorkDirectory(app), 'manual.html');
  await writeFile(htmlPath, renderDocument(app));
  await page.goto(pathToFileURL(htmlPath).href);
  await page.evaluate(() => document.fonts.ready);

  const problems = await page.evaluate(() => ({
    missingFigures: Array.from(document.images)
      .filter((image) => !image.naturalWidth)
      .map(({ src }) => src),
    overflowingPages: Array.from(document.querySelectorAll('.page'))
      .filter((node) => node.scrollHeight > node.clientHeight)
      .map(({ id }) => id),
  }));
  expect(problems).toEqual({ missingFigures: [], overflowingPages: [] });

  const pdf = await page.pdf({
    path: path.join(rootDirectory, `assets/manual/manual-${app.language}.pdf`),
    preferCSSPageSize: true,
    printBackground: true,
    tagged: true,
    outline: true,
  });
  expect(pdf.length).toBeLessThan(MAX_PDF_BYTES);
}
