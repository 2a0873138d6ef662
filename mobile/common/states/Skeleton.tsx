import type { ReactElement } from 'react';
import { View } from 'react-native';

interface SkeletonProps {
  shape?: 'rows' | 'cards' | 'text';
  count?: number;
  /** Without the gutter, inside a container that has one. */
  bare?: boolean;
  /** For one that waits out of sight, where its pulse would cost a browser work in every frame. */
  still?: boolean;
}

const SHAPES = {
  rows: (
    <View className="flex-row items-center gap-3 py-3.5">
      <View className="h-11 w-11 rounded-xl bg-line" />
      <View className="flex-1 gap-2.5">
        <View className="h-3.5 w-3/5 rounded-md bg-line" />
        <View className="h-3 w-2/5 rounded-md bg-line" />
      </View>
    </View>
  ),
  cards: <View className="mb-2.5 h-28 rounded-2xl bg-line" />,
  text: (
    <View className="gap-2.5 py-3">
      <View className="h-4 w-2/5 rounded-md bg-line" />
      <View className="h-3 rounded-md bg-line" />
      <View className="h-3 w-4/5 rounded-md bg-line" />
    </View>
  ),
};

const Skeleton = ({ shape = 'rows', count = 5, bare, still }: SkeletonProps): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading"
    className={`overflow-hidden ${still ? '' : 'web:motion-safe:animate-pulse'} ${bare ? '' : 'px-5'}`}
  >
    {Array.from({ length: count }, (_unused, index) => (
      <View key={index}>{SHAPES[shape]}</View>
    ))}
  </View>
);

export default Skeleton;
