/** Returns a function that runs its tasks one at a time. A failed task does not stop the next. */
export function createTaskQueue(): (task: () => Promise<void>) => Promise<void> {
  let lastTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
