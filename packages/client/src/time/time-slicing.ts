const TIME_SLICE_MS = 30;

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type TimeSlicingOptions = { onProgress?: ProgressListener; signal?: AbortSignal };

/** Visits `items` in order, yielding to the event loop between time slices so that the UI renders. */
export async function visitInTimeSlices<Item>(
  items: Item[],
  visitItem: (item: Item) => unknown,
  { onProgress, signal }: TimeSlicingOptions = {},
): Promise<void> {
  let sliceStartTime = Date.now();
  for (const [index, item] of items.entries()) {
    if (signal?.aborted) {
      return;
    }
    await visitItem(item);
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.((index + 1) / items.length);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  }
  onProgress?.(1);
}
