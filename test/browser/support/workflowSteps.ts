import { readFile } from 'node:fs/promises';

/** As shares of the map's width and height. */
const BOUNDARY_CORNERS = [
  [0.42, 0.58],
  [0.52, 0.58],
  [0.52, 0.42],
  [0.42, 0.42],
];

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

export async function signIn(page, { email, password }) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressButton(page, 'Sign in');
}

export async function createProject(page, name) {
  await pressButton(page, 'New project');
  await fillFields(page, { 'Project name': name, Client: 'County road authority' });
  await pressButton(page, 'Save');
}

export async function createEarthworkLayer(page) {
  await pressButton(page, 'Add layer');
  await page.getByRole('radio', { name: 'Earthwork' }).click();
  await fillFields(page, { 'Layer name': 'Sub-base', Material: 'Gravel', Thickness: '30' });
  await pressButton(page, 'Save');
}

async function drawBoundary(page) {
  await pressButton(page, 'Set boundary');
  const map = page.getByRole('img', { name: 'Boundary map' });
  for (const [index, [xRatio, yRatio]] of BOUNDARY_CORNERS.entries()) {
    const { width, height } = await map.boundingBox();
    await map.click({ position: { x: xRatio * width, y: yRatio * height } });
    await page
      .getByText(`${index + 1} corner`)
      .last()
      .waitFor();
  }
  await pressButton(page, 'Done');
}

export async function createAreaLot(page, name) {
  await pressButton(page, /^Add lot/);
  await fillFields(page, { 'Lot name': name, Passes: '2', 'Min. stiffness': '45' });
  await drawBoundary(page);
  await pressButton(page, 'Save');
}

export async function connectCompactor(page) {
  await page.getByRole('radio', { name: 'Compactor 1' }).click();
  await page.getByText('Connected', { exact: true }).first().waitFor();
  await pressButton(page, 'Continue');
}

/** Records until a part of the lot meets its targets. */
export async function recordPasses(page) {
  await pressButton(page, 'Start');
  await pressButton(page, 'Dev controls');
  await page.getByRole('switch', { name: 'Speed up' }).click();
  await pressButton(page, 'Dev controls');
  await page.getByRole('button', { name: /^[1-9]\d*\s% of lot done/ }).waitFor();
  await pressButton(page, 'Stop');
  await pressButton(page, 'Stop recording');
}

/** The preview's share sheet downloads the file. */
export async function shareReport(page) {
  await pressButton(page, 'Create report');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Create and share PDF'),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
