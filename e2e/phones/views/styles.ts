// Hands a view's style to Yoga, the layout engine of React Native.
import type { MeasureFunction, Yoga } from 'yoga-layout/load';

import { SCREEN } from '../device/Device';
import { isModal, isSwitch, isText, isTextInput } from './View';
import type { Props, View } from './View';

const LENGTH = /^(flex(Grow|Shrink|Basis)?|width|height|(min|max)(Width|Height)|aspectRatio)$/;
const SPACING = /^(margin|padding|border)(Top|Right|Bottom|Left|Start|End|Horizontal|Vertical)?(?:Width)?$/;
const OFFSET = /^(top|right|bottom|left|start|end)$/;
const GUTTERS: Record<string, string> = { gap: 'all', rowGap: 'row', columnGap: 'column' };

/** The styles whose value is a word, and the start of that word's constant in Yoga. */
const KEYWORDS: Record<string, string> = {
  alignContent: 'ALIGN',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  display: 'DISPLAY',
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  justifyContent: 'JUSTIFY',
  overflow: 'OVERFLOW',
  position: 'POSITION_TYPE',
};

/** What the system decides itself. */
const systemStyle = (view: View): Props => {
  if (isModal(view)) return { position: 'absolute', width: SCREEN.width, height: SCREEN.height };
  return isSwitch(view) ? { width: 51, height: 31 } : {};
};

/** There are no fonts here, so each letter is taken to be half as wide as it is high. */
const measureText =
  (view: View): MeasureFunction =>
  (room) => {
    const { fontSize, lineHeight, numberOfLines } = view.props as Record<string, number | null | undefined>;
    const size = fontSize ?? 14;
    const length = (view.text.length * size) / 2;
    const width = room > 0 ? Math.min(length, room) : length;
    const lines = Math.min(Math.ceil(length / width) || 1, numberOfLines || Infinity);
    return { width, height: lines * (lineHeight ?? size * 1.2) };
  };

export const applyStyle = (yoga: Yoga, view: View): void => {
  const style = yoga.Node.create();
  const set = (name: string, ...args: unknown[]): void =>
    Reflect.get(style, `set${name.charAt(0).toUpperCase()}${name.slice(1)}`).apply(style, args);
  const constant = (kind: string, word: unknown): unknown =>
    Reflect.get(
      yoga,
      `${kind}_${String(word).replace('nowrap', 'no-wrap').replaceAll('-', '_').toUpperCase()}`,
    );

  for (const [name, value] of Object.entries({ ...view.props, ...systemStyle(view) })) {
    if (value == null) continue;
    const [, spacing, edge = 'all'] = SPACING.exec(name) ?? [];
    if (spacing) set(spacing, constant('EDGE', edge), value);
    else if (LENGTH.test(name)) set(name, value);
    else if (OFFSET.test(name)) set('position', constant('EDGE', name), value);
    else if (name === 'inset') set('position', yoga.EDGE_ALL, value);
    else if (GUTTERS[name]) set('gap', constant('GUTTER', GUTTERS[name]), value);
    else if (KEYWORDS[name])
      set(name === 'position' ? 'positionType' : name, constant(KEYWORDS[name], value));
  }
  view.box.copyStyle(style);
  style.free();

  if (isText(view) || isTextInput(view)) {
    view.box.setMeasureFunc(measureText(view));
    view.box.markDirty();
  }
};
