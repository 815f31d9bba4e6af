// Renders dev/samples/images and records their boxes in dev/samples/recordings.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Locator, type Page } from '@playwright/test';

import type { Box, RecognizedBlock, SamplePage, SampleScene } from '../types';
import { cafeScene } from './cafeScene';
import { deskScene } from './deskScene';
import type { SceneSource } from './drawing';
import { pageSources, type PageSource } from './pages';
import { parkScene } from './parkScene';

type Size = { width: number; height: number };

const SAMPLES_DIRECTORY = path.join(__dirname, '..');
const PAGE_SIZE = { width: 900, height: 1200 };
const SCENE_SIZE = { width: 1080, height: 1080 };
const FONTS = [
  ['Lora', 400, 'normal', 'lora/400Regular/Lora_400Regular.ttf'],
  ['Lora', 400, 'italic', 'lora/400Regular_Italic/Lora_400Regular_Italic.ttf'],
  ['Lora', 700, 'normal', 'lora/700Bold/Lora_700Bold.ttf'],
  ['Inter', 400, 'normal', 'inter/500Medium/Inter_500Medium.ttf'],
  ['Inter', 700, 'normal', 'inter/700Bold/Inter_700Bold.ttf'],
] as const;

function renderFontFaces(): string {
  return FONTS.map(([family, weight, style, fontPath]) => {
    const data = readFileSync(require.resolve(`@expo-google-fonts/${fontPath}`), 'base64');
    return `@font-face{font-family:${family};font-weight:${weight};font-style:${style};src:url(data:font/ttf;base64,${data})}`;
  }).join('');
}

function renderNoise(className: string, frequency: string): string {
  return `<svg class="${className}"><filter id="${className}">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4"/>
    <feColorMatrix values="1 0 0 0 .15  1 0 0 0 .13  1 0 0 0 .1  0 0 0 0 1"/></filter>
    <rect width="100%" height="100%" filter="url(#${className})"/></svg>`;
}

async function captureImage(page: Page, id: string, size: Size, html: string): Promise<string> {
  const fileName = `${id}.jpg`;
  await page.setViewportSize(size);
  await page.setContent(`<!doctype html>${html}`);
  await page.screenshot({ path: path.join(SAMPLES_DIRECTORY, 'images', fileName), quality: 80 });
  return fileName;
}

async function measureBox(locator: Locator, size: Size): Promise<Box> {
  const rectangle = await locator.evaluate((element) => element.getBoundingClientRect().toJSON());
  const toRatio = (pixels: number, total: number): number => Number((pixels / total).toFixed(4));
  return {
    x: toRatio(rectangle.x, size.width),
    y: toRatio(rectangle.y, size.height),
    w: toRatio(rectangle.width, size.width),
    h: toRatio(rectangle.height, size.height),
  };
}

async function measureBlock(block: Locator): Promise<RecognizedBlock> {
  const lines: RecognizedBlock['lines'] = [];
  let previousY = -Infinity;
  for (const word of await block.locator('span').all()) {
    const box = await measureBox(word, PAGE_SIZE);
    if (box.y - previousY > box.h / 2) lines.push({ elements: [] });
    lines.at(-1)?.elements.push({ text: await word.innerText(), box });
    previousY = box.y;
  }
  return { lines };
}

async function generatePage(page: Page, { html, ...source }: PageSource): Promise<SamplePage> {
  const css = renderFontFaces() + readFileSync(path.join(__dirname, 'page.css'), 'utf8');
  const body = renderNoise('wood', '0.11 0.003') + html + renderNoise('grain', '0.5');
  const markup = `<style>${css}</style><body id="${source.id}">${body}</body>`;
  const fileName = await captureImage(page, source.id, PAGE_SIZE, markup);
  const blocks = await Promise.all((await page.locator('[data-block]').all()).map(measureBlock));
  return { ...source, fileName, ...PAGE_SIZE, blocks };
}

async function generateScene(page: Page, { svg, ...source }: SceneSource): Promise<SampleScene> {
  const markup = `<body style="margin:0"><svg display="block" viewBox="0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}">${svg}</svg></body>`;
  const fileName = await captureImage(page, source.id, SCENE_SIZE, markup);
  const objects = await Promise.all(
    (await page.locator('[data-concept]').all()).map(async (locator) => ({
      conceptId: String(await locator.getAttribute('data-concept')),
      box: await measureBox(locator, SCENE_SIZE),
    })),
  );
  return { ...source, fileName, ...SCENE_SIZE, objects };
}

function writeRecording(fileName: string, samples: SamplePage[] | SampleScene[]): void {
  writeFileSync(path.join(SAMPLES_DIRECTORY, 'recordings', fileName), JSON.stringify(samples));
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  const pages: SamplePage[] = [];
  const scenes: SampleScene[] = [];
  for (const source of pageSources) pages.push(await generatePage(page, source));
  for (const source of [deskScene, cafeScene, parkScene]) {
    scenes.push(await generateScene(page, source));
  }
  await browser.close();
  writeRecording('pages.json', pages);
  writeRecording('scenes.json', scenes);
}

void main();
