import type { z } from 'zod';

export interface ParseResult<Value> {
  /** The valid part of the stored text, or null when none of it is valid. */
  value: Value | null;
  isIntact: boolean;
}

export type Parser<Value> = (text: string) => ParseResult<Value>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createObjectParser<Value>(schema: z.ZodType<Value>): Parser<Value> {
  return (text) => {
    const result = schema.safeParse(parseJson(text));
    return { value: result.data ?? null, isIntact: result.success };
  };
}

/** Validates row by row, so that one invalid row does not hide the others. */
export function createRowsParser<Row>(rowSchema: z.ZodType<Row>): Parser<Row[]> {
  return (text) => {
    const candidates = parseJson(text);
    if (!Array.isArray(candidates)) return { value: null, isIntact: false };
    const rows = candidates
      .map((candidate) => rowSchema.safeParse(candidate).data)
      .filter((row) => row !== undefined);
    return { value: rows, isIntact: rows.length === candidates.length };
  };
}
