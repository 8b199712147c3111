import without from 'lodash/without';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { chainMemberOf, type ChainMember } from '../../../../domain/departments/department';
import { LIMITS } from '../../../../domain/limits';
import { ROLE_NAMES, type User } from '../../../../domain/users/user';
import { dotted } from '../../../../domain/words';
import type { Bound } from '../../../common/hooks/useFields';
import { Column, Field, IconButton, ListRow, RecordPicker, Row } from '../../../common/ui';
import { useDeciders } from '../hooks/useDepartments';

interface Props extends Bound<string[]> {
  label: string;
  /** The chain's people when the form was opened. */
  saved: ChainMember[];
}

export function ApprovalChainField({ value, onChange, saved, ...field }: Props): ReactElement {
  const [known, setKnown] = useState(saved);
  const members = value.flatMap(id => known.find(member => member.id === id) ?? []);

  const add = (user: User | null): void => {
    if (!user || value.includes(user.id)) return;
    setKnown([chainMemberOf(user), ...known]);
    onChange([...value, user.id]);
  };
  const move = (id: string, step: number): void => {
    const others = without(value, id);
    onChange([...others.slice(0, step), id, ...others.slice(step)]);
  };

  return (
    <Column gap="sm">
      <Field
        {...field}
        aside={members.length > 1 ? 'Asked one after another' : undefined}
        hint={members.length === 0 ? 'With nobody here, any administrator approves.' : undefined}
      >
        {members.map(({ id, name, available }, step) => (
          <View key={id} role="group" aria-label={`Step ${step + 1}`}>
            <ListRow
              title={name}
              subtitle={dotted(
                `Step ${step + 1}`,
                !available && 'Can no longer approve, so administrators do',
              )}
              after={
                <Row gap="none">
                  <IconButton
                    label={`Ask ${name} earlier`}
                    icon={ArrowUp}
                    disabled={step === 0}
                    onPress={() => move(id, step - 1)}
                  />
                  <IconButton
                    label={`Ask ${name} later`}
                    icon={ArrowDown}
                    disabled={step === members.length - 1}
                    onPress={() => move(id, step + 1)}
                  />
                  <IconButton
                    label={`Remove ${name}`}
                    icon={X}
                    onPress={() => onChange(without(value, id))}
                  />
                </Row>
              }
            />
          </View>
        ))}
      </Field>
      {value.length < LIMITS.approvalSteps && (
        <RecordPicker
          label="Add approver"
          icon={UserPlus}
          placeholder="Search approvers and administrators"
          shown={null}
          chosenId={null}
          useChoices={useDeciders}
          describe={user => ({
            title: user.displayName,
            subtitle: value.includes(user.id)
              ? 'Already in this chain'
              : dotted(ROLE_NAMES[user.role], user.email),
          })}
          onChoose={add}
        />
      )}
    </Column>
  );
}
