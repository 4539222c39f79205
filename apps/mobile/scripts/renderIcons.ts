import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromiumOptions } from '../dev/chromium';

const IOS_DIRECTORY = path.resolve(__dirname, '../ios');
const roundedSvg = readFileSync(path.resolve(__dirname, '../../../brand/mark.svg'), 'utf8');
// The system masks an app icon itself, and App Store Connect rejects transparency.
const squareSvg = roundedSvg.replace(/ rx="\d+"/, '');

const ICONS = [
  { svg: squareSvg, size: 1024, file: 'Milkmark/Assets.xcassets/AppIcon.appiconset/AppIcon.png' },
  { svg: squareSvg, size: 1024, file: 'Watch/Assets.xcassets/AppIcon.appiconset/AppIcon.png' },
  { svg: roundedSvg, size: 168, file: 'Shared/Theme.xcassets/BrandMark.imageset/BrandMark@2x.png' },
  { svg: roundedSvg, size: 252, file: 'Shared/Theme.xcassets/BrandMark.imageset/BrandMark@3x.png' },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { svg, size, file } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({
      path: path.join(IOS_DIRECTORY, file),
      omitBackground: svg === roundedSvg,
    });
  }
  await browser.close();
}

void renderIcons();
