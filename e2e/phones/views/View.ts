import type { Node as YogaNode } from 'yoga-layout';

export type Props = Record<string, unknown>;

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** What React commits. A node never changes: an update brings a copy with the same tag. */
export interface ShadowNode {
  tag: number;
  name: string;
  props: Props;
  children: ShadowNode[];
  /** React's own object, to which events are addressed. */
  fiber: unknown;
}

export const isModal = ({ name }: View): boolean => name.endsWith('ModalHostView');
export const isScrollView = ({ name }: View): boolean => name.endsWith('ScrollView');
export const isText = ({ name }: View): boolean => /^RCT(Selectable)?Text$/.test(name);
export const isTextInput = ({ name }: View): boolean => name.includes('TextInput');
export const isSwitch = ({ name }: View): boolean => name.endsWith('Switch');

const textOf = ({ props, children }: ShadowNode): string =>
  typeof props.text === 'string' ? props.text : children.map(textOf).join('');

/** A mounted view. */
export class View {
  parent?: View;
  children: View[] = [];
  /** Set past React, as by an animation. */
  directProps: Props = {};
  props: Props = {};
  /** Within the parent. */
  frame: Rect = { x: 0, y: 0, width: 0, height: 0 };
  reportedFrame?: Rect;
  scrolled = { x: 0, y: 0 };

  constructor(
    public node: ShadowNode,
    readonly box: YogaNode,
  ) {}

  get name(): string {
    return this.node.name;
  }

  get text(): string {
    return textOf(this.node);
  }

  /** Itself and what holds it, up to its window. A modal is a window of its own. */
  get lineage(): View[] {
    return isModal(this) ? [] : [this, ...(this.parent?.lineage ?? [])];
  }

  /** Within its window. Of transforms, only translations count. */
  get rect(): Rect {
    const rect = { ...this.frame, x: 0, y: 0 };
    for (const { frame, props, parent } of this.lineage) {
      rect.x += frame.x - (parent?.scrolled.x ?? 0);
      rect.y += frame.y - (parent?.scrolled.y ?? 0);
      for (const { translateX = 0, translateY = 0 } of (props.transform ?? []) as Record<string, number>[]) {
        rect.x += translateX;
        rect.y += translateY;
      }
    }
    return rect;
  }
}
