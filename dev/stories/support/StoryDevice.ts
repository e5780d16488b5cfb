import dayjs from 'dayjs';

import type { Checklist, Mode } from '@app/data/checklist';
import { parseChecklist } from '@app/data/lists/parseChecklist';
import type { Settings } from '@app/data/settings';
import { saveChecklist } from '@app/features/checklists/thunks';
import { setScanQuantity, submitCode } from '@app/features/scanner/scanThunks';
import {
  finishSession,
  startSession,
} from '@app/features/scanner/sessionThunks';
import { updateSettings } from '@app/features/settings/slice';
import { saveChanges } from '@app/features/storage/operations';
import { launchApp } from '@app/features/storage/thunks';
import type { Services } from '@app/modules/services';
import { createStore } from '@app/redux/createStore';

import { InMemoryFileService } from '../../../test/InMemoryFileService';
import { InMemoryStorage } from '../../../test/InMemoryStorage';
import { FakeScanner } from '../../services/FakeScanner';

const SILENT_FEEDBACK = { playSuccessFeedback() {}, playProblemFeedback() {} };

export interface ListSample {
  name: string;
  mode: Mode;
  text: string;
}

/** A code, or a code with the quantity that its scan stands for. */
export type SampleScan = string | [code: string, quantity: number];

/** The services of one story, and methods that fill its storage through the app's own thunks. */
export class StoryDevice {
  readonly camera = new FakeScanner();
  readonly files = new InMemoryFileService();
  readonly storage = new InMemoryStorage();
  readonly services: Services = {
    camera: this.camera,
    files: this.files,
    haptics: SILENT_FEEDBACK,
    keepAwake: { setKeepAwake() {} },
    sound: SILENT_FEEDBACK,
    storage: this.storage,
  };
  private readonly store = createStore(this.services);
  readonly dispatch = this.store.dispatch;

  static async launch(): Promise<StoryDevice> {
    const device = new StoryDevice();
    await device.dispatch(launchApp());
    return device;
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    this.dispatch(updateSettings(changes));
    await this.dispatch(saveChanges());
  }

  saveList({ name, mode, text }: ListSample): Promise<Checklist> {
    const { entries, rejectedLines } = parseChecklist(text, {
      mode,
      quantitySeparator: 'auto',
    });
    return this.dispatch(
      saveChecklist({
        checklistId: null,
        name,
        mode,
        sourceFileName: `${name}.txt`,
        entries,
        rejectedLineCount: rejectedLines.length,
        editorText: null,
      }),
    );
  }

  async startCheck(
    list: ListSample,
    scans: SampleScan[] = [],
    reference = '',
  ): Promise<Checklist> {
    const checklist = await this.saveList(list);
    await this.dispatch(
      startSession({ checklistId: checklist.id, reference, checkedBy: '' }),
    );
    scans.forEach((scan, eventIndex) => {
      const [code, quantity] = typeof scan === 'string' ? [scan, 1] : scan;
      this.dispatch(submitCode(code, 'keyboard'));
      this.dispatch(setScanQuantity(eventIndex, quantity));
    });
    await this.dispatch(saveChanges());
    return checklist;
  }

  /** Returns the session's id. */
  async completeCheck(
    list: ListSample,
    scans: SampleScan[],
    reference = '',
  ): Promise<string> {
    await this.startCheck(list, scans, reference);
    return this.dispatch(finishSession());
  }

  /** Replaces each stored value whose key matches `keyPattern` with invalid JSON. */
  async damageValues(keyPattern: RegExp): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter(key =>
      keyPattern.test(key),
    );
    await this.storage.setMany(Object.fromEntries(keys.map(key => [key, '{'])));
  }
}

/** Runs `task` with the clock set back by `minutes`. */
export async function runInPast<Result>(
  minutes: number,
  task: () => Promise<Result>,
): Promise<Result> {
  const getCurrentTime = Date.now;
  const pastTimeMs = dayjs().subtract(minutes, 'minute').valueOf();
  Date.now = () => pastTimeMs;
  try {
    return await task();
  } finally {
    Date.now = getCurrentTime;
  }
}
