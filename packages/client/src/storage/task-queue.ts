/** Starts `task` once every earlier task has settled. A task must not await a later one. */
export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
