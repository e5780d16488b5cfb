/** Runs asynchronous tasks one at a time, in the order of submission. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** `task` must not await another task of this queue, which would deadlock. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
