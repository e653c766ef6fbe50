import type { Verdict } from '../../domain/records';
import { LIGHT_COLORS, type Tone } from '../../theme/tokens';
import { createNotes } from '../figures/notes';
import { createHeadlineFigures, createTargetRows } from '../figures/summaryFigures';
import { createVerdictFigure } from '../figures/verdictFigures';
import {
  createDivider,
  createFrame,
  createGraphic,
  createRow,
  createStack,
  type Layout,
} from '../layout/boxes';
import { markup } from '../layout/markup';
import { createTable, joinTable } from '../layout/table';
import { createField, createText } from '../layout/text';
import type { ReportContext } from '../reportContext';

const SYMBOL_SIZE = 44;
const SHARE_BAR_WIDTH = 150;

const VERDICT_SYMBOL_PATHS: Record<Verdict | 'none', string> = {
  met: 'M13 23l6 6l12 -13',
  notMet: 'M15 15l14 14m0 -14l-14 14',
  none: 'M14 22h16',
};

function createVerdictSymbol(verdict: Verdict | null, tone: Tone): Layout {
  const symbol = markup`<svg width="${SYMBOL_SIZE}" height="${SYMBOL_SIZE}">
    <rect width="${SYMBOL_SIZE}" height="${SYMBOL_SIZE}" rx="${SYMBOL_SIZE / 2}" fill="${LIGHT_COLORS[tone]}"/>
    <path d="${VERDICT_SYMBOL_PATHS[verdict ?? 'none']}" fill="none" stroke="${LIGHT_COLORS.card}"
      stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return createGraphic(symbol, SYMBOL_SIZE);
}

export function createVerdictPanel({ inputs, issue, localization }: ReportContext): Layout {
  const { verdict, label, tone, reasons } = createVerdictFigure(inputs, localization);
  const { lotCompliance, coverage, compliance } = createHeadlineFigures(inputs, localization);
  const statement = createStack([
    createText(label, { variant: 'title', color: tone }),
    ...reasons.map(reason => createText(reason)),
    issue.hasMissingSamples
      ? createText(localization.t('report.incomplete'), { variant: 'strong', color: 'warning' })
      : null,
  ]);
  const rows = [
    createRow(
      [{ width: SYMBOL_SIZE, layout: createVerdictSymbol(verdict, tone) }, { layout: statement }],
      { gap: 14, isCentered: true },
    ),
    createDivider(),
    createRow(
      [lotCompliance, coverage, compliance].map(figure => ({
        layout: createField(figure, 'title'),
      })),
    ),
  ];
  return createFrame(createStack(rows, 9), {
    className: `rounded ${tone}`,
    paddingX: 18,
    paddingY: 12,
  });
}

function createShareBar(sharePct: number | null): Layout {
  const bar = markup`<svg width="${SHARE_BAR_WIDTH}" height="16">
    <rect y="5" width="100%" height="6" rx="3" fill="${LIGHT_COLORS.outline}"/>
    <rect y="5" width="${sharePct}%" height="6" rx="3" fill="${LIGHT_COLORS.primary}"/>
  </svg>`;
  return createGraphic(sharePct === null ? null : bar, 16);
}

export function createCriteriaTable({ inputs, localization }: ReportContext): Layout {
  const { t } = localization;
  const rows = createTargetRows(inputs, localization);
  return joinTable(
    createTable(
      [
        { label: t('report.criteria.criterion'), variant: 'strong', width: 155 },
        { label: t('report.criteria.requirement') },
        { label: t('report.criteria.share'), width: SHARE_BAR_WIDTH },
        { label: '', variant: 'strong', align: 'right', width: 90 },
      ],
      rows.map(({ label, requirement, metPct, value }) => [
        label,
        requirement,
        createShareBar(metPct),
        value,
      ]),
    ),
  );
}

/** The caveats of the result. Null when there are none. */
export function createNoteList({ inputs, localization }: ReportContext): Layout | null {
  const items = createNotes(inputs, localization).map(({ text, tone }) => {
    const options = { variant: 'caption', color: tone === 'warning' ? tone : 'muted' } as const;
    return createRow(
      [{ width: 8, layout: createText('•', options) }, { layout: createText(text, options) }],
      { gap: 0 },
    );
  });
  return items.length === 0 ? null : createStack(items, 2);
}
