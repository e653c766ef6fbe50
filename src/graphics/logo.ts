// A compactor that turns loose map cells into finished strips. `npm run icons` derives
// assets/logo.svg and every app icon from this module.

/** Width and height of the coordinate system of the markup in this module. */
export const LOGO_SIZE = 96;

const DONE_COLOR = '#34D399';
const PENDING_COLOR = '#FBBF24';

function renderCell(x: number, y: number, width: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="8" rx="2" fill="${color}"/>`;
}

/** No two shapes touch, so the mark is also legible in a single colour. */
export const LOGO_MARK = [
  '<path fill="#A7F3D0" fill-rule="evenodd" d="M20 32h5V19a3 3 0 0 1 3-3h12a3 3 0 0 1 3 2.4L47.5 43H64a2 2 0 0 1 0 4H39a12.2 12.2 0 0 0-22-5v-7a3 3 0 0 1 3-3Zm9-12v12h12.4l-2.2-12Z"/>',
  '<path fill="#FFFFFF" fill-rule="evenodd" d="M17 49a10 10 0 0 0 20 0 10 10 0 0 0-20 0Zm6.5 0a3.5 3.5 0 0 0 7 0 3.5 3.5 0 0 0-7 0Z"/>',
  '<path fill="#FFFFFF" d="M50.58 41a14 14 0 1 1 0 8H64a4 4 0 0 0 0-8Z"/>',
  renderCell(17, 61, 42, DONE_COLOR),
  renderCell(61, 61, 8, PENDING_COLOR),
  renderCell(71, 61, 8, PENDING_COLOR),
  renderCell(17, 71, 32, DONE_COLOR),
  renderCell(51, 71, 8, DONE_COLOR),
  renderCell(61, 71, 8, DONE_COLOR),
  renderCell(71, 71, 8, PENDING_COLOR),
].join('');

export function renderLogoPlate(cornerRadius: number): string {
  return [
    '<defs><linearGradient id="logoPlate" x1="0" y1="0" x2="1" y2="1">',
    '<stop offset="0" stop-color="#059669"/><stop offset="1" stop-color="#064E3B"/>',
    '</linearGradient></defs>',
    `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" rx="${cornerRadius}" fill="url(#logoPlate)"/>`,
  ].join('');
}

/** A complete SVG element without a size of its own, for light and dark backgrounds. */
export const LOGO_SVG = [
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">`,
  renderLogoPlate(22),
  LOGO_MARK,
  '</svg>',
].join('');
