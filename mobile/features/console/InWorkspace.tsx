import type { Workspace } from '@student-career/contract/console/workspace';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { useWorkspace } from '@/api/console';
import Loaded from '@/features/console/Loaded';

interface InWorkspaceProps {
  title: string;
  children: (workspace: Workspace) => ReactElement;
}

/** For a screen about the console's organisation. With none, it leads to where one is claimed. */
const InWorkspace = (props: InWorkspaceProps): ReactElement => {
  const read = useWorkspace();
  return useMe().orgId ? <Loaded read={read} {...props} /> : <Redirect href="/console" />;
};

export default InWorkspace;
