import { isDeepStrictEqual } from 'node:util';
import type { Yoga } from 'yoga-layout/load';

import { SAFE_AREA, SCREEN } from '../device/Device';
import type { AppProcess } from '../engine/AppProcess';
import { applyStyle } from './styles';
import { isText, isTextInput, View } from './View';
import type { Props, ShadowNode } from './View';

/** Mounts what React commits, lays it out, and sends the events that follow from that. */
export class ViewTree {
  readonly views = new Map<number, View>();
  root?: View;
  dispatch?: (fiber: unknown, type: string, payload: unknown) => void;

  constructor(
    readonly app: AppProcess,
    private readonly yoga: Yoga,
  ) {}

  commit(root: ShadowNode): void {
    this.root = this.mount(root);
    this.layOut();
  }

  /** `type` is as in `topLayout`. */
  send({ node }: View, type: string, payload: object = {}): void {
    this.app.loop.post(() => {
      if (this.views.has(node.tag))
        this.dispatch?.(node.fiber, type, this.app.realm.adopt({ target: node.tag, ...payload }));
    });
  }

  setDirectly(view: View, props: Props): void {
    Object.assign(view.directProps, props);
    this.restyle(view);
    this.layOut();
  }

  scroll(view: View, x: number, y: number): void {
    const contentSize = view.children.at(-1)?.frame ?? view.frame;
    const within = (offset: number, side: 'width' | 'height'): number =>
      Math.max(0, Math.min(offset, contentSize[side] - view.frame[side]));
    view.scrolled = { x: within(x, 'width'), y: within(y, 'height') };
    this.send(view, 'topScroll', {
      contentOffset: view.scrolled,
      contentSize,
      layoutMeasurement: view.frame,
    });
  }

  /** Yoga's memory is not collected by itself. */
  unmount(view = this.root): void {
    if (!view) return;
    for (const child of view.children) this.unmount(child);
    this.views.delete(view.node.tag);
    view.box.free();
  }

  private mount(node: ShadowNode): View {
    const known = this.views.get(node.tag);
    if (known?.node === node) return known;
    if (node.name === 'RCTRawText')
      this.app.report(`"${node.props.text}" is outside a Text, so no phone draws it.`);

    const view = known ?? new View(node, this.yoga.Node.create());
    const holdsText = isText(view) || isTextInput(view);
    const changed = holdsText || known?.node.props !== node.props;
    this.views.set(node.tag, view);
    view.node = node;
    if (changed) this.restyle(view);
    if (!holdsText)
      this.setChildren(
        view,
        node.children.map((child) => this.mount(child)),
      );
    if (!known && node.name === 'RNCSafeAreaProvider') this.send(view, 'topInsetsChange', SAFE_AREA);
    return view;
  }

  private restyle(view: View): void {
    view.props = { ...view.node.props, ...view.directProps };
    applyStyle(this.yoga, view);
  }

  private setChildren(parent: View, children: View[]): void {
    const before = parent.children;
    if (before.length === children.length && before.every((child, index) => child === children[index]))
      return;
    for (const child of before) {
      parent.box.removeChild(child.box);
      if (!children.includes(child)) this.unmount(child);
    }
    parent.children = children;
    children.forEach((child, index) => {
      child.parent = parent;
      parent.box.insertChild(child.box, index);
    });
  }

  private layOut(): void {
    if (!this.root) return;
    this.root.box.calculateLayout(SCREEN.width, SCREEN.height);
    this.readFrames(this.root);
  }

  private readFrames(view: View): void {
    if (!view.box.hasNewLayout()) return;
    view.box.markLayoutSeen();
    const { left: x, top: y, width, height } = view.box.getComputedLayout();
    view.frame = { x, y, width: width || 0, height: height || 0 };
    if (view.props.onLayout && !isDeepStrictEqual(view.frame, view.reportedFrame)) {
      view.reportedFrame = view.frame;
      this.send(view, 'topLayout', { layout: view.frame });
    }
    for (const child of view.children) this.readFrames(child);
  }
}
