import { screen } from 'expo-router/testing-library';
import { processColor, StyleSheet } from 'react-native';

import { colourTags, mascotColors } from '@/lib/theme/colourTags';
import { palettes } from '@/lib/theme/palette';
import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { createSession, createWalk } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { runTour, TOURS } from '@/test/support/screenTours';
import { getPad, openTab, selectOption } from '@/test/support/userActions';

failOnConsoleOutput();

const { light, dark } = palettes;

/** As an unsigned ARGB integer, because styles hold strings and SVG props hold signed integers. */
function normalizeColor(color) {
  return (typeof color === 'number' ? color : processColor(color)) >>> 0;
}

function getOwnColors({ props }) {
  const { color, backgroundColor, borderColor } = StyleSheet.flatten(props.style) ?? {};
  // A native gradient alternates offsets and colours.
  const stopColors = props.gradient?.filter((_, index) => index % 2 === 1) ?? [];
  return [color, backgroundColor, borderColor, props.fill?.payload, props.stroke?.payload]
    .concat(stopColors)
    .filter((value) => value !== undefined)
    .map(normalizeColor);
}

function getColors(root) {
  return root.queryAll(() => true).flatMap(getOwnColors);
}

function findLightColors() {
  const artworkColors = [mascotColors, ...Object.values(colourTags)].flatMap(Object.values);
  const allowedColors = [...Object.values(dark), ...artworkColors];
  const renderedColors = getColors(screen.container);
  return Object.entries(light)
    .filter(([, color]) => !allowedColors.includes(color))
    .filter(([, color]) => renderedColors.includes(normalizeColor(color)))
    .map(([colorName]) => `light ${colorName}`);
}

/** The light surfaces equal the dark palette's text colours, so they need a check of their own. */
function findLightSurfaces() {
  const lightSurfaces = [light.background, light.card].map(normalizeColor);
  const lightText = [dark.foreground, dark['muted-foreground']].map(normalizeColor);
  const getStyle = (element) => StyleSheet.flatten(element.props.style) ?? {};
  function getSurface(element) {
    return element && (getStyle(element).backgroundColor ?? getSurface(element.parent));
  }
  return screen.container
    .queryAll((element) => element.type === 'Text')
    .filter((text) => lightText.includes(normalizeColor(getStyle(text).color)))
    .filter((text) => lightSurfaces.includes(normalizeColor(getSurface(text))))
    .map((text) => `light surface behind "${text.children}"`);
}

async function switchToDarkTheme() {
  await renderApp({
    data: { sessions: [createSession()], walks: [createWalk()] },
    route: '/settings',
  });
  expect(findLightColors()).toEqual(expect.arrayContaining(['light border', 'light muted']));
  await selectOption('Dark');
}

test.each(TOURS)('check 12: after a switch to Dark, no light colour is in %s', async (_, tour) => {
  const findViolations = () => [...findLightColors(), ...findLightSurfaces()];

  expect(await runTour(tour, { theme: 'dark' }, findViolations)).toEqual([]);
});

test('check 12: the clicker pad takes the dark palette', async () => {
  await switchToDarkTheme();

  await openTab('Clicker');

  const padColors = [dark['pad-start'], dark['pad-end'], dark['disc-start'], dark['disc-end']];
  expect(getColors(getPad())).toEqual(expect.arrayContaining(padColors.map(normalizeColor)));
});

test('check 12: both charts take the dark palette', async () => {
  await switchToDarkTheme();

  await openTab('History');

  const charts = screen.getAllByLabelText(/^Chart from/).map((overlay) => overlay.parent);
  const matchChartColors = (barColor) =>
    expect.arrayContaining([barColor, dark.border, dark['muted-foreground']].map(normalizeColor));
  expect(charts.map(getColors)).toEqual([
    matchChartColors(dark.primary),
    matchChartColors(dark.walk),
  ]);
});
