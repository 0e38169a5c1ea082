import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { addSample, getFinalDistanceM, startDistanceTracker } from '@/lib/walk/distance';

const trackSchema = z.object({
  startTimestamp: z.number(),
  samples: z.array(
    z.object({
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
      accuracy: z.number().nullable().default(null),
      timestamp: z.number(),
    }),
  ),
});

function replayTrack(filePath: string): number {
  const track = trackSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  const tracker = track.samples.reduce(addSample, startDistanceTracker(track.startTimestamp));
  return getFinalDistanceM(tracker);
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    // One wrong field usually repeats in every sample, so the first issue is enough.
    const issues = error.issues.slice(0, 1);
    return `invalid track: ${issues.map(describeIssue).join()}`;
  }
  // The parser's own message quotes the file, which holds coordinates.
  if (error instanceof SyntaxError) return 'invalid JSON';
  return String(error);
}

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  return path.length === 0 ? message : `${path.join('.')}: ${message}`;
}

const filePaths = process.argv.slice(2);

if (filePaths.length === 0) {
  console.error('Usage: npm run --silent walk:replay -- FILE...');
  process.exitCode = 2;
}

for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify({ filePath, distanceM: replayTrack(filePath) }));
  } catch (error) {
    console.error(`${filePath}: ${describeError(error)}`);
    process.exitCode = 1;
  }
}
