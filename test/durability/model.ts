import { selectChecklists } from '@app/features/checklists/slice';
import {
  deleteChecklist,
  loadChecklistEntries,
} from '@app/features/checklists/thunks';
import { selectSessions } from '@app/features/history/slice';
import { deleteSession } from '@app/features/history/thunks';
import { loadResultLines } from '@app/features/results/thunks';
import { submitCode, undoLastScan } from '@app/features/scanner/scanThunks';
import {
  finishSession,
  startRecount,
  startSession,
} from '@app/features/scanner/sessionThunks';

import type { TestApp } from '../TestApp';

/** Lists have the one entry X. `scans` holds the codes that are not undone. */
interface Model {
  lists: { name: string; quantity: number }[];
  sessions: {
    reference: string;
    listName: string;
    quantity: number;
    isRecount: boolean;
    verdict: 'pass' | 'fail' | null;
    scans: string[];
    carriedCount: number;
  }[];
}

interface Step {
  /** The model after the step has succeeded. */
  model: Model;
  run(app: TestApp): Promise<unknown>;
  /** Whether the step takes effect in memory even when its write fails. */
  isLogRecord?: true;
}

function findListId(app, name) {
  return selectChecklists(app.state).find(list => list.name === name).id;
}

function findSessionId(app, { reference, isRecount }) {
  return selectSessions(app.state).find(
    session =>
      session.reference === reference &&
      (session.recountOf !== null) === isRecount,
  ).id;
}

function countExpectedScans({ scans }) {
  return scans.filter(code => code === 'X').length;
}

/** Returns the steps that are possible in `model`. `name` must be new; `seed` varies their arguments. */
export function listSteps(model: Model, name: string, seed: number): Step[] {
  const { lists, sessions } = model;
  const list = lists[seed % lists.length];
  const session = sessions[seed % sessions.length];
  const active = sessions.find(({ verdict }) => verdict === null);
  const finished = sessions.filter(other => other !== active);
  const withActive = next => ({ lists, sessions: [...finished, next] });
  const quantity = 1 + (seed % 3);
  const code = seed % 5 === 0 ? 'Q' : 'X';

  const scanStep = active && {
    model: withActive({ ...active, scans: [...active.scans, code] }),
    run: async app => app.dispatch(submitCode(code, 'manual')),
    isLogRecord: true,
  };
  return [
    {
      model: { sessions, lists: [...lists, { name, quantity }] },
      run: app => app.saveList({ X: quantity }, { name }),
    },
    list && {
      model: {
        sessions,
        lists: lists.map(other =>
          other === list ? { ...list, quantity } : other,
        ),
      },
      run: app =>
        app.saveList(
          { X: quantity },
          { name: list.name, checklistId: findListId(app, list.name) },
        ),
    },
    list && {
      model: withActive({
        reference: name,
        listName: list.name,
        quantity: list.quantity,
        isRecount: false,
        verdict: null,
        scans: [],
        carriedCount: 0,
      }),
      run: app =>
        app.dispatch(
          startSession({
            checklistId: findListId(app, list.name),
            reference: name,
            checkedBy: name,
          }),
        ),
    },
    list &&
      seed % 2 === 0 && {
        model: {
          lists: lists.filter(other => other !== list),
          sessions: sessions.filter(({ listName }) => listName !== list.name),
        },
        run: app => app.dispatch(deleteChecklist(findListId(app, list.name))),
      },
    session && {
      model: { lists, sessions: sessions.filter(other => other !== session) },
      run: app => app.dispatch(deleteSession(findSessionId(app, session))),
    },
    session?.verdict &&
      !sessions.some(
        other => other.isRecount && other.reference === session.reference,
      ) &&
      createRecountStep(session, withActive),
    scanStep,
    scanStep,
    scanStep,
    active?.scans.length > active?.carriedCount && {
      model: withActive({ ...active, scans: active.scans.slice(0, -1) }),
      run: async app => app.dispatch(undoLastScan()),
      isLogRecord: true,
    },
    active && {
      model: withActive({
        ...active,
        verdict:
          countExpectedScans(active) === active.quantity &&
          !active.scans.includes('Q')
            ? 'pass'
            : 'fail',
      }),
      run: app => app.dispatch(finishSession()),
    },
  ].filter(Boolean);
}

function createRecountStep(session, withActive): Step {
  const isExact = countExpectedScans(session) === session.quantity;
  const scans = session.scans.filter(code => isExact || code !== 'X');
  return {
    model: withActive({
      ...session,
      isRecount: true,
      verdict: null,
      scans,
      carriedCount: scans.length,
    }),
    run: app => app.dispatch(startRecount(findSessionId(app, session))),
  };
}

export function describeModel({ lists, sessions }: Model): string[] {
  return [
    ...lists.map(({ name, quantity }) => `${name} expects ${quantity}`),
    ...sessions.map(session => {
      const { reference, isRecount, verdict, quantity, scans } = session;
      const counted = countExpectedScans(session);
      return [
        reference,
        isRecount,
        verdict,
        quantity,
        counted,
        scans.length - counted,
      ].join();
    }),
  ].sort();
}

async function readSessionCounts(app, session) {
  if (session.status === 'finished') {
    const [listed, unlisted] = await app.dispatch(loadResultLines(session.id));
    return [listed.expected, listed.counted, unlisted?.counted ?? 0];
  }
  const { totals } = app.state.scanner;
  const surplusCount = Math.max(
    0,
    totals.scannedUnitCount - totals.expectedUnitCount,
  );
  return [
    totals.expectedUnitCount,
    totals.scannedUnitCount,
    totals.problemCount - surplusCount,
  ];
}

/** Reads the app's data in the form that `describeModel` returns. */
export async function describeApp(app: TestApp): Promise<string[]> {
  const descriptions = await Promise.all([
    ...selectChecklists(app.state).map(async ({ id, name }) => {
      const [entry] = await app.dispatch(loadChecklistEntries(id));
      return `${name} expects ${entry.expectedQty}`;
    }),
    ...selectSessions(app.state).map(async session => {
      const { reference, recountOf, verdict } = session;
      return [
        reference,
        recountOf !== null,
        verdict,
        ...(await readSessionCounts(app, session)),
      ].join();
    }),
  ]);
  return descriptions.sort();
}
