// What somebody who holds the phone can see and reach.
import { SCREEN } from '../device/Device';
import { isModal, isScrollView, isSwitch, isText, isTextInput } from './View';
import type { View } from './View';

/** A whole label or text, or a pattern for part of one. */
export type Wording = string | RegExp;

const isHidden = ({ props }: View): boolean => props.display === 'none' || props.activityState === 0;

/** Leaves out the other tabs, and the screens under the top one. */
export const presented = (view: View): View[] => {
  if (isHidden(view)) return [];
  const children = view.name === 'RNSScreenStack' ? view.children.slice(-1) : view.children;
  return [view, ...children.flatMap(presented)];
};

/** It has a size, and is on the screen or can be scrolled there. */
export const isInReach = (view: View): boolean => {
  const { y, width, height } = (view.lineage.findLast(isScrollView) ?? view).rect;
  return view.frame.height > 0 && width > 0 && height > 0 && y < SCREEN.height && y + height > 0;
};

/** A modal takes every touch. */
export const touchable = (root: View): View[] =>
  presented(presented(root).findLast(isModal) ?? root).filter(
    (view) => isInReach(view) && !view.lineage.some(ignoresTouches),
  );

const ignoresTouches = ({ props }: View): boolean =>
  props.pointerEvents === 'none' || !!(props.accessibilityState as { disabled?: boolean } | null)?.disabled;

export const isControl = (view: View): boolean =>
  isSwitch(view) || isTextInput(view) || view.props.role === 'button';

/** What a screen reader calls it. */
export const nameOf = (view: View): string =>
  (view.props.accessibilityLabel as string | null) ?? (isText(view) ? view.text : '');

export const matches = (name: string, wording: Wording): boolean =>
  typeof wording === 'string' ? name === wording : wording.test(name);
