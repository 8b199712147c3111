import Network from 'lucide-react-native/icons/network';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Department } from '../../../../domain/departments/department';
import { formatAmount } from '../../../../domain/money/format';
import { Column, IconTile, ListRow, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';

interface Props {
  department: Department;
  onPress: () => void;
}

export function DepartmentRow({ department, onPress }: Props): ReactElement {
  const { currency } = useMembership().organisation;
  const { name, approvers, budgetAmount, budgetPeriod } = department;
  const chain = approvers.map(approver => approver.name).join(', then ');
  const absent = approvers.find(approver => !approver.available);
  return (
    <ListRow
      title={name}
      subtitle={`Approved by ${chain || 'any administrator'}`}
      before={<IconTile icon={Network} />}
      after={
        <Column gap="none" style={styles.budget}>
          <Txt kind="strong">
            {budgetAmount === null ? 'No limit' : formatAmount(budgetAmount, currency)}
          </Txt>
          {budgetAmount !== null && <Txt kind="small">a {budgetPeriod}</Txt>}
        </Column>
      }
      onPress={onPress}
    >
      {absent && (
        <Txt kind="small" ink="caution">
          {absent.name} can no longer approve
        </Txt>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ budget: { alignItems: 'flex-end' } });
