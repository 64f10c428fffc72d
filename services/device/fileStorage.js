import { File, Paths } from 'expo-file-system';

function getFiles(name) {
  return [new File(Paths.document, name), new File(Paths.document, `${name}.tmp`)];
}

/** Synchronous, so that the stores hydrate before the first render. */
export const fileStorage = {
  getItem(name) {
    // An overwriting move deletes the destination first, so a crash during it leaves only the temporary file.
    const existingFile = getFiles(name).find((file) => file.exists);
    return existingFile ? existingFile.textSync() : null;
  },

  setItem(name, text) {
    const [file, temporaryFile] = getFiles(name);
    temporaryFile.write(text);
    temporaryFile.moveSync(file, { overwrite: true });
  },

  removeItem(name) {
    for (const file of getFiles(name)) {
      if (file.exists) file.delete();
    }
  },
};
