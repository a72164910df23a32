type EnqueueTask = (task: () => Promise<unknown>) => Promise<void>;

/** Returns a function that runs tasks one at a time, in order. A rejection reaches only that task's caller. */
export function createTaskQueue(): EnqueueTask {
    let lastTask: Promise<unknown> = Promise.resolve();
    return async task => {
        lastTask = lastTask.then(task, task);
        await lastTask;
    };
}
