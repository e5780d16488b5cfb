import assert from 'node:assert/strict';
import path from 'node:path';

import plist from 'plist';
import { project } from 'xcode';
import { z } from 'zod';

import { readTextFile } from '../projectFiles';
import { assertFileExists } from './checks';

const PROJECT_FILE = 'ios/Tallydock.xcodeproj/project.pbxproj';

/** The parser stores each object's comment beside it, as a string. */
function createSectionSchema<T>(
  objectSchema: z.ZodType<T>,
): z.ZodType<Map<string, T>> {
  return z
    .record(z.string(), z.union([objectSchema, z.string()]))
    .transform(section => {
      const objectsById = new Map<string, T>();
      for (const [id, value] of Object.entries(section)) {
        if (typeof value !== 'string') {
          objectsById.set(id, value);
        }
      }
      return objectsById;
    });
}

const buildPhaseSectionSchema = createSectionSchema(
  z.object({ files: z.array(z.object({ value: z.string() })) }),
);
const objectsSchema = z.object({
  PBXBuildFile: createSectionSchema(z.object({ fileRef: z.string() })),
  PBXFileReference: createSectionSchema(z.object({ path: z.string() })),
  PBXResourcesBuildPhase: buildPhaseSectionSchema,
  PBXSourcesBuildPhase: buildPhaseSectionSchema,
  XCBuildConfiguration: createSectionSchema(
    z.object({ buildSettings: z.record(z.string(), z.unknown()) }),
  ),
});

function readProjectObjects(): z.infer<typeof objectsSchema> {
  return objectsSchema.parse(
    project(PROJECT_FILE).parseSync().hash.project.objects,
  );
}

/** Asserts that `filePath`, relative to the project root, exists and is part of `buildPhase`. */
export function assertFileInBuildPhase(
  buildPhase: 'PBXResourcesBuildPhase' | 'PBXSourcesBuildPhase',
  filePath: string,
): void {
  assertFileExists(filePath);
  const objects = readProjectObjects();
  const referencedPaths = [...objects[buildPhase].values()]
    .flatMap(({ files }) => files)
    .map(({ value: buildFileId }) => {
      const buildFile = objects.PBXBuildFile.get(buildFileId);
      const reference =
        buildFile && objects.PBXFileReference.get(buildFile.fileRef);
      assert.ok(reference, `Build file ${buildFileId} has no file reference.`);
      return path.posix.join('ios', reference.path.replaceAll('"', ''));
    });
  assert.ok(
    referencedPaths.includes(filePath),
    `${filePath} is not in the ${buildPhase}.`,
  );
}

/** Asserts the value of a target's build setting in both the Debug and the Release configuration. */
export function assertBuildSetting(name: string, expectedValue: string): void {
  const values = [...readProjectObjects().XCBuildConfiguration.values()]
    .map(({ buildSettings }) => buildSettings[name])
    .filter(value => value !== undefined)
    .map(value => String(value).replaceAll('"', ''));
  assert.deepEqual(
    { [name]: values },
    { [name]: [expectedValue, expectedValue] },
  );
}

export function readPropertyList(filePath: string): Record<string, unknown> {
  return z
    .record(z.string(), z.unknown())
    .parse(plist.parse(readTextFile(filePath)));
}

export function readInfoPropertyList(): Record<string, unknown> {
  return readPropertyList('ios/Tallydock/Info.plist');
}
