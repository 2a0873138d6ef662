import type { ReactElement } from 'react';

import type { ReadState } from '@/api/readState';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';

interface LoadedProps<Data> {
  title: string;
  read: ReadState<Data>;
  /** A whole screen, such as a form that needs its values before it can start. */
  children: (data: Data) => ReactElement;
}

const Loaded = <Data,>({ title, read, children }: LoadedProps<Data>): ReactElement =>
  read.data === undefined ? (
    <Screen scroll header={<TitleBar title={title} backTo="/console" />}>
      <ReadView read={read}>{() => null}</ReadView>
    </Screen>
  ) : (
    children(read.data)
  );

export default Loaded;
