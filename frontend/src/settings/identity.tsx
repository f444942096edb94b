import { dotted, type Role } from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/badge';
import { fill, Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { useAppSelector, useCurrentBranch, useWorkspace } from '@/src/hooks/workspace';
import { selectRoleInBranch } from '@/src/store/select-directory';
import { space } from '@/src/theme';

const ROLE_NAMES: Record<Role, string> = { clerk: 'Clerk', supervisor: 'Supervisor', admin: 'Admin' };

/** Who is signed in, with their role in the current branch. */
export function Identity({ compact, testID }: { compact?: boolean; testID?: string }): ReactElement {
  const workspace = useWorkspace();
  const branch = useCurrentBranch();
  const { name, email } = useAppSelector((state) => state.directory.profile?.user) ?? workspace.user;
  const role = useAppSelector((state) => branch && selectRoleInBranch(state, branch.id));
  return (
    <Row testID={testID} style={styles.identity}>
      <Badge text={[...name][0]?.toUpperCase()} size={compact ? 34 : 44} />
      <View style={fill}>
        <Text variant="rowTitle" numberOfLines={compact ? 1 : undefined}>
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {dotted(role && ROLE_NAMES[role], !compact && email)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center', gap: space.md } });
