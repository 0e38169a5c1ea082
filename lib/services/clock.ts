export interface Clock {
  /** Epoch milliseconds. */
  getNowMs(): number;
}
