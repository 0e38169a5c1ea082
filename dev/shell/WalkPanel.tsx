import { useStore } from 'zustand';

import { LOCATION_OUTCOMES, PERMISSION_OUTCOMES } from '../launchOptions';
import type { PreviewControls } from '../previewControls';
import { ChoiceField, RangeField, ToggleField } from './fields';

/** Above the app's limit of 8 m/s, so that a drive can be simulated too. */
const MAX_SPEED_KM_PER_HOUR = 40;
const MAX_TIME_SCALE = 60;

export function WalkPanel({ controls }: { controls: PreviewControls }) {
  const { route, isGpsEnabled, permissionOutcomes } = useStore(controls.settingsStore);
  const notification = useStore(controls.activityStore, (state) => state.notification);

  return (
    <>
      <section>
        <h2>Walk</h2>
        <div className="panel-notification" data-empty={notification === null}>
          <strong>{notification?.title ?? 'No notification'}</strong>
          {notification?.body ?? 'It appears here while a walk is tracked.'}
        </div>
        <ToggleField label="GPS" value={isGpsEnabled} onChange={controls.setGpsEnabled} />
        <ToggleField
          label="Move along the route"
          value={route.isMoving}
          onChange={(isMoving) => controls.setRoute({ isMoving })}
        />
        <RangeField
          label="Speed"
          unit=" km/h"
          max={MAX_SPEED_KM_PER_HOUR}
          value={route.speedKmPerHour}
          onChange={(speedKmPerHour) => controls.setRoute({ speedKmPerHour })}
        />
        <RangeField
          label="Time scale"
          unit="×"
          max={MAX_TIME_SCALE}
          value={route.timeScale}
          onChange={(timeScale) => controls.setRoute({ timeScale })}
        />
      </section>
      <section>
        <h2>Permission outcomes</h2>
        <ChoiceField
          label="Location"
          options={LOCATION_OUTCOMES}
          value={permissionOutcomes.location}
          onChange={(location) => controls.setPermissionOutcomes({ location })}
        />
        <ChoiceField
          label="Background location"
          options={PERMISSION_OUTCOMES}
          value={permissionOutcomes.background}
          onChange={(background) => controls.setPermissionOutcomes({ background })}
        />
        <ChoiceField
          label="Notifications"
          options={PERMISSION_OUTCOMES}
          value={permissionOutcomes.notifications}
          onChange={(notifications) => controls.setPermissionOutcomes({ notifications })}
        />
      </section>
    </>
  );
}
