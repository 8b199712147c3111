import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROLE_NAMES, type User } from '../../../../domain/users/user';
import { dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { ListRow, Pill, Row, Txt } from '../../../common/ui';
import { corner, makeStyles } from '../../../theme';
import { useDepartment } from '../../departments/hooks/useDepartments';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(/\s+/).map(word => [...word][0] ?? '');
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export function UserRow({ user, onPress }: { user: User; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { narrow } = useLayout();
  const department = useDepartment(user.departmentId).data;
  const role = ROLE_NAMES[user.role];
  return (
    <ListRow
      title={user.displayName}
      subtitle={dotted(narrow ? role : user.email, department?.name)}
      onPress={onPress}
      before={
        <View aria-hidden style={styles.initials}>
          <Txt kind="label" ink="brandText">
            {initialsOf(user.displayName)}
          </Txt>
        </View>
      }
      after={
        <Row gap="sm">
          {!user.active && <Pill label="Disabled" mood="danger" />}
          {user.active && user.invited && <Pill label="Invited" mood="caution" />}
          {!narrow && <Pill label={role} mood={user.role === 'orderer' ? 'neutral' : 'info'} />}
        </Row>
      }
    >
      {user.active && user.role === 'orderer' && user.departmentId === null && (
        <Txt kind="small" ink="caution">
          Needs a department to order
        </Txt>
      )}
    </ListRow>
  );
}

const useStyles = makeStyles(theme => ({
  initials: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: theme.brandTint,
  },
}));
