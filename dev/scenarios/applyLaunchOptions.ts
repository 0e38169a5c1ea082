import { createDefaultSettings } from '@/lib/db/defaultSettings';
import { createRepository, type Repository } from '@/lib/db/repository';
import type { Settings } from '@/lib/db/schema';

import type { LaunchOptions, ScenarioName } from '../launchOptions';
import { clock } from '../services/clock';
import { clearPhotos } from '../services/photos';
import { random } from '../services/random';
import { clearStorage, indexedDbStorage } from '../services/storage';
import { system } from '../services/system';
import { DEFAULT_DEVICE_SETTINGS, deviceSettingsStore } from '../simulatedDevice';
import { SCENARIOS } from './scenarios';

async function openRepository(): Promise<Repository> {
  const repository = createRepository({ storage: indexedDbStorage, random }, () =>
    console.warn('A stored value was quarantined while the launch options were applied'),
  );
  await repository.loadStartupData();
  return repository;
}

async function applyAppSettings(repository: Repository, options: LaunchOptions) {
  const settings: Settings =
    (await repository.settings.load()) ?? createDefaultSettings(system.getDeviceLocale());
  await repository.settings.save({
    ...settings,
    theme: options.theme ?? settings.theme,
    language: options.language ?? settings.language,
    units: options.units ?? settings.units,
  });
}

async function loadScenario(scenarioName: ScenarioName, options: LaunchOptions) {
  deviceSettingsStore.setState(DEFAULT_DEVICE_SETTINGS);
  await Promise.all([clearStorage(), clearPhotos()]);

  const { createDataset, finishSetup } = SCENARIOS[scenarioName];
  const nowMs = clock.getNowMs();
  const dataset = createDataset?.(nowMs) ?? null;
  const repository = await openRepository();
  await repository.replaceDataset(dataset);
  await applyAppSettings(repository, options);
  if (dataset) await finishSetup?.({ repository, dataset, nowMs });
}

function applyDeviceSettings(options: LaunchOptions) {
  const { silentSwitch, audio, storage, gps } = options;
  deviceSettingsStore.setState(({ permissionOutcomes, ...device }) => ({
    hasSilentSwitch: silentSwitch ? silentSwitch === '1' : device.hasSilentSwitch,
    isAudioFailing: audio ? audio === 'fail' : device.isAudioFailing,
    isStorageFull: storage ? storage === 'full' : device.isStorageFull,
    isGpsEnabled: gps ? gps === 'on' : device.isGpsEnabled,
    permissionOutcomes: {
      location: options.location ?? permissionOutcomes.location,
      background: options.background ?? permissionOutcomes.background,
      notifications: options.notifications ?? permissionOutcomes.notifications,
    },
  }));
}

/** A scenario resets the data and the simulated device. The other options change only themselves. */
export async function applyLaunchOptions(options: LaunchOptions): Promise<void> {
  if (options.scenario) {
    await loadScenario(options.scenario, options);
  } else if (options.theme || options.language || options.units || options.storage) {
    // `storage=full` too: opening writes the manifest, without which the app could not start.
    await applyAppSettings(await openRepository(), options);
  }
  applyDeviceSettings(options);
}
