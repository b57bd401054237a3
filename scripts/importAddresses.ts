import path from 'node:path';
import {parseArgs} from 'node:util';

import {BanImport} from './addresses/BanImport';
import {ImportError} from './addresses/ImportError';

const USAGE =
  'Usage: npm run import:addresses -- [--data-directory DIRECTORY] adresses-XX.csv[.gz]…';

/** npm runs a script from the project's root, and gives the caller's directory in INIT_CWD. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

async function importAddresses(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      'data-directory': {type: 'string', default: path.join(__dirname, '../functions/data')},
    },
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }

  const banImport = new BanImport(resolveArgumentPath(values['data-directory']), console.log);
  const {addressCount, departmentCodes, unlocatedRowCount, unknownInseeCodes} =
    await banImport.importFiles(positionals.map(resolveArgumentPath));

  console.log(`Imported ${addressCount} addresses. Departments: ${departmentCodes.join(', ')}`);
  if (unlocatedRowCount > 0) {
    console.warn(`Rows skipped for having no coordinates: ${unlocatedRowCount}`);
  }
  if (unknownInseeCodes.size > 0) {
    console.warn(`Skipped code_insee not in communes.json: ${[...unknownInseeCodes].join(', ')}`);
  }
}

importAddresses().catch((error: Error) => {
  console.error(error.message);
  if (error instanceof ImportError) {
    console.error('Nothing was changed.');
  }
  process.exitCode = 1;
});
