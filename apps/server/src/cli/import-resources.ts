import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { RESOURCE_TYPES } from '@steadykin/domain/resources';
import { formatImportReport } from '../features/resources/import/format-report';
import { importResources, type ImportOptions } from '../features/resources/import/import-resources';
import { parseCountry } from '../features/resources/import/parse-fields';
import { runDatabaseCommand } from '../platform/database/command';

const USAGE = `Usage: npm run import:resources -- FILE [--country US] [--type ${RESOURCE_TYPES.join('|')}] [--dry-run]`;

function parseCommandLine(): { filePath: string; options: ImportOptions } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      country: { type: 'string' },
      type: { type: 'string' },
      'dry-run': { type: 'boolean' },
    },
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the project's root and records the caller's directory in INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '.', file);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile())
    throw new Error(`FILE must be an existing file; received ${filePath}`);

  const country = values.country && parseCountry(values.country);
  if (values.country && !country)
    throw new Error(`--country must be an ISO 3166-1 alpha-2 code; received ${values.country}`);
  const type = RESOURCE_TYPES.find(name => name === values.type);
  if (values.type && !type)
    throw new Error(`--type must be one of ${RESOURCE_TYPES.join(', ')}; received ${values.type}`);

  return { filePath, options: { country, type, isDryRun: values['dry-run'] } };
}

await runDatabaseCommand(async db => {
  const { filePath, options } = parseCommandLine();
  const report = await importResources(db, filePath, {
    ...options,
    onProgress: rowCount => console.error(`${rowCount} rows read`),
  });
  console.log(formatImportReport(report));
  if (options.isDryRun) console.log('Dry run: nothing was saved.');
  if (report.createdCount + report.updatedCount === 0)
    throw new Error(`No resource was imported from ${filePath}`);
});
