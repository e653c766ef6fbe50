/** Returns the rectangles of cell paths, in cell units and in paint order. */
export function parseRectangles(paths) {
  return paths.flatMap(({ color, pathData }) =>
    Array.from(pathData.matchAll(/M(\S+) ([^h]+)h([^v]+)v([^H]+)H/g), match => {
      const [x, y, width, height] = match.slice(1).map(Number);
      return { color, x, y, width, height };
    }),
  );
}
