/** Lets overlapping calls with the same key share one execution and its result. */
export class SingleFlight<Result> {
  private readonly pendingResults = new Map<string, Promise<Result>>();

  runTask(key: string, task: () => Promise<Result>): Promise<Result> {
    const result =
      this.pendingResults.get(key) ??
      task().finally(() => this.pendingResults.delete(key));
    this.pendingResults.set(key, result);
    return result;
  }
}
