import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Copies functions/ out of the repository, where only the dependencies in its package.json can be imported. */
export function createDeployDirectory() {
  const deployDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'bahari-functions-'));
  fs.cpSync('functions', deployDirectory, {
    recursive: true,
    filter: (source) => path.basename(source) !== 'node_modules',
  });

  const { dependencies } = JSON.parse(fs.readFileSync('functions/package.json', 'utf8'));
  for (const packageName of Object.keys(dependencies)) {
    const installPaths = ['functions', '.'].map((directory) => path.resolve(directory, 'node_modules', packageName));
    const linkPath = path.join(deployDirectory, 'node_modules', packageName);
    fs.mkdirSync(path.dirname(linkPath), { recursive: true });
    fs.symlinkSync(installPaths.find(fs.existsSync), linkPath, 'junction');
  }
  return deployDirectory;
}
