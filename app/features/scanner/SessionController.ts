import type { LogRecord } from '@app/data/scan';
import type { Session } from '@app/data/session';
import { readLogRecords } from '@app/db/scanLog';
import { type SessionData } from '@app/db/sessionData';
import type { KeyValueStorage } from '@app/modules/storage';

import { ActiveSession } from './ActiveSession';

/** Owns the active session. Thunks copy what the Scanner displays from it into Redux. */
export class SessionController {
  labelHeldTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly storage: KeyValueStorage;
  private readonly getCooldownMs: () => number;
  private activeSession: ActiveSession | null = null;
  private isCameraPaused = true;

  constructor(storage: KeyValueStorage, getCooldownMs: () => number) {
    this.storage = storage;
    this.getCooldownMs = getCooldownMs;
  }

  getActiveSession(): ActiveSession | null {
    return this.activeSession;
  }

  /** Returns the active session only while it accepts log records. */
  getWritableSession(): ActiveSession | null {
    return this.activeSession?.isFinishing ? null : this.activeSession;
  }

  /** Replaces the active session, and drops its unsaved records. */
  openSession(sessionId: string, data: SessionData): void {
    const { storage, getCooldownMs } = this;
    this.activeSession = new ActiveSession(
      sessionId,
      data,
      storage,
      getCooldownMs,
    );
    this.setCameraPaused(this.isCameraPaused, performance.now());
  }

  closeSession(): void {
    this.activeSession = null;
  }

  setCameraPaused(isPaused: boolean, timestampMs: number): void {
    this.isCameraPaused = isPaused;
    if (isPaused) {
      this.activeSession?.cameraFilter.pause(timestampMs);
    } else {
      this.activeSession?.cameraFilter.resume(timestampMs);
    }
  }

  /** Includes the unsaved records when `session` is the active one. */
  async readLogRecords(session: Session): Promise<readonly LogRecord[]> {
    return this.activeSession?.id === session.id
      ? this.activeSession.log.getRecords().slice()
      : readLogRecords(this.storage, session);
  }
}
