import { readdirSync } from 'node:fs';

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { Settings } from '@/lib/db/schema';
import type { Translate } from '@/lib/i18n/translate';
import { PASSPHRASE } from '@/test/fixtures/backupContent';
import { createTestBackup } from '@/test/lib/backup/helpers';

import {
  finishBackupSteps,
  holdKeyDerivation,
  movePhone,
  openRoute,
  restartWithDamagedValue,
  startAction,
} from './phoneActions';
import {
  createDog,
  createSession,
  createSkill,
  createWalk,
  DOG_ID,
  getDaysAgoIso,
} from './records';
import { renderApp, restartApp, type TestApp } from './renderApp';
import { getButton } from './screenQueries';
import { createTestLocale } from './testLocale';
import { pressButton, selectOption, typeText } from './userActions';

interface TourContext {
  app: TestApp;
  t: Translate;
  /** Called while the named state is on screen. */
  inspect(stateName: string): void;
}

type Tour = (context: TourContext) => Promise<void>;

const SKILL = createSkill();
const SESSION = createSession({ skillId: SKILL.id, rating: 4 });
const WALK = createWalk();
const ROUTE_PARAMS: Record<string, string> = {
  dogId: DOG_ID,
  skillId: SKILL.id,
  entryId: SESSION.id,
};
/** These sheets close at once unless their store asks for them, so other tours open them. */
const STORE_SHEET_PATHS = ['/session-summary', '/walk-summary'];

/** Read from app/, so that a new route is inspected without being listed here. */
function listRoutePaths(): string[] {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => filePath.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, ''))
    .map((routeName) => routeName.replace(/\[(\w+)\]/, (_, name) => ROUTE_PARAMS[name] ?? name))
    .map((routeName) => `/${routeName.replace('+', '')}`)
    .filter((path) => !STORE_SHEET_PATHS.includes(path));
}

async function returnToTabs(): Promise<void> {
  if (router.canDismiss()) await act(() => router.dismissAll());
}

const visitRoutes: Tour = async ({ app, inspect }) => {
  for (const path of [...listRoutePaths(), `/entry/${WALK.id}`]) {
    await openRoute(path === '/rename-skill' ? `${path}?skillId=${SKILL.id}` : path);
    expect(app.getPathname()).toBe(path);
    inspect(path);
    await returnToTabs();
  }
};

const visitTrainingStates: Tour = async ({ t, inspect }) => {
  await fireEvent(getButton(t('clicker.pad')), 'responderStart');
  inspect('running session');
  await pressButton(t('clicker.end'));
  inspect('session summary');
  await pressButton(t('common.discard'));
  inspect('discard session dialog');
};

const visitEditorStates: Tour = async ({ t, inspect }) => {
  await openRoute(`/dog/${DOG_ID}/edit`);
  await pressButton(t('dogEditor.delete'));
  inspect('delete dog dialog');
  await pressButton(t('common.cancel'));
  await typeText(t('dogEditor.name'), '');
  await pressButton(t('common.save'));
  inspect('invalid dog');
  await pressButton(t('common.back'));
  inspect('unsaved changes dialog');
  await pressButton(t('common.discard'));
  await openRoute(`/sounds?dogId=${DOG_ID}`);
  inspect('sounds of one dog');
};

const visitWalkStates: Tour = async ({ app, t, inspect }) => {
  await openRoute('/walk');
  Object.assign(app.location.access, { areServicesEnabled: false, background: 'undetermined' });
  await pressButton(t('walk.start'));
  inspect('location off');
  Object.assign(app.location.access, { areServicesEnabled: true, notifications: 'denied' });
  await startAction(t('common.retry'));
  inspect('background location dialog');
  await pressButton(t('walk.background.decline'));
  inspect('active walk with notices');
  await pressButton(t('walk.finish'));
  inspect('short walk summary');
  await pressButton(t('walk.summary.continue'));
  await movePhone(app.location, 100, 60);
  await openRoute('/settings');
  inspect('walk bar');
  await pressButton(t('settings.deleteAll'));
  inspect('walk in progress dialog');
  await pressButton(t('common.ok'));
  await openRoute('/walk');
  await pressButton(t('walk.finish'));
  inspect('walk summary');
  await restartApp(app);
  inspect('recovered walk');
  await pressButton(t('common.discard'));
  inspect('discard walk dialog');
};

const visitBackupStates: Tour = async ({ app, t, inspect }) => {
  await openRoute('/backup');
  const releaseKey = holdKeyDerivation(app);
  await typeText(t('backup.passphrase'), PASSPHRASE);
  await typeText(t('backup.confirmation'), PASSPHRASE);
  await startAction(t('backup.create'));
  await finishBackupSteps();
  inspect('backup progress');
  await releaseKey();
  inspect('backup ready');
  await pressButton(t('backup.save'));
  inspect('backup saved');
  await pressButton(t('common.done'));

  await openRoute('/restore');
  app.files.pickResult = await createTestBackup();
  await pressButton(t('restore.pick'));
  inspect('restore passphrase');
  await typeText(t('backup.passphrase'), PASSPHRASE);
  await startAction(t('restore.unlock'));
  await finishBackupSteps();
  inspect('restore review');
  await pressButton(t('restore.restore'));
  inspect('restore dialog');
};

const visitEmptyAndProblemStates: Tour = async ({ app, t, inspect }) => {
  const { appStore } = await restartWithDamagedValue(app, ':dogs');
  for (const path of ['/', '/walk', '/history', '/dogs']) {
    await openRoute(path);
    inspect(`${path} without a dog`);
  }
  expect(screen.getByText(t('problems.quarantine'))).toBeVisible();
  app.storage.failReads();
  await act(() => appStore.getState().loadData());
  inspect('unreadable data');
};

/** Together they show every route, and the main states and dialogs. */
export const TOURS: [string, Tour][] = [
  ['every route', visitRoutes],
  ['a training session', visitTrainingStates],
  ['the dog editor', visitEditorStates],
  ['a walk', visitWalkStates],
  ['backup and restore', visitBackupStates],
  ['empty and problem states', visitEmptyAndProblemStates],
];

/** Returns what `findViolations` reports in each state of `tour`, prefixed with the state's name. */
export async function runTour(
  tour: Tour,
  { language = 'en', theme }: Partial<Pick<Settings, 'language' | 'theme'>>,
  findViolations: () => string[],
): Promise<string[]> {
  const { t } = createTestLocale({ language });
  const data = {
    dogs: [createDog({ birthDate: '2024-02-29' }), createDog({ name: 'Milo', colour: 'sky' })],
    skills: [SKILL],
    sessions: [SESSION, createSession({ startedAt: getDaysAgoIso(40) })],
    walks: [WALK],
    settings: { language },
  };
  const app = await renderApp({ data, route: '/settings' });
  if (theme) await selectOption(t(`settings.themes.${theme}`));
  await openRoute('/');

  const violations = new Set<string>();
  function inspect(stateName: string): void {
    for (const violation of findViolations()) violations.add(`${stateName}: ${violation}`);
  }
  await tour({ app, t, inspect });
  return [...violations];
}
