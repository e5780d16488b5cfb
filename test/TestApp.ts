import { saveChecklist } from '@app/features/checklists/thunks';
import { selectSessionInProgress } from '@app/features/history/slice';
import { submitCode } from '@app/features/scanner/scanThunks';
import {
  finishSession,
  startSession,
} from '@app/features/scanner/sessionThunks';
import {
  pickBackup,
  restoreBackup,
  shareBackup,
} from '@app/features/settings/backupThunks';
import { saveChanges } from '@app/features/storage/operations';
import { launchApp } from '@app/features/storage/thunks';
import { createStore } from '@app/redux/createStore';

import { buildChecklistDraft } from './builders';
import { createTestServices } from './createTestServices';
import { InMemoryStorage } from './InMemoryStorage';

/** Drives the real store and thunks without screens. It can also seed a storage for a screen test. */
export class TestApp {
  readonly storage;
  readonly services;
  readonly store;
  readonly dispatch;

  constructor(storage = new InMemoryStorage()) {
    this.storage = storage;
    this.services = createTestServices({ storage });
    this.store = createStore(this.services);
    this.dispatch = this.store.dispatch;
  }

  static async launch(snapshot: Record<string, string> = {}) {
    const app = new TestApp(new InMemoryStorage(snapshot));
    await app.dispatch(launchApp());
    return app;
  }

  get state() {
    return this.store.getState();
  }

  /** Launches another app on a copy of what is stored now. */
  relaunch() {
    return TestApp.launch(this.storage.getSnapshot());
  }

  getStoredKeys() {
    return Object.keys(this.storage.getSnapshot()).sort();
  }

  saveList(...draftArguments: Parameters<typeof buildChecklistDraft>) {
    return this.dispatch(saveChecklist(buildChecklistDraft(...draftArguments)));
  }

  async startSession(checklistId: string) {
    await this.dispatch(
      startSession({ checklistId, reference: '', checkedBy: '' }),
    );
    return selectSessionInProgress(this.state)!;
  }

  /** Saves a list and starts a session on it. */
  async startCheck(...draftArguments: Parameters<typeof buildChecklistDraft>) {
    return this.startSession((await this.saveList(...draftArguments)).id);
  }

  /** Types each of `codes`, then waits until the writes have completed or failed. */
  async scanCodes(codes: string[]) {
    codes.forEach(code => this.dispatch(submitCode(code, 'manual')));
    await this.waitForWrites();
  }

  waitForWrites() {
    return this.dispatch(saveChanges());
  }

  /** Runs a whole session, and returns its id. */
  async completeSession(checklistId: string, codes: string[]) {
    await this.startSession(checklistId);
    await this.scanCodes(codes);
    return this.dispatch(finishSession());
  }

  /** Returns the text of a new backup. */
  async createBackup() {
    await this.dispatch(shareBackup(() => {}));
    return this.services.files.sharedFiles.at(-1)!.text;
  }

  async pickBackup(content: string | Uint8Array) {
    this.services.files.queuePick('backup.jsonl', content);
    return (await this.dispatch(pickBackup(() => {})))!;
  }

  async restoreBackup(content: string) {
    const plan = await this.pickBackup(content);
    await this.dispatch(restoreBackup(plan, () => {}));
    return plan;
  }
}
