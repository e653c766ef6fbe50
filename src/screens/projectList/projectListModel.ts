import dayjs from 'dayjs';
import { getLotStatus } from '../../domain/lotRules';
import type { Lot, LotStatus, Project, Session } from '../../domain/records';
import type { Localization } from '../../i18n/localization';
import type { RecordRepository } from '../../storage/records/recordRepository';

const MAX_RELATIVE_DAY_COUNT = 6;

export interface ProjectListItem {
  project: Project;
  lotCount: number;
  completedLotCount: number;
  /** The status over the sessions of all lots. */
  status: LotStatus;
  lastActivityAt: string;
  searchText: string;
}

/** Ignores case and diacritics. */
function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

function createListItem(repository: RecordRepository, project: Project): ProjectListItem {
  const layers = repository.listChildRecords('layers', project.id);
  const lots = layers.flatMap(layer => repository.listChildRecords('lots', layer.id));
  const sessionsByLot = lots.map(lot => repository.listChildRecords('sessions', lot.id));
  const sessions = sessionsByLot.flat();
  return {
    project,
    lotCount: lots.length,
    completedLotCount: sessionsByLot.filter(
      lotSessions => getLotStatus(lotSessions) === 'completed',
    ).length,
    status: getLotStatus(sessions),
    lastActivityAt: [...layers, ...lots, ...sessions].reduce(
      (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
      project.updatedAt,
    ),
    searchText: normalizeSearchText(`${project.name} ${project.site} ${project.client}`),
  };
}

/** The most recently active project is first. */
export function listProjectItems(repository: RecordRepository): ProjectListItem[] {
  return repository
    .listRecords('projects')
    .map(project => createListItem(repository, project))
    .sort((first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt));
}

/** An item matches when it contains every word of `query`. */
export function searchProjectItems(items: ProjectListItem[], query: string): ProjectListItem[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return items.filter(item => words.every(word => item.searchText.includes(word)));
}

export function groupRows(items: ProjectListItem[], columnCount: number): ProjectListItem[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_row, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** The lot that this installation recorded last, unless its project is archived. */
export function findLastRecordedLot(
  repository: RecordRepository,
  installationId: string,
): Lot | undefined {
  let lastSession: Session | undefined;
  for (const session of repository.listRecords('sessions')) {
    if (
      session.installationId === installationId &&
      session.createdAt >= (lastSession?.createdAt ?? '')
    ) {
      lastSession = session;
    }
  }
  const lot = lastSession && repository.getRecord('lots', lastSession.lotId);
  return lot && !repository.getRecord('projects', lot.projectId)?.archived ? lot : undefined;
}

export function formatLastActivity(
  { status, lastActivityAt }: ProjectListItem,
  nowMs: number,
  { t, formatter }: Localization,
): string {
  if (status === 'recording') {
    return t('projects.activity.now');
  }
  const dayCount = dayjs(nowMs).startOf('day').diff(dayjs(lastActivityAt).startOf('day'), 'day');
  if (dayCount < 0 || dayCount > MAX_RELATIVE_DAY_COUNT) {
    return formatter.formatDate(lastActivityAt);
  }
  if (dayCount === 0) {
    return t('projects.activity.today', { time: formatter.formatTime(lastActivityAt) });
  }
  return dayCount === 1
    ? t('projects.activity.yesterday')
    : t('projects.activity.daysAgo', { number: dayCount });
}
