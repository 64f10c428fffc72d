import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/**
 * Runs an operator command with Application Default Credentials and prints its result or error. `--project` has no
 * default, so that a command never changes a project by accident.
 */
export async function runAdminCommand({ usage, argumentCount }, runCommand) {
  try {
    const { values, positionals } = parseArgs({ options: { project: { type: 'string' } }, allowPositionals: true });
    if (!values.project || positionals.length !== argumentCount) throw new Error(`Usage: ${usage}`);

    const app = initializeApp({ projectId: values.project });
    console.log(await runCommand({ db: getFirestore(app), auth: getAuth(app) }, ...positionals));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
