import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json';

import type { App } from '../../e2e/support/app';
import { getPageNumber } from './chapters';

// Fills the app's texts that contain a number.
const SAMPLE_VALUES = { count: 3 };

export function renderIcon(name: string): string {
  const codePoint = (glyphs as Record<string, number>)[name];
  if (!codePoint) throw new Error(`FontAwesome5 has no icon named ${name}.`);
  return `<span class="icon" aria-hidden="true">${String.fromCodePoint(codePoint)}</span>`;
}

/**
 * Expands the markup in `text`, which is HTML. An unknown key, icon or chapter throws.
 *
 * - `[kiosk:exit]` is the app's own text for that key.
 * - `[icon lock]` is a button that shows only an icon.
 * - `[page outbox]` links to that chapter's page.
 */
export function renderMarkup(app: App, text: string): string {
  return text
    .replace(
      /\[(\w+:[\w.]+)\]/g,
      (_, key: string) => `<span class="label">${app.t(key, SAMPLE_VALUES)}</span>`,
    )
    .replace(/\[icon ([\w-]+)\]/g, (_, name: string) => `<span class="label">${renderIcon(name)}</span>`)
    .replace(/\[page (\w+)\]/g, (_, id: string) => {
      const label = app.language === 'ja' ? `${getPageNumber(id)}ページ` : `page ${getPageNumber(id)}`;
      return `<a class="reference" href="#${id}">${label}</a>`;
    });
}
