import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { PreviewControls } from '../previewControls';
import { deviceActivityStore } from '../simulatedDevice';

/** The iframe, the system bars and the bezel in shell.css, plus a margin. */
const FRAME_HEIGHT_PX = 970;

interface PhoneFrameProps {
  controls: PreviewControls | null;
  children: ReactNode;
}

export function PhoneFrame({ controls, children }: PhoneFrameProps) {
  const scale = Math.min(1, useWindowDimensions().height / FRAME_HEIGHT_PX);
  const { backgroundColor, isScreenLocked } = useStore(
    controls?.activityStore ?? deviceActivityStore,
  );

  return (
    <div className="phone" style={{ transform: `scale(${scale})` }}>
      <div className="phone-screen" style={{ backgroundColor: backgroundColor ?? undefined }}>
        <div className="phone-camera" />
        {children}
        <div className="phone-home-bar" />
        {isScreenLocked && <div className="phone-lock-screen">Screen locked</div>}
      </div>
    </div>
  );
}
