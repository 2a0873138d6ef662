import type { ReactElement } from 'react';

import { openPrivateFile } from '@/api/media';
import Row from '@/common/content/Row';
import { attempt } from '@/utils/input/useAction';

interface PrivateFileRowProps {
  title: string;
  /** A /media path, such as a CV's. */
  url: string;
}

const PrivateFileRow = ({ title, url }: PrivateFileRowProps): ReactElement => (
  <Row
    bare
    chevron
    icon="document-text-outline"
    title={title}
    onPress={() => attempt(() => openPrivateFile(url))}
  />
);

export default PrivateFileRow;
