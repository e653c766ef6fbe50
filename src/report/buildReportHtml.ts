import type { ColorThresholds } from '../domain/settings';
import { analyzeCells } from '../domain/verification/analyzeCells';
import type { Localization } from '../i18n/localization';
import type { Clock } from '../platform/clock';
import { paginateSections, type Section } from './layout/pagination';
import { createAbortableSlicer, type TaskControls } from './longTask';
import type { ReportContext, ReportIssue } from './reportContext';
import type { ReportInputs } from './reportInputs';
import { createBoundarySection } from './sections/boundarySection';
import { createCalibrationSection } from './sections/calibrationSection';
import { layoutCoverPage } from './sections/coverPage';
import { createDefinitionsSection } from './sections/definitionsSection';
import { createMapsSection } from './sections/mapsSection';
import { createPageFrame, createSectionHeading, renderDocument } from './sections/pageFrame';
import { createRemarksSection } from './sections/remarksSection';
import { createSessionsSection } from './sections/sessionsSection';
import { createStiffnessSection } from './sections/stiffnessSection';
import { createSummarySection } from './sections/summarySection';
import { createChecksSection, createWeakAreasSection } from './sections/verificationSections';

// Approximate shares of the time. The maps take the remainder.
const ANALYSIS_PROGRESS_RATIO = 0.15;
const COVER_PROGRESS_RATIO = 0.3;

export interface ReportOptions extends TaskControls, Omit<ReportIssue, 'issuedAtMs'> {
  clock: Clock;
  localization: Localization;
  thresholds: ColorThresholds;
}

async function createSections(
  context: ReportContext,
  isCoverFull: boolean,
  onMapProgress: (progressRatio: number) => void,
): Promise<Section[]> {
  const sectionFactories = [
    () => createSummarySection(context, isCoverFull),
    createChecksSection,
    createWeakAreasSection,
    () => createMapsSection(context, isCoverFull, onMapProgress),
    createStiffnessSection,
    createCalibrationSection,
    createSessionsSection,
    createBoundarySection,
    createRemarksSection,
    createDefinitionsSection,
  ];
  const sections: Section[] = [];
  for (const createSection of sectionFactories) {
    sections.push(await createSection(context));
    await context.yieldWhenDue();
  }
  return sections.filter(section => section.blocks.length > 0);
}

/** Resolves to a document of A4 pages that needs no script and no external resource. */
export async function buildReportHtml(
  inputs: ReportInputs,
  options: ReportOptions,
): Promise<string> {
  const {
    clock,
    localization,
    thresholds,
    revisionNumber,
    authorName,
    hasMissingSamples,
    onProgress,
  } = options;
  const yieldWhenDue = createAbortableSlicer(clock, options.signal);
  const issue = {
    revisionNumber,
    authorName,
    hasMissingSamples,
    issuedAtMs: clock.getUnixTimeMs(),
  };
  const analysis = await analyzeCells(inputs.compaction, yieldWhenDue);
  const context = { ...analysis, inputs, localization, issue, thresholds, yieldWhenDue };
  onProgress?.(ANALYSIS_PROGRESS_RATIO);

  const frame = createPageFrame(context);
  await yieldWhenDue();
  const cover = await layoutCoverPage(frame.contentSize, context);
  const sections = await createSections(context, cover.isFull, mapRatio =>
    onProgress?.(COVER_PROGRESS_RATIO + (1 - COVER_PROGRESS_RATIO) * mapRatio),
  );
  const pages = await paginateSections(sections, {
    contentSize: frame.contentSize,
    createHeading: (index, isContinued) =>
      createSectionHeading(index + 1, sections[index].title, isContinued, localization),
    yieldWhenDue,
  });
  return renderDocument([cover.page, ...pages], frame, context);
}
