import { useStore } from 'zustand';

import type { PreviewControls } from '../previewControls';
import { ToggleField } from './fields';

interface DevicePanelProps {
  controls: PreviewControls;
  onLaunch(query: string): void;
}

export function DevicePanel({ controls, onLaunch }: DevicePanelProps) {
  const device = useStore(controls.settingsStore);
  const { isScreenLocked, openedSettingsPage } = useStore(controls.activityStore);

  return (
    <section>
      <h2>Device</h2>
      <div className="panel-columns">
        <ToggleField
          label="Screen locked"
          value={isScreenLocked}
          onChange={controls.setScreenLocked}
        />
        <ToggleField
          label="iOS silent switch"
          value={device.hasSilentSwitch}
          onChange={(hasSilentSwitch) => onLaunch(`?silentSwitch=${Number(hasSilentSwitch)}`)}
        />
        <ToggleField
          label="Storage full"
          value={device.isStorageFull}
          onChange={controls.setStorageFull}
        />
        <ToggleField
          label="Reads fail"
          value={device.isStorageUnreadable}
          onChange={controls.setStorageUnreadable}
        />
        <ToggleField
          label="Sounds fail to load"
          value={device.isAudioFailing}
          onChange={controls.setAudioFailing}
        />
      </div>
      {openedSettingsPage && (
        <p role="status">
          The app opened the system’s {openedSettingsPage} settings. Change them above.
        </p>
      )}
    </section>
  );
}
