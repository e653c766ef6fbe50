import { readFileSync } from 'node:fs';
import { FONT_FAMILIES } from '../../src/theme/tokens';

const ICON_FONT_PATH =
  'node_modules/@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf';

function renderFontFace(fontFamily: string, fontPath: string): string {
  const base64 = readFileSync(fontPath, 'base64');
  return `@font-face { font-family: '${fontFamily}'; src: url(data:font/ttf;base64,${base64}); }`;
}

export function getBundlePath(entryPath: string): string {
  return `/${entryPath}.bundle?platform=web&dev=true`;
}

export function renderPreviewPage(entryPath: string): string {
  const fontFaces = [
    ...Object.values(FONT_FAMILIES).map(family =>
      renderFontFace(family, `assets/fonts/${family}.ttf`),
    ),
    renderFontFace('FontAwesome6Free-Solid', ICON_FONT_PATH),
  ];
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Rollmap</title>
<link rel="icon" href="data:image/svg+xml;base64,${readFileSync('assets/logo.svg', 'base64')}">
<style>
  ${fontFaces.join('\n')}
  html, body, #root { height: 100%; margin: 0; }
  #root { display: flex; }
  input, textarea { outline: none; }
</style>
<div id="root"></div>
<script src="${getBundlePath(entryPath)}"></script>
</html>`;
}
