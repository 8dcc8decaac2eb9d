import { execFileSync, execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const PRINT_ARCHIVED_MANIFEST =
  'import sys, zipfile; print(zipfile.ZipFile(sys.argv[1]).read("AndroidManifest.xml").decode())';

/** Returns the installed packages' Android manifests, which Gradle merges into the app's. */
export function readLibraryManifests() {
  const sourcePaths = findPackageFiles('*/android/src/main/AndroidManifest*.xml');
  // notifee ships its core as an archive. Expo's archives repeat their source manifests.
  const archivePaths = findPackageFiles('*/android/libs/*.aar');
  return [
    ...sourcePaths.map((path) => readFileSync(path, 'utf8')),
    ...archivePaths.map((path) =>
      execFileSync('python3', ['-c', PRINT_ARCHIVED_MANIFEST, path], { encoding: 'utf8' }),
    ),
  ];
}

function findPackageFiles(pathPattern: string) {
  const command = `find node_modules/*/android node_modules/@*/*/android -path '${pathPattern}'`;
  return execSync(command, { encoding: 'utf8' }).trim().split('\n');
}
