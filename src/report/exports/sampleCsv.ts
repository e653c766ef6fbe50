import Papa from 'papaparse';
import { isSessionExcluded } from '../../domain/isSessionExcluded';
import type { Sample } from '../../domain/sample';
import { sortByTimestamp } from '../figures/sortByTimestamp';
import type { Exporter } from './types';

/** Without it, some spreadsheets read UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

/** A spreadsheet can also start a cell after a semicolon, tab or line break, whatever the quoting. */
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=[\s"]*[=+\-@])/g;

const SESSION_COLUMN_NAMES = ['session_number', 'session_excluded', 'machine', 'stiffness_unit'];

/** No value can contain a separator or user text, so rows need no quoting. */
const SAMPLE_COLUMNS: Record<string, (sample: Sample) => string | number | boolean | null> = {
  time_utc: sample => new Date(sample.timestampMs).toISOString(),
  segment_start: sample => sample.isSegmentStart,
  latitude: sample => sample.lat?.toFixed(8) ?? null,
  longitude: sample => sample.lng?.toFixed(8) ?? null,
  accuracy_m: sample => sample.accuracyM,
  heading_deg: sample => sample.headingDeg,
  lane_number: sample => (sample.laneIndex === null ? null : sample.laneIndex + 1),
  lane_distance_m: sample => sample.laneDistanceM,
  speed_kmh: sample => sample.speedKmh,
  gear: sample => sample.gear,
  vibration_mode: sample => sample.vibMode,
  stiffness: sample => sample.stiffness,
  frequency_hz: sample => sample.frequencyHz,
  amplitude_mm: sample => sample.amplitudeMm,
  jump_pct: sample => sample.jumpPct,
  temperature_c: sample => sample.tempC,
};

const VALUE_READERS = Object.values(SAMPLE_COLUMNS);

function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START_PATTERN, "$1'");
}

export const sampleCsvExporter: Exporter = {
  fileNameSuffix: 'samples.csv',
  mimeType: 'text/csv',

  countItems({ sessions, exclusions, summary }) {
    return sessions
      .filter(session => isSessionExcluded(session, exclusions))
      .reduce((sampleCount, session) => sampleCount + session.sampleCount, summary.sampleCount);
  },

  async writeContent(output, { sessions, exclusions }, sampleStore) {
    const columnNames = [...SESSION_COLUMN_NAMES, ...Object.keys(SAMPLE_COLUMNS)];
    await output.appendText(BYTE_ORDER_MARK + columnNames.join() + LINE_BREAK);
    for (const [index, session] of sortByTimestamp(sessions, 'startedAt').entries()) {
      const { name, stiffnessUnit } = session.machineSettings;
      const isExcluded = isSessionExcluded(session, exclusions);
      const sessionFields = Papa.unparse([
        [index + 1, isExcluded, escapeFormulas(name), escapeFormulas(stiffnessUnit ?? '')],
      ]);
      const reader = sampleStore.openReader(session.id);
      for (let samples = await reader.readBatch(); samples; samples = await reader.readBatch()) {
        await output.appendItems(
          samples,
          sample =>
            `${sessionFields},${VALUE_READERS.map(readValue => readValue(sample)).join()}${LINE_BREAK}`,
        );
      }
    }
  },
};
