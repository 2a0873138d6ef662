import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Script } from 'node:vm';

import type { Device, Platform } from '../device/Device';
import { installModules } from '../modules/registry';
import { installFabric, ROOT_TAG } from '../views/fabric';
import { ViewTree } from '../views/ViewTree';
import { AppProcess } from './AppProcess';

const BUNDLES = join(__dirname, '../../../mobile/.cache/phones/_expo/static/js');
const ERROR_LEVEL = 3;

const compiled: Partial<Record<Platform, Script>> = {};

const bundleFor = (platform: Platform): Script => {
  const filename = join(BUNDLES, platform, ...readdirSync(join(BUNDLES, platform)));
  return (compiled[platform] ??= new Script(readFileSync(filename, 'utf8'), { filename }));
};

/** Starts the release bundle as React Native's bridgeless host does. `link` is the address that opened the app. */
export const launch = async (device: Device, link: string | null): Promise<ViewTree> => {
  const app = new AppProcess(device);
  const tree = new ViewTree(app, (await import('yoga-layout')).default);
  app.realm.define({
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    RN$handleException: (error: unknown) => {
      app.report(error);
      return true;
    },
    nativeLoggingHook: (message: string, level: number) =>
      level === ERROR_LEVEL ? app.report(message) : device.log.push(message),
  });
  installFabric(tree);
  installModules(tree, link);

  app.realm.evaluate(bundleFor(device.platform));
  app.realm.evaluate(
    `RN$AppRegistry.runApplication('main', { rootTag: ${ROOT_TAG}, initialProps: {}, fabric: true })`,
  );
  return tree;
};
