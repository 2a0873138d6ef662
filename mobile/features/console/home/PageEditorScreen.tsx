import type { ReactElement } from 'react';

import PageEditor from '@/features/console/home/PageEditor';
import InWorkspace from '@/features/console/InWorkspace';

const PageEditorScreen = (): ReactElement => (
  <InWorkspace title="Edit page">{(workspace) => <PageEditor workspace={workspace} />}</InWorkspace>
);

export default PageEditorScreen;
