/** Runs the tasks that share a key one at a time, in the order in which they were added. */
export class SerialQueue {
  private readonly lastResultByKey = new Map<string, Promise<unknown>>();

  async runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = this.lastResultByKey.get(key)?.then(task, task) ?? task();
    this.lastResultByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (this.lastResultByKey.get(key) === result) {
        this.lastResultByKey.delete(key);
      }
    }
  }
}
