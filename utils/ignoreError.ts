/** For `.catch(ignoreError)`, with a comment that says why the failure loses nothing. */
export function ignoreError(): void {}
