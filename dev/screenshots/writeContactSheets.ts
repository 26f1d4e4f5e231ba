import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { type DeviceName, DEVICES } from '../browser/devices';
import { OUTPUT_DIRECTORY } from './captureScenario';

const MAX_SHEET_WIDTH = 2400;
const ROW_COUNT = 2;
const GAP = 8;

async function createFigure(imagePath: string, width: number) {
  const source = `data:image/png;base64,${await readFile(imagePath, 'base64')}`;
  const caption = path.basename(imagePath, '.png');
  return `<div>${caption}<br><img width="${width}" src="${source}"></div>`;
}

/** Tiles the images of one device into `sheets/<name>-<device>-<n>.png`, and returns those paths. */
export async function writeContactSheets(
  browser: Browser,
  name: string,
  device: DeviceName,
  imagePaths: string[],
): Promise<string[]> {
  const { width } = DEVICES[device];
  const columnCount = Math.floor(MAX_SHEET_WIDTH / (width + GAP));
  const imagesPerSheet = columnCount * ROW_COUNT;
  const style = `display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: ${GAP}px; background: #78716c; color: white; font: 14px sans-serif`;
  const page = await browser.newPage();
  const sheetPaths: string[] = [];

  for (let start = 0; start < imagePaths.length; start += imagesPerSheet) {
    const figures = await Promise.all(
      imagePaths
        .slice(start, start + imagesPerSheet)
        .map((imagePath) => createFigure(imagePath, width)),
    );
    await page.setContent(`<main style="${style}">${figures.join('')}</main>`);
    const fileName = `${name}-${device}-${sheetPaths.length + 1}.png`;
    const sheetPath = path.join(OUTPUT_DIRECTORY, 'sheets', fileName);
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
