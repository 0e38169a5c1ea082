import { LAUNCH_PARAMETER_NAMES } from './launchOptions';

/** The address as it was opened, with its launch parameters. */
export const launchUrl = new URL(window.location.href);

// At module scope, because expo-router reads the address when it is imported.
const routeUrl = new URL(launchUrl);
LAUNCH_PARAMETER_NAMES.forEach((name) => routeUrl.searchParams.delete(name));
window.history.replaceState(null, '', routeUrl);
