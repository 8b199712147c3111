import UsersIcon from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { Chips, EditorPage, optionsOf } from '../../../common/ui';
import { SpreadsheetActions } from '../../spreadsheets/components/SpreadsheetActions';
import { UserDialog } from '../components/UserDialog';
import { UserRow } from '../components/UserRow';
import { useUsers } from '../hooks/useUsers';
import type { UserGroup } from '../services/userQueries';

const GROUPS = optionsOf<UserGroup>({
  all: 'All',
  orderer: 'Orderers',
  approver: 'Approvers',
  admin: 'Administrators',
  invited: 'Not joined',
  disabled: 'Disabled',
});

export function UsersScreen(): ReactElement {
  const [group, setGroup] = useState<UserGroup>('all');
  return (
    <EditorPage
      title="Users"
      searchLabel="Search by name or email"
      addLabel="Invite user"
      actions={<SpreadsheetActions kind="users" />}
      filters={<Chips label="Show" scrolls options={GROUPS} value={group} onChange={setGroup} />}
      useRows={function useRows(search) {
        return useUsers(group, search);
      }}
      row={(user, open) => <UserRow user={user} onPress={open} />}
      editor={(user, close) => <UserDialog user={user} onClose={close} />}
      empty={{ icon: UsersIcon, title: 'Nobody here', advice: 'Choose All to see everyone.' }}
    />
  );
}
