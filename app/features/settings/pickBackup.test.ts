import { readFileSync } from 'node:fs';

import { BackupFileWriter } from '@app/db/backup/BackupFileWriter';
import { MAX_BACKUP_SIZE_BYTES } from '@app/db/backup/format';

import { TestApp } from '../../../test/TestApp';
import { pickBackup } from './backupThunks';

const backup = readFileSync(
  require.resolve('../../../test/fixtures/backup-v1.jsonl'),
  'utf8',
);
const ignoreProgress = () => {};

let target;
beforeEach(async () => {
  target = await TestApp.launch();
});

test('resolves to null when the picker is cancelled', async () => {
  expect(await target.dispatch(pickBackup(ignoreProgress))).toBeNull();
});

test.each(['', 'A1\nA2\n', '{"format":"other"}\n', 'x'.repeat(600_000)])(
  'refuses wrong file %#',
  async content => {
    await expect(target.pickBackup(content)).rejects.toMatchObject({
      title: 'This file is not a Tallydock backup',
    });
  },
);

test('refuses a newer format', async () => {
  await expect(
    target.pickBackup('{"format":"tallydock-backup","formatVersion":2}\n'),
  ).rejects.toThrow('Update Tallydock');
});

test('refuses an oversized file without reading it', async () => {
  const file = target.services.files.queuePick('huge.json', '');
  file.sizeBytes = MAX_BACKUP_SIZE_BYTES + 1;

  await expect(target.dispatch(pickBackup(ignoreProgress))).rejects.toThrow(
    'at most 1 GB',
  );
});

test('refuses the file truncated at any byte', async () => {
  const bytes = Buffer.from(backup);
  for (let length = 0; length < bytes.length; length += 1) {
    await expect(
      target.pickBackup(new Uint8Array(bytes.subarray(0, length))),
    ).rejects.toThrow('Nothing was changed');
  }
});

test('refuses the file with any one byte changed', async () => {
  const bytes = Buffer.from(backup);
  for (let offset = 0; offset < bytes.length; offset += 1) {
    const changed = new Uint8Array(bytes);
    changed[offset] += 1;
    await expect(target.pickBackup(changed)).rejects.toThrow(
      'Nothing was changed',
    );
  }
});

test('refuses the file without any one of its lines', async () => {
  for (const line of backup.match(/.*\n/g)) {
    await expect(target.pickBackup(backup.replace(line, ''))).rejects.toThrow(
      'Nothing was changed',
    );
  }
});

test('refuses content after the end line', async () => {
  await expect(target.pickBackup(backup + backup)).rejects.toMatchObject({
    title: 'This backup is incomplete or damaged',
  });
});

describe('with a valid checksum', () => {
  async function rewriteBackup(changeLines) {
    const lines = backup
      .trim()
      .split('\n')
      .slice(0, -1)
      .map(line => JSON.parse(line));
    changeLines(
      lines,
      lines.find(line => line.session?.verdict === 'fail'),
    );
    let text = '';
    const writer = new BackupFileWriter(async part => {
      text += part;
    });
    for (const line of lines) {
      await writer.writeLine(line);
    }
    await writer.writeEnd();
    return text;
  }

  test('accepts the unchanged lines', async () => {
    expect(await rewriteBackup(() => {})).toBe(backup);
  });

  test.each([
    ['a missing revision', lines => lines.splice(1, 1)],
    ['a missing entry', lines => lines[1].entries.pop()],
    [
      'a repeated session',
      (lines, failed) => lines.splice(lines.indexOf(failed), 0, failed),
    ],
    ['a missing log record', (_lines, failed) => failed.records.pop()],
    [
      'a log that cannot be replayed',
      (_lines, failed) => failed.records.reverse(),
    ],
    ['a missing result line', (_lines, failed) => failed.resultLines.pop()],
    ['a wrong verdict', (_lines, failed) => (failed.session.verdict = 'pass')],
  ])('refuses %s', async (_name, changeLines) => {
    await expect(
      target.pickBackup(await rewriteBackup(changeLines)),
    ).rejects.toThrow('choose another backup');
  });
});
