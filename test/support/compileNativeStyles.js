const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules/.cache/clickwag');

/** Jest's global setup: compiles the classes as Metro does, so that tests see the phone's styles. */
module.exports = function compileNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    { cwd: REPOSITORY_ROOT, env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
  );
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16 });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'nativeStyles.json'), JSON.stringify(styles));
};
