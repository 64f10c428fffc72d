import fs from 'node:fs';
import path from 'node:path';

/** Reads one platform's output of `expo export --source-maps`. */
export function readBundle(outputDirectory, platform) {
  const readFile = (relativePath) => fs.readFileSync(path.join(outputDirectory, relativePath));
  const { bundle, assets } = JSON.parse(readFile('metadata.json')).fileMetadata[platform];
  const bytecode = readFile(bundle);

  return {
    bytecode,
    modulePaths: JSON.parse(readFile(`${bundle}.map`)).sources,
    byteCounts: {
      bytecode: bytecode.length,
      assets: assets.reduce((total, asset) => total + readFile(asset.path).length, 0),
    },
  };
}
