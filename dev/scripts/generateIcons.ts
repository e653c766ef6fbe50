import { writeFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { LOGO_MARK, LOGO_SIZE, LOGO_SVG, renderLogoPlate } from '../../src/graphics/logo';
import { launchBrowser } from '../browser/launchBrowser';
import { runScript } from './runScript';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Rollmap/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_SIZE_DP = 128;

interface Icon {
  path: string;
  sizePx: number;
  markup: string;
}

function scaleAboutCenter(markup: string, scale: number): string {
  const offset = (LOGO_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${markup}</g>`;
}

function fillWhite(markup: string): string {
  return markup.replace(/fill="#\w+"/g, 'fill="#FFFFFF"');
}

function listAndroidIcons(): Icon[] {
  // Every launcher mask keeps the central circle of 66 dp in the 108 dp layer.
  const foreground = scaleAboutCenter(LOGO_MARK, 0.62);
  const resources = [
    ['mipmap', 'ic_launcher', 48, scaleAboutCenter(LOGO_SVG, 44 / 48)],
    ['mipmap', 'ic_launcher_background', 108, renderLogoPlate(0)],
    ['mipmap', 'ic_launcher_foreground', 108, foreground],
    ['mipmap', 'ic_launcher_monochrome', 108, fillWhite(foreground)],
    ['drawable', 'ic_notification', 24, fillWhite(scaleAboutCenter(LOGO_MARK, 1.4))],
    ['drawable', 'launch_logo', 288, scaleAboutCenter(LOGO_SVG, LAUNCH_LOGO_SIZE_DP / 288)],
  ] as const;
  return Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    resources.map(([resourceType, name, sizeDp, markup]) => ({
      path: `${ANDROID_DIRECTORY}/${resourceType}-${density}/${name}.png`,
      sizePx: sizeDp * scale,
      markup,
    })),
  );
}

function listIosIcons(): Icon[] {
  const iconDirectory = `${IOS_DIRECTORY}/AppIcon.appiconset`;
  return [
    // Chromium omits the alpha channel of an opaque image, as the App Store requires.
    { path: `${iconDirectory}/AppIcon.png`, sizePx: 1024, markup: renderLogoPlate(0) + LOGO_MARK },
    // iOS draws its own background behind the dark variant.
    { path: `${iconDirectory}/AppIcon-dark.png`, sizePx: 1024, markup: LOGO_MARK },
    ...[2, 3].map(scale => ({
      path: `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      sizePx: LAUNCH_LOGO_SIZE_DP * scale,
      markup: LOGO_SVG,
    })),
  ];
}

async function renderIcon(page: Page, { path, sizePx, markup }: Icon): Promise<void> {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">${markup}</svg>`,
  );
  await page.screenshot({ path, omitBackground: true });
}

runScript(async addCleanup => {
  const browser = await launchBrowser();
  addCleanup(() => browser.close());
  const page = await browser.newPage();
  const icons = [...listAndroidIcons(), ...listIosIcons()];
  for (const icon of icons) {
    await renderIcon(page, icon);
  }
  await writeFile('assets/logo.svg', `${LOGO_SVG}\n`);
  console.log(`Wrote assets/logo.svg and ${icons.length} PNG files.`);
  return 0;
});
