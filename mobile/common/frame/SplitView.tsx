import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { InsidePane } from '@/common/frame/paneContext';
import { useIsWide } from '@/utils/device/useIsWide';

interface SplitViewProps {
  list: ReactNode;
  /** Shown only in a wide window. A Screen here drops its safe areas, and its TitleBar drops Back. */
  detail: ReactNode;
  listWidth?: number;
}

/** Goes inside `<Screen wide={useIsWide()}>`. In a narrow window, push the detail's route instead. */
const SplitView = ({ list, detail, listWidth = 420 }: SplitViewProps): ReactElement => {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row">
      <View className={isWide ? 'border-r border-line' : 'flex-1'} style={isWide && { width: listWidth }}>
        {list}
      </View>
      {isWide && (
        <View className="flex-1">
          <InsidePane value>{detail}</InsidePane>
        </View>
      )}
    </View>
  );
};

export default SplitView;
