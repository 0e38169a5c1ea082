import { PREVIEW_ROOT, runExpo } from '../dev/expoCli';

void runExpo(PREVIEW_ROOT, ['export', '--platform', 'web', '--output-dir', 'dist']);
