import { setTimeout as sleep } from 'node:timers/promises';

import { launch } from '../engine/launch';
import { isControl, isInReach, matches, nameOf, presented, touchable } from '../views/queries';
import type { Wording } from '../views/queries';
import { isModal, isScrollView, isSwitch, isTextInput } from '../views/View';
import type { View } from '../views/View';
import type { ViewTree } from '../views/ViewTree';
import { Device } from './Device';

const PATIENCE_MS = 30_000;
const POLL_MS = 25;
/** The app ignores a tap that follows another sooner than a person could have read the screen. */
const READING_MS = 1000;

const linkTo = (route: string): string => `studentcareer:/${route}`;

/** A device in somebody's hand. Each action waits for its target. */
export class Phone extends Device {
  private running?: ViewTree;

  /** Starts the app afresh, by its icon or by a link to a route. */
  async start(route?: string): Promise<void> {
    this.quit();
    this.calls.length = 0;
    this.running = await launch(this, route ? linkTo(route) : null);
  }

  /** Ends the app without warning, as the system does. */
  quit(): void {
    this.running?.app.loop.stop();
    this.running?.unmount();
    this.running = undefined;
    this.network.dropConnections();
  }

  /** Follows a link while the app runs, and waits for another screen to come up. */
  async open(route: string): Promise<void> {
    const topScreen = (): View | undefined => this.views().findLast(({ name }) => name === 'RNSScreen');
    const before = topScreen();
    this.tree.app.emit('url', { url: linkTo(route) });
    await this.waitFor(`The screen ${route}`, () => topScreen() !== before);
  }

  /** Every text and label in reach. */
  read(): string[] {
    return this.views()
      .filter((view) => nameOf(view) && isInReach(view))
      .map(nameOf);
  }

  /** The kinds of the controls to which a screen reader can give no name. */
  unnamedControls(): string[] {
    return this.views()
      .filter(
        (view) => isControl(view) && !presented(view).some((part) => /[\p{L}\p{N}]/u.test(nameOf(part))),
      )
      .map(({ name }) => name);
  }

  shows(wording: Wording): boolean {
    return this.read().some((name) => matches(name, wording));
  }

  async see(wording: Wording): Promise<void> {
    await this.waitFor(String(wording), () => this.shows(wording));
  }

  async seeNo(wording: Wording): Promise<void> {
    await this.waitFor(`The end of ${wording}`, () => !this.shows(wording));
  }

  async tap(wording: Wording, { hold = false } = {}): Promise<void> {
    await this.pause(READING_MS);
    const view = await this.find(wording);
    const { x, y, width, height } = view.rect;
    const touch = {
      identifier: 0,
      target: view.node.tag,
      pageX: x + width / 2,
      pageY: y + height / 2,
      timestamp: this.tree.app.loop.now(),
    };
    this.tree.send(view, 'topTouchStart', { ...touch, changedTouches: [touch], touches: [touch] });
    if (hold) await this.pause(READING_MS);
    this.tree.send(view, 'topTouchEnd', { ...touch, changedTouches: [touch], touches: [] });
    await this.pause(0);
  }

  /** Replaces what a field holds. `submit` then presses the keyboard's return key. */
  async type(label: Wording, text: string, { submit = false } = {}): Promise<void> {
    const field = await this.find(label, isTextInput);
    this.tree.send(field, 'topFocus');
    this.tree.send(field, 'topChange', { text, eventCount: Number(field.props.mostRecentEventCount) + 1 });
    await this.waitFor(`The text in ${label}`, () => field.text === text);
    if (!submit) return;
    this.tree.send(field, 'topSubmitEditing', { text });
    this.tree.send(field, 'topBlur');
  }

  async toggle(label: Wording): Promise<void> {
    const view = await this.find(label, isSwitch);
    this.tree.send(view, 'topChange', { value: !(view.props.value ?? view.props.on) });
  }

  /** Picks from a menu or an alert. Android's menus are drawn by the app. */
  async choose(wording: Wording): Promise<void> {
    await this.pause(READING_MS);
    await this.waitFor(String(wording), () => this.dialog ?? this.shows(wording));
    if (!this.dialog) return this.tap(wording);
    const { choices, choose } = this.dialog;
    const index = choices.findIndex((choice) => matches(choice, wording));
    if (index < 0) throw new Error(`${wording} is not among ${choices.join(', ')}`);
    this.dialog = undefined;
    this.tree.app.loop.post(() => choose(index));
  }

  /** Scrolls the tallest list down, a screenful at a time, until it has drawn this. */
  async scrollTo(wording: Wording): Promise<void> {
    await this.waitFor(String(wording), () => {
      if (this.shows(wording)) return true;
      const [list] = this.views()
        .filter(isScrollView)
        .sort((a, b) => b.frame.height - a.frame.height);
      if (list) this.tree.scroll(list, 0, list.scrolled.y + list.frame.height / 2);
    });
  }

  /** Android's back button, or the swipe from the edge on iOS. */
  async back(): Promise<void> {
    const modal = this.views().findLast(isModal);
    const stack = this.views().findLast(
      ({ name, children }) => name === 'RNSScreenStack' && children.length > 1,
    );
    const top = stack?.children.at(-1);
    if (this.platform === 'ios') {
      if (top && !modal) this.tree.send(top, 'topDismissed', { dismissCount: 1 });
    } else if (modal) this.tree.send(modal, 'topRequestClose');
    else this.tree.app.emit('hardwareBackPress', { timeStamp: this.tree.app.loop.now() });
    await this.pause(0);
  }

  /** Waits for a call to a native method, and gives its first argument. */
  async callTo(name: string): Promise<unknown> {
    await this.waitFor(`A call to ${name}`, () => this.callsTo(name).length > 0);
    return this.callsTo(name).at(-1);
  }

  /** Waits until the server has answered every request. */
  async settle(): Promise<void> {
    await this.pause(READING_MS);
    await this.waitFor('The last answer', () => this.network.awaited === 0);
  }

  /** Moves the phone's clock ahead, and lets the app do what has fallen due. */
  async pause(milliseconds: number): Promise<void> {
    const { loop } = this.tree.app;
    await loop.deliver(Promise.resolve());
    loop.skip(milliseconds);
    await loop.deliver(Promise.resolve());
  }

  private get tree(): ViewTree {
    if (!this.running) throw new Error('The app is not running.');
    return this.running;
  }

  private views(select = presented): View[] {
    return this.tree.root ? select(this.tree.root) : [];
  }

  /** Of several, the last, which is drawn on top. */
  private find(wording: Wording, isKind: (view: View) => boolean = () => true): Promise<View> {
    return this.waitFor(`A control named ${wording}`, () =>
      this.views(touchable).findLast((view) => isKind(view) && matches(nameOf(view), wording)),
    );
  }

  private async waitFor<Found>(what: string, look: () => Found | false | undefined): Promise<Found> {
    for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await sleep(POLL_MS)) {
      if (this.faults.size > 0) throw new Error([...this.faults].join('\n\n'));
      const found = look();
      if (found) return found;
    }
    throw new Error(
      `${what} did not come. The phone shows:\n${this.read().join(' | ')}\n${this.log.join('\n')}`,
    );
  }
}
