import path from 'node:path';
import type { Page } from 'playwright-core';
import { launchBrowser } from '../browser/launchBrowser';
import { VARIANTS } from './variants';

async function captureScenario(
  page: Page,
  scenarioName: string,
  outputDirectory: string,
  problems: string[],
): Promise<void> {
  await page.evaluate(name => window.screenshotApi.runScenario(name), scenarioName);
  for (const variant of VARIANTS) {
    const fileName = path.join(
      variant.directory,
      `${scenarioName}-${variant.deviceName}-${variant.theme}.png`,
    );
    await page.setViewportSize(variant.viewport);
    const overflowingTexts = await page.evaluate(
      value => window.screenshotApi.applyVariant(value),
      variant,
    );
    problems.push(...overflowingTexts.map(text => `${fileName}: horizontal overflow of "${text}"`));
    await Promise.all(page.frames().map(frame => frame.waitForLoadState()));
    await page.screenshot({ path: path.join(outputDirectory, fileName) });
  }
}

/** Resolves to one line for each console error, failed step and horizontal overflow. */
export async function captureScenarios(
  previewUrl: string,
  namePattern: RegExp,
  outputDirectory: string,
): Promise<string[]> {
  const problems: string[] = [];
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({ reducedMotion: 'reduce', timezoneId: 'Europe/Berlin' });
    let scenarioName = '(page load)';
    page.on('pageerror', error => problems.push(`${scenarioName}: ${error.message}`));
    page.on('console', message => {
      // twrnc only warns about a class that does not exist, and is silent under Jest.
      if (message.type() === 'error' || message.text().includes('unknown or invalid utility')) {
        problems.push(`${scenarioName}: ${message.text()}`);
      }
    });
    page.setDefaultTimeout(120_000);
    await page.goto(previewUrl);
    const scenarioNames =
      problems.length > 0
        ? []
        : await page.evaluate(() => window.screenshotApi.listScenarioNames());

    for (scenarioName of scenarioNames.filter(name => namePattern.test(name))) {
      console.log(scenarioName);
      await page.setViewportSize(VARIANTS[0].viewport);
      await page.reload();
      try {
        await captureScenario(page, scenarioName, outputDirectory, problems);
      } catch (error) {
        problems.push(`${scenarioName}: ${error}`);
        await page.screenshot({
          path: path.join(outputDirectory, 'failed', `${scenarioName}.png`),
        });
      }
    }
    return problems;
  } finally {
    await browser.close();
  }
}
