import { readdirSync } from 'node:fs';
import path from 'node:path';

const SUITES = ['exif', 'networks', 'names'];

async function runSuite(suite, referenceDirectory) {
  if (!SUITES.includes(suite)) {
    throw new RangeError(`suite is "${suite}", expected one of ${SUITES.join(', ')}`);
  }
  const dataDirectory = path.resolve(referenceDirectory, suite);
  const fileNames = readdirSync(path.join(__dirname, suite)).filter((name) => name.endsWith('.reference.ts'));
  const results = [];
  for (const fileName of fileNames) {
    const { runChecks } = await import(`./${suite}/${fileName}`);
    const fileResults = await runChecks(dataDirectory);
    if (fileResults.length === 0) {
      throw new Error(`${fileName} found no reference files in ${dataDirectory}`);
    }
    results.push(...fileResults);
  }
  return results;
}

async function runReferenceChecks(requestedSuites) {
  const referenceDirectory = process.env.REFERENCE_DATA_DIR;
  if (!referenceDirectory) {
    throw new Error(`REFERENCE_DATA_DIR is unset, expected a directory that contains ${SUITES.join(', ')}`);
  }
  const results = [];
  for (const suite of requestedSuites.length > 0 ? requestedSuites : SUITES) {
    results.push(...(await runSuite(suite, referenceDirectory)));
  }
  const failedResults = results.filter((result) => result.failures.length > 0);
  for (const { name, failures } of failedResults) {
    console.error(`FAIL ${name}\n  ${failures.join('\n  ')}`);
  }
  console.log(`${results.length - failedResults.length} passed, ${failedResults.length} failed`);
  process.exitCode = failedResults.length > 0 ? 1 : 0;
}

runReferenceChecks(process.argv.slice(2));
