import { readFileSync } from 'node:fs';

type IconSet = { icons: Record<string, { body: string }> };

const ICON_SIZE = 32;

let iconSet: IconSet | undefined;

/** The icon set is about 100 MB of JSON, so it is parsed on first use. */
function loadIconSet(): IconSet {
  iconSet ??= JSON.parse(
    readFileSync(require.resolve('@iconify-json/fluent-emoji/icons.json'), 'utf8'),
  ) as IconSet;
  return iconSet;
}

export function hasEmoji(name: string): boolean {
  return Object.hasOwn(loadIconSet().icons, name);
}

/** Return SVG markup for the Fluent Emoji `name`, with its top-left corner at (`x`, `y`). */
export function renderEmoji(name: string, x: number, y: number, size: number): string {
  const icon = loadIconSet().icons[name];
  if (!icon) throw new Error(`Fluent Emoji has no icon with name=${name}`);
  return `<g transform="translate(${x} ${y}) scale(${size / ICON_SIZE})">${icon.body}</g>`;
}
