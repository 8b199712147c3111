import Network from 'lucide-react-native/icons/network';
import type { ReactElement } from 'react';
import { ArchivableEditorPage } from '../../../common/ui';
import { SpreadsheetActions } from '../../spreadsheets/components/SpreadsheetActions';
import { DepartmentEditor } from '../components/DepartmentEditor';
import { DepartmentRow } from '../components/DepartmentRow';
import { useDepartmentList } from '../hooks/useDepartments';

export function DepartmentsScreen(): ReactElement {
  return (
    <ArchivableEditorPage
      title="Departments"
      searchLabel="Search departments"
      addLabel="Add department"
      useRows={useDepartmentList}
      actions={<SpreadsheetActions kind="departments" />}
      empty={{
        icon: Network,
        title: 'No departments yet',
        advice: 'Add one for each team or region that has its own budget or approvers.',
      }}
      row={(department, open) => <DepartmentRow department={department} onPress={open} />}
      editor={(department, close) => <DepartmentEditor department={department} onClose={close} />}
    />
  );
}
