/** The most probable class of one time step. */
export type Prediction<TClass> = { className: TClass; probability: number };

/** Consecutive time steps of one class, with their highest probability. `endStep` is exclusive. */
export type ClassRun<TClass> = Prediction<TClass> & { startStep: number; endStep: number };

export function findClassRuns<TClass>(
  predictions: readonly Prediction<TClass>[],
): ClassRun<TClass>[] {
  const runs: ClassRun<TClass>[] = [];
  for (const [step, prediction] of predictions.entries()) {
    const lastRun = runs.at(-1);
    if (lastRun?.className === prediction.className) {
      lastRun.endStep = step + 1;
      lastRun.probability = Math.max(lastRun.probability, prediction.probability);
    } else {
      runs.push({ ...prediction, startStep: step, endStep: step + 1 });
    }
  }
  return runs;
}

export function isInRun(stepPosition: number, run: ClassRun<unknown>): boolean {
  return stepPosition >= run.startStep && stepPosition <= run.endStep;
}
