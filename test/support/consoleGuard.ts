import { format } from 'node:util';

/** Fails each test of the calling file that logs a warning or an error, as React does for misuse. */
export function failOnConsoleOutput(): void {
  let messages: string[] = [];
  let spies: jest.SpyInstance[] = [];

  beforeEach(() => {
    messages = [];
    spies = (['error', 'warn'] as const).map((level) =>
      jest.spyOn(console, level).mockImplementation((...args) => messages.push(format(...args))),
    );
  });

  afterEach(() => {
    spies.forEach((spy) => spy.mockRestore());
    expect(messages).toEqual([]);
  });
}
