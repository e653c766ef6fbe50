import { LOGO_SVG } from '../../graphics/logo';
import type { Size } from '../../graphics/map/viewport';
import type { Localization } from '../../i18n/localization';
import {
  createDivider,
  createGraphic,
  createRow,
  createSpacer,
  createStack,
  type Box,
  type Layout,
} from '../layout/boxes';
import { markup, trustMarkup, type Markup } from '../layout/markup';
import {
  CONTENT_WIDTH,
  PAGE_MARGIN,
  PAGE_SIZE,
  PREVIEW_GUTTER,
  STYLE_SHEET,
} from '../layout/styleSheet';
import { createCaption, createChip, createText } from '../layout/text';
import type { ReportContext } from '../reportContext';
import { calculateReportDigest } from '../reportDigest';

const LOGO_SIZE = 28;

interface PageFrame {
  /** The space between the header and the footer. */
  contentSize: Size;
  renderPage(page: Box, pageNumber: number, pageCount: number): Markup;
}

function createHeader({ inputs, issue, localization: { t, formatter } }: ReportContext): Layout {
  const { revisionNumber, issuedAtMs } = issue;
  const revision =
    revisionNumber === null ? t('report.draft') : t('report.revision', { number: revisionNumber });
  const issueLines = [
    createText(revision, { variant: 'label', align: 'right' }),
    createCaption(formatter.formatDateTime(issuedAtMs), 'right'),
  ];
  const columns = [
    { width: LOGO_SIZE, layout: createGraphic(trustMarkup(LOGO_SVG), LOGO_SIZE) },
    { layout: createText(t('report.title'), { variant: 'heading' }) },
    ...(inputs.lot.isTraining ? [createChip(t('report.trainingLabel'), 'warning')] : []),
    { width: 140, layout: createStack(issueLines) },
  ];
  return createStack(
    [createRow(columns, { gap: 10, isCentered: true }), createDivider('dark'), createSpacer(0)],
    10,
  );
}

function createFooter(
  pageLabel: string,
  digest: string,
  { inputs, localization: { t } }: ReportContext,
): Layout {
  const columns = [
    { layout: createStack([createCaption(inputs.project.name), createCaption(inputs.lot.name)]) },
    {
      width: 220,
      layout: createStack([
        createText(pageLabel, { variant: 'label', align: 'right' }),
        createCaption(t('report.checksum', { digest }), 'right'),
      ]),
    },
  ];
  return createStack([createSpacer(6), createDivider(), createRow(columns)], 8);
}

export function createPageFrame(context: ReportContext): PageFrame {
  const digest = calculateReportDigest(context.inputs);
  const header = createHeader(context)(CONTENT_WIDTH);

  function layoutFooter(pageNumber: number, pageCount: number): Box {
    const pageLabel = context.localization.t('report.page', { pageNumber, pageCount });
    return createFooter(pageLabel, digest, context)(CONTENT_WIDTH);
  }

  const height = PAGE_SIZE.height - 2 * PAGE_MARGIN.y - header.height - layoutFooter(1, 1).height;
  return {
    contentSize: { width: CONTENT_WIDTH, height },
    renderPage: (page, pageNumber, pageCount) => markup`<section class="page">
      <header>${header.content}</header>
      <main>${page.content}</main>
      <footer>${layoutFooter(pageNumber, pageCount).content}</footer>
    </section>`,
  };
}

export function createSectionHeading(
  sectionNumber: number,
  title: string,
  isContinued: boolean,
  { t }: Localization,
): Layout {
  const columns = [
    {
      width: 20,
      layout: createText(String(sectionNumber), { variant: 'heading', color: 'success' }),
    },
    {
      layout: createText(isContinued ? t('report.continued', { title }) : title, {
        variant: 'heading',
      }),
    },
  ];
  return createStack([createSpacer(10), createRow(columns, { gap: 4 })]);
}

export function renderDocument(
  pages: readonly Box[],
  frame: PageFrame,
  { inputs, localization: { t } }: ReportContext,
): string {
  return markup`<!DOCTYPE html>
<html lang="${t('report.languageTag')}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
    <meta name="viewport" content="width=${PAGE_SIZE.width + 2 * PREVIEW_GUTTER}">
    <meta name="format-detection" content="telephone=no">
    <title>${t('report.title')}: ${inputs.project.name}, ${inputs.lot.name}</title>
    <style>${trustMarkup(STYLE_SHEET)}</style>
  </head>
  <body>${pages.map((page, index) => frame.renderPage(page, index + 1, pages.length))}</body>
</html>`.source;
}
