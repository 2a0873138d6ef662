// The renderer's native half, after FabricUIManager.js and NativeDOM.js in react-native.
import { noEffect } from '../engine/AppProcess';
import { nativeState } from '../engine/Realm';
import type { Callback } from '../engine/Realm';
import type { Props, Rect, ShadowNode, View } from './View';
import type { ViewTree } from './ViewTree';

export const ROOT_TAG = 1;
const NOWHERE: Rect = { x: 0, y: 0, width: 0, height: 0 };
const UNSEEN_COMMANDS =
  /^(setTextAndSelection|set(Native)?(Value|Refreshing)|hotspotUpdate|setPressed|synchronizeFocusedInputLayout)$/;

const nodeOf = (handle: object): ShadowNode => nativeState.get(handle) as ShadowNode;

export const viewOf = (tree: ViewTree, handle: object): View | undefined =>
  tree.views.get(nodeOf(handle).tag);

export const runCommand = (tree: ViewTree, handle: object, command: string, args: number[] = []): void => {
  const view = viewOf(tree, handle);
  if (!view || UNSEEN_COMMANDS.test(command)) return;
  if (command === 'scrollTo') tree.scroll(view, args[0] ?? 0, args[1] ?? 0);
  else if (command === 'scrollToEnd') tree.scroll(view, Infinity, Infinity);
  else if (command === 'focus') tree.send(view, 'topFocus');
  else if (command === 'blur') tree.send(view, 'topBlur');
  else tree.app.report(`The command ${command} of ${view.name} has no stand-in.`);
};

/** What a ref to a view can do. */
export const elementMethods = (tree: ViewTree): object => {
  const rectOf = (handle: object): Rect => viewOf(tree, handle)?.rect ?? NOWHERE;
  const listed = ({ x, y, width, height }: Rect): number[] => [x, y, width, height];
  return {
    linkRootNode: (tag: number) => tree.app.realm.object({ tag }),
    isConnected: (handle: object) => !!viewOf(tree, handle),
    getBoundingClientRect: (handle: object) => listed(rectOf(handle)),
    measureInWindow: (handle: object, answer: Callback) => answer(...listed(rectOf(handle))),
    measure: (handle: object, answer: Callback) =>
      answer(...listed(viewOf(tree, handle)?.frame ?? NOWHERE), rectOf(handle).x, rectOf(handle).y),
    measureLayout: (handle: object, ancestor: object, _fail: Callback, answer: Callback) => {
      const [rect, origin] = [rectOf(handle), rectOf(ancestor)];
      answer(rect.x - origin.x, rect.y - origin.y, rect.width, rect.height);
    },
    setNativeProps: (handle: object, props: Props) => {
      const view = viewOf(tree, handle);
      if (view) tree.setDirectly(view, props);
    },
  };
};

export const installFabric = (tree: ViewTree): void => {
  const { app } = tree;
  const handleFor = (node: ShadowNode): object => app.realm.object(node);
  const clone = (handle: object, children?: object[], props?: Props): object => {
    const node = nodeOf(handle);
    return handleFor({
      ...node,
      props: props ? { ...node.props, ...props } : node.props,
      children: children?.map(nodeOf) ?? node.children,
    });
  };

  const nativeFabricUIManager = app.strict('FabricUIManager', {
    ...elementMethods(tree),
    ...noEffect('setIsJSResponder', 'sendAccessibilityEvent', 'configureNextLayoutAnimation'),
    createNode: (tag: number, name: string, _root: number, props: Props | null, fiber: unknown) =>
      handleFor({ tag, name, props: props ?? {}, children: [], fiber }),
    cloneNodeWithNewProps: (handle: object, props: Props) => clone(handle, undefined, props),
    cloneNodeWithNewChildren: (handle: object) => clone(handle, []),
    cloneNodeWithNewChildrenAndProps: (handle: object, props: Props) => clone(handle, [], props),
    appendChild: (parent: object, child: object) => nodeOf(parent).children.push(nodeOf(child)),
    createChildSet: (): object[] => [],
    appendChildToSet: (set: object[], child: object) => set.push(child),
    completeRoot: (tag: number, set: object[]) =>
      tree.commit({ tag, name: 'RootView', props: {}, children: set.map(nodeOf), fiber: null }),
    findShadowNodeByTag_DEPRECATED: (tag: number) => {
      const view = tree.views.get(tag);
      return view ? handleFor(view.node) : null;
    },
    dispatchCommand: runCommand.bind(null, tree),
    registerEventHandler: (dispatch: ViewTree['dispatch']) => (tree.dispatch = dispatch),
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
  });
  app.realm.define({ nativeFabricUIManager });
};
