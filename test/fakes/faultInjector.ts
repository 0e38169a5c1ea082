export interface FaultOptions {
  /** The first operation to fail, counted from 1 at the time of the call. Defaults to 1. */
  nth?: number;
  /** How many consecutive operations fail. Defaults to all of them. */
  count?: number;
}

/** Counts the operations of one kind, and throws for those in the configured range. */
export function createFaultInjector(operationName: string) {
  let passingCount = 0;
  let failingCount = 0;

  return {
    configure({ nth = 1, count = Infinity }: FaultOptions = {}): void {
      passingCount = nth - 1;
      failingCount = count;
    },
    clear(): void {
      failingCount = 0;
    },
    throwIfFailing(): void {
      if (failingCount === 0) return;
      if (passingCount > 0) {
        passingCount -= 1;
        return;
      }
      failingCount -= 1;
      throw new Error(`Simulated ${operationName} failure`);
    },
  };
}
