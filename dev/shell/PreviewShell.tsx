import './panel.css';
import './shell.css';

import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { useCallback, useState } from 'react';

import { launchUrl } from '../launchUrl';
import { CONTROLS_READY_EVENT, type PreviewControls } from '../previewControls';
import { DataPanel } from './DataPanel';
import { DevicePanel } from './DevicePanel';
import { PhoneFrame } from './PhoneFrame';
import { WalkPanel } from './WalkPanel';

/** The app runs in an iframe, so that its portals and window dimensions are those of a phone. */
export function PreviewShell() {
  useFonts({ Figtree_500Medium, Figtree_700Bold });
  const [launch, setLaunch] = useState({ url: launchUrl.href, count: 0 });
  const [controls, setControls] = useState<PreviewControls | null>(null);

  const connectFrame = useCallback((frame: HTMLIFrameElement | null) => {
    frame?.addEventListener(CONTROLS_READY_EVENT, () => {
      if (!frame.contentWindow) return;
      window.clickwagPreview = frame.contentWindow.clickwagPreview;
      // Browser tests need a phone that stands still, but a person expects the distance to grow.
      window.clickwagPreview.setRoute({ isMoving: true });
      setControls(window.clickwagPreview);
    });
  }, []);

  function launchApp(query: string) {
    setLaunch({ url: `/${query}`, count: launch.count + 1 });
  }

  return (
    <div className="shell">
      <PhoneFrame controls={controls}>
        <iframe key={launch.count} ref={connectFrame} src={launch.url} title="Clickwag" />
      </PhoneFrame>
      <aside className="panel" aria-label="Preview controls">
        <header>
          <h1>Clickwag preview</h1>
          <p>The real app on a simulated phone. Its data stays in this browser.</p>
        </header>
        <DataPanel onLaunch={launchApp} />
        {controls && <WalkPanel controls={controls} />}
        {controls && <DevicePanel controls={controls} onLaunch={launchApp} />}
      </aside>
    </div>
  );
}
