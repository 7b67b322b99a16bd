import type { App } from '../../e2e/support/app';
import { getPageNumber } from './chapters';
import { getDeviceSize, type FigureName } from './figures';
import { renderFooter, renderTip } from './frontMatter';
import { renderIcon, renderMarkup } from './markup';
import type { Chapter, Part, Section } from './types';

function renderSection(section: Section): string {
  const heading = `<h2>${section.heading}</h2>`;
  if ('rows' in section) {
    const rows = section.rows.map(([term, text]) => `<tr><th>${term}</th><td>${text}</td></tr>`);
    return `<section class="wide">${heading}<table>${rows.join('')}</table></section>`;
  }
  const [tag, items] = 'steps' in section ? ['ol', section.steps] : ['ul', section.notes];
  return `<section>${heading}<${tag}>${items.map((item) => `<li>${item}</li>`).join('')}</${tag}></section>`;
}

function getAspectRatio(name: FigureName): number {
  const { width, height } = getDeviceSize(name);
  return width / height;
}

function renderFigures(names: FigureName[], captions: string[]): string {
  if (names.length !== captions.length)
    throw new Error(`Expected one caption for each of ${names.join(', ')}.`);
  if (names.length === 0) return '';
  const totalRatio = names.reduce((sum, name) => sum + getAspectRatio(name), 0);
  const figures = names.map(
    (name, index) => `<figure style="--ratio: ${getAspectRatio(name)}">
      <img src="${name}.jpg" alt=""><figcaption>${captions[index]}</figcaption></figure>`,
  );
  return `<div class="figures" style="--total-ratio: ${totalRatio}; --count: ${names.length}">${figures.join('')}</div>`;
}

export function renderChapter(app: App, part: Part, chapter: Chapter): string {
  const { title, lead, captions, sections, tip } = chapter[app.language];
  return `<article class="page" id="${chapter.id}">
    <header>
      <p class="part">${renderIcon(part.icon)}${part.title[app.language]}</p>
      <h1>${title}</h1>
      <p class="lead">${renderMarkup(app, lead)}</p>
    </header>
    ${renderMarkup(app, renderFigures(chapter.figures, captions))}
    <main>${renderMarkup(app, sections.map(renderSection).join(''))}</main>
    ${renderTip(app, tip)}
    ${renderFooter(app, getPageNumber(chapter.id))}
  </article>`;
}
