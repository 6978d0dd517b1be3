import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const MIN_TARGET_SIZE = 48;
const MAX_UNSCALED_TEXT_LENGTH = 3;
const CHECKED_ROLES = ['checkbox', 'radio', 'switch'];
const TRANSLATION_KEY = /^[a-z][\w-]*([.:][a-z]\w*){2,}$|\{\{\w+\}\}/;

function findControlProblems({ type, props }): string[] {
  const label = props['aria-label'] ?? props.accessibilityLabel;
  const role = props.role ?? props.accessibilityRole;
  const style = StyleSheet.flatten(props.style) ?? {};
  const isInput = type === 'TextInput';
  return [
    !label && `A ${role ?? type} has no accessibility label`,
    !role && !isInput && `Control "${label}" has no role`,
    (style.minHeight ?? style.height ?? 0) < MIN_TARGET_SIZE &&
      `Control "${label}" declares no ${MIN_TARGET_SIZE}-point target`,
    CHECKED_ROLES.includes(role) &&
      props.accessibilityState?.checked === undefined &&
      `Control "${label}" has no checked state`,
  ].filter(Boolean);
}

export function findTreeProblems(node, isInsideText = false, isHidden = false): string[] {
  if (typeof node === 'string') {
    if (!isInsideText) return [`Text "${node}" is outside <Text>`];
    return TRANSLATION_KEY.test(node)
      ? [`Text "${node}" is an untranslated key or placeholder`]
      : [];
  }
  if (!node) return [];
  if (Array.isArray(node))
    return node.flatMap(child => findTreeProblems(child, isInsideText, isHidden));

  const { type, props, children } = node;
  const isNodeHidden =
    isHidden || Boolean(props['aria-hidden'] || props.accessibilityElementsHidden);
  const isControl = type === 'TextInput' || (type === 'View' && props.onClick && props.accessible);
  return [
    ...(isControl && !isNodeHidden ? findControlProblems(node) : []),
    ...findTreeProblems(children, type === 'Text', isNodeHidden),
  ];
}

/** Only an icon, initials or a badge's count may ignore the system font scale. */
export function findFontScaleProblems(node): string[] {
  if (!node || typeof node === 'string') return [];
  if (Array.isArray(node)) return node.flatMap(findFontScaleProblems);
  const { type, props, children } = node;
  if (type !== 'Text') return findFontScaleProblems(children);
  const text = (children ?? []).filter(child => typeof child === 'string').join('');
  if (text.length <= MAX_UNSCALED_TEXT_LENGTH) return [];
  return [
    props.allowFontScaling === false && `Text "${text}" ignores the font scale`,
    StyleSheet.flatten(props.style)?.height !== undefined && `Text "${text}" has a fixed height`,
  ].filter(Boolean);
}

/** Fails on faults that crash a phone or block a screen reader, and that the preview hides. */
export function checkRenderedTree() {
  expect(findTreeProblems(screen.toJSON())).toEqual([]);
}
