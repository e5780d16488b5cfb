// A double of @dr.pogodin/react-native-fs. Like the library, it does not
// percent-decode paths or create parent directories.

export const CachesDirectoryPath = '/data/App Cache';

export const filesByPath = new Map();
const directories = new Set();

export function resetFileSystem() {
  filesByPath.clear();
  directories.clear();
}

function getFile(filePath) {
  if (!filesByPath.has(filePath)) {
    throw new Error(`ENOENT: ${filePath}`);
  }
  return filesByPath.get(filePath);
}

export async function mkdir(directory) {
  directories.add(directory);
}

export async function writeFile(filePath, text, encoding) {
  if (!directories.has(filePath.slice(0, filePath.lastIndexOf('/')))) {
    throw new Error(`ENOENT: ${filePath}`);
  }
  filesByPath.set(filePath, Buffer.from(text, encoding));
}

export async function appendFile(filePath, text, encoding) {
  filesByPath.set(
    filePath,
    Buffer.concat([getFile(filePath), Buffer.from(text, encoding)]),
  );
}

export async function stat(filePath) {
  return { size: getFile(filePath).length };
}

/** As on iOS, a `length` of 0 reads to the end of the file. */
export async function read(filePath, length, position, encoding) {
  const end = length > 0 ? position + length : undefined;
  return getFile(filePath).subarray(position, end).toString(encoding);
}

/** Completes after calls that start later, and rejects when nothing exists at `directory`. */
export async function unlink(directory) {
  await new Promise(resolve => setImmediate(resolve));
  const filePaths = [...filesByPath.keys()].filter(filePath =>
    filePath.startsWith(`${directory}/`),
  );
  if (filePaths.length === 0) {
    throw new Error(`ENOENT: ${directory}`);
  }
  filePaths.forEach(filePath => filesByPath.delete(filePath));
}
