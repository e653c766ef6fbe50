import { createSpacer, createStack } from '../layout/boxes';
import type { Block, Section } from '../layout/pagination';
import { CONTENT_WIDTH } from '../layout/styleSheet';
import { createText } from '../layout/text';
import { wrapText } from '../layout/wrapText';
import type { ReportContext } from '../reportContext';

/** One row per line, so that a long text continues on the next page. */
function createRemark(title: string, text: string): Block {
  const paragraphs = text
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n');
  const lines = paragraphs.flatMap(paragraph => wrapText(paragraph, 'body', CONTENT_WIDTH));
  return {
    header: createStack([createText(title, { variant: 'strong' }), createSpacer(2)]),
    rows: lines.map(line => createText(line)),
  };
}

export function createRemarksSection({
  inputs: { project, lot },
  localization: { t },
}: ReportContext): Section {
  const remarks = [
    { title: t('report.remarks.project'), text: project.notes },
    { title: t('training.commentsLabel'), text: lot.isTraining ? lot.trainerNote : '' },
  ];
  return {
    title: t('report.remarks.title'),
    blocks: remarks
      .filter(({ text }) => text.trim() !== '')
      .map(({ title, text }) => createRemark(title, text)),
  };
}
