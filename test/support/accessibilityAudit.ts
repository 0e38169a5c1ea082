import { isHiddenFromAccessibility, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

type HostElement = typeof screen.container;

const MIN_TARGET_SIZE = 48;
/** The content width of a 320 pt phone, against which a percentage width is resolved. */
const MIN_CONTENT_WIDTH = 288;
/** Twice the body size: text that large needs no further scaling. */
const DISPLAY_FONT_SIZE = 32;
const UNTRANSLATED_PATTERN = /\[missing |%\{|\bundefined\b|\bNaN\b/;
const REQUIRED_STATES: Record<string, string> = {
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
};

function getText(element: HostElement | string): string {
  return typeof element === 'string' ? element : element.children.map(getText).join(' ');
}

function getLabel(element: HostElement): string {
  const { props } = element;
  return (props['aria-label'] ?? props.accessibilityLabel ?? getText(element)).trim();
}

function getRole({ props }: HostElement): string | undefined {
  return props.role ?? props.accessibilityRole;
}

function isControl(element: HostElement): boolean {
  const { type, props } = element;
  const hasHandler = props.onClick ?? props.onPress ?? props.onAccessibilityAction;
  return type === 'TextInput' || hasHandler !== undefined;
}

function resolveWidth(width: unknown): unknown {
  return typeof width === 'string' ? (parseFloat(width) / 100) * MIN_CONTENT_WIDTH : width;
}

/** Jest has no layout, so a size counts only when the style guarantees it. */
function getTargetSize({ props }: HostElement) {
  const style = StyleSheet.flatten(props.style) ?? {};
  const getLargest = (...sizes: unknown[]) =>
    Math.max(0, ...sizes.filter((size) => typeof size === 'number'));
  const getSlop = (side: string) => getLargest(props.hitSlop, props.hitSlop?.[side]);
  const width = getLargest(resolveWidth(style.width), resolveWidth(style.minWidth));
  return {
    width: width + getSlop('left') + getSlop('right'),
    height: getLargest(style.height, style.minHeight) + getSlop('top') + getSlop('bottom'),
  };
}

function auditControl(control: HostElement): string[] {
  const { type, props } = control;
  const role = getRole(control);
  const stateName = REQUIRED_STATES[role ?? ''];
  const state = stateName && (props[`aria-${stateName}`] ?? props.accessibilityState?.[stateName]);
  const { width, height } = getTargetSize(control);
  const isFillingWidth = StyleSheet.flatten(props.style)?.flexGrow > 0;
  const minSize = isFillingWidth ? height : Math.min(width, height);
  return [
    type !== 'TextInput' && role === undefined && 'has no role',
    getLabel(control) === '' && 'has no label',
    stateName !== undefined && typeof state !== 'boolean' && `has no ${stateName} state`,
    minSize < MIN_TARGET_SIZE && `has a target of ${width} × ${height} pt`,
  ].filter((violation) => violation !== false);
}

function isFontScalingDisabled({ props }: HostElement): boolean {
  const isDisplaySize = StyleSheet.flatten(props.style)?.fontSize >= DISPLAY_FONT_SIZE;
  return props.allowFontScaling === false || (props.maxFontSizeMultiplier === 1 && !isDisplaySize);
}

function auditText(element: HostElement): string[] {
  const { accessibilityHint = '', placeholder = '' } = element.props;
  const hasOwnLabel = 'aria-label' in element.props || 'accessibilityLabel' in element.props;
  const label = hasOwnLabel || element.type === 'Text' ? getLabel(element) : '';
  return [
    UNTRANSLATED_PATTERN.test(`${label} ${accessibilityHint} ${placeholder}`) && 'is untranslated',
    isFontScalingDisabled(element) && 'disables font scaling',
  ].filter((violation) => violation !== false);
}

/** Describes each violation among the elements that a screen reader can reach now. */
export function findAccessibilityViolations(): string[] {
  const elements = screen.container.queryAll((element) => !isHiddenFromAccessibility(element));
  if (!elements.some(isControl)) return ['no control is reachable'];
  return elements.flatMap((element) =>
    [...(isControl(element) ? auditControl(element) : []), ...auditText(element)].map(
      (violation) => `${getRole(element) ?? element.type} "${getLabel(element)}" ${violation}`,
    ),
  );
}
