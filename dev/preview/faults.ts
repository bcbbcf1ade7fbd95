import { MIGRATIONS } from '../../src/database/migrations';
import type { AppServices, SqlConnection, SqlValue } from '../../types/services';
import { interceptStorageCalls } from '../fakes/interceptStorageCalls';
import { getPreviewParameters } from './previewParameters';

const SLOW_CALL_MS = 400;
const PAUSE_POLL_MS = 100;

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Applies the `slow`, `pause`, `fail` and `disk` parameters to the call `name`, such as `sql.getAll`. */
export async function applyFaults(name: string): Promise<void> {
  const isSelectedBy = (parameter: 'slow' | 'pause' | 'fail'): boolean =>
    getPreviewParameters()[parameter].some((prefix) => `${name}.`.startsWith(`${prefix}.`));

  if (isSelectedBy('slow')) {
    await sleep(SLOW_CALL_MS);
  }
  while (isSelectedBy('pause')) {
    await sleep(PAUSE_POLL_MS);
  }
  if (isSelectedBy('fail')) {
    throw new Error(`${name} failed because of the fail parameter`);
  }
  if (name === 'sql.run' && getPreviewParameters().disk === 'full') {
    throw new Error('database or disk is full');
  }
}

async function openWithStartupFault(services: AppServices): Promise<SqlConnection> {
  const { startup } = getPreviewParameters();
  if (startup === 'failure') {
    throw new Error('file is not a database');
  }
  const connection = await services.openSqlConnection();
  if (startup === 'normal') {
    return connection;
  }
  const newerVersionQuery = `SELECT ${MIGRATIONS.length + 1} AS user_version`;
  return {
    ...connection,
    getAll: <Row>(sql: string, parameters?: SqlValue[]) =>
      connection.getAll<Row>(sql === 'PRAGMA user_version' ? newerVersionQuery : sql, parameters),
  };
}

/** Returns `services` with the faults that the URL parameters select. Stored data is never altered. */
export function addFaults(services: AppServices): AppServices {
  const { fileSystem, classifier, pdfRenderer } = services;
  return interceptStorageCalls(
    {
      ...services,
      openSqlConnection: () => openWithStartupFault(services),
      fileSystem: {
        ...fileSystem,
        getAvailableBytes: async () =>
          getPreviewParameters().disk === 'full' ? 0 : fileSystem.getAvailableBytes(),
      },
      classifier: {
        classify: (uri, region) => applyFaults('classifier').then(() => classifier.classify(uri, region)),
      },
      pdfRenderer: { renderPdf: (html) => applyFaults('pdf').then(() => pdfRenderer.renderPdf(html)) },
    },
    applyFaults,
  );
}
