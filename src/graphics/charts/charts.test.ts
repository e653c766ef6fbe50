import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { measureTestLot, overrideRules } from '../../../dev/fixtures/resultFixtures';
import { calculateHistogram } from '../../domain/verification/histogram';
import { LIGHT_COLORS } from '../../theme/tokens';
import { layoutCalibrationChart } from './calibrationChart';
import { layoutHistogramChart } from './histogramChart';
import { layoutPassChart } from './passChart';
import { renderChartSvg } from './renderChartSvg';

const context = {
  width: 294,
  height: 240,
  colors: LIGHT_COLORS,
  localization: createTestLocalization(),
};

async function layoutCharts(options) {
  const results = await measureTestLot(options);
  return [
    layoutPassChart(results.lot, results.summary, context),
    layoutHistogramChart(results.lot, await calculateHistogram(results, jest.fn()), context),
    layoutCalibrationChart(results, context),
  ];
}

function listPathPoints(chart) {
  return chart.paths.flatMap(({ d }) =>
    Array.from(d.matchAll(/[ML](\S+) (-?[\d.]*)/g), ([, x, y]) => ({
      x: parseFloat(x),
      y: parseFloat(y),
    })),
  );
}

function isInsideChart({ x, y }) {
  return x >= 0 && x <= context.width && y >= 0 && y <= context.height;
}

test.each([
  ['one pass and one spot test', { passes: [{ stiffness: 45 }], spotTestCount: 1 }],
  ['forty passes', { passes: Array(40).fill({ endM: 2 }), spotTestCount: 2 }],
  ['no target', { lotOverrides: { targetStiffness: null }, spotTestCount: 9 }],
  [
    'distant targets',
    {
      lotOverrides: { targetStiffness: 9000, ...overrideRules({ requiredReferenceValue: 9000 }) },
      spotTestCount: 9,
    },
  ],
])('every shape is inside its chart with %s', async (_description, options) => {
  const points = (await layoutCharts(options)).flatMap(chart => [
    ...listPathPoints(chart),
    ...chart.labels,
  ]);

  expect(points.filter(point => !isInsideChart(point))).toEqual([]);
});

test('a lot without readings or spot tests has no chart', async () => {
  expect(await layoutCharts({ passes: [{ stiffness: null }] })).toEqual([null, null, null]);
});

test('the description of the pass chart states each mean and its area', async () => {
  const [passChart] = await layoutCharts();

  expect(passChart.description).toMatch(/^Pass 1: 40\.0\sCMV on 120 m²\. Pass 2: 49\.0/);
});

test('markup in a label or description stays text', async () => {
  const [passChart] = await layoutCharts();
  const text = '"><b>';
  const svg = renderChartSvg({
    ...passChart,
    description: text,
    labels: [{ ...passChart.labels[0], text }],
  });

  expect(svg).not.toContain('<b>');
});
