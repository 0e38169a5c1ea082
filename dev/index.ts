// First, because it removes the launch parameters before expo-router reads the address.
import { launchUrl } from './launchUrl';

import './preview.css';

import { registerRootComponent } from 'expo';

import { registerApp } from '@/registerApp';

import { parseLaunchOptions } from './launchOptions';
import { CONTROLS_READY_EVENT, createPreviewControls } from './previewControls';
import { applyLaunchOptions } from './scenarios/applyLaunchOptions';
import { createPreviewServices } from './services/createPreviewServices';
import { PreviewShell } from './shell/PreviewShell';

const MIN_SHELL_WIDTH_PX = 880;

async function startApp() {
  await applyLaunchOptions(parseLaunchOptions(launchUrl));
  const services = await createPreviewServices();
  window.clickwagPreview = createPreviewControls(services);
  window.frameElement?.dispatchEvent(new Event(CONTROLS_READY_EVENT));
  registerApp(services);
}

if (window.top === window && window.innerWidth >= MIN_SHELL_WIDTH_PX) {
  registerRootComponent(PreviewShell);
} else {
  void startApp();
}
