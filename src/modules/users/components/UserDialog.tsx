import type { ReactElement } from 'react';
import { editTargetOf, fold } from '../../../../domain/records';
import { saveUserCall, USER_LABELS, type UserFields } from '../../../../domain/users/contracts';
import { canDecide, ROLE_NAMES, type Role, type User } from '../../../../domain/users/user';
import { useCallForm } from '../../../common/hooks/useCallForm';
import {
  announce,
  CheckField,
  ChoiceField,
  FormDialog,
  Notice,
  optionsOf,
  Row,
  TextField,
} from '../../../common/ui';
import { withFirstError } from '../../../common/utils/withFirstError';
import { useMembership } from '../../../stores/membership';
import { EmailField } from '../../auth/components/EmailField';
import { DepartmentPicker } from '../../departments/components/DepartmentPicker';
import { LocationPicker } from '../../locations/components/LocationPicker';
import { PendingInvitation } from './PendingInvitation';

const NEW_USER: UserFields = {
  displayName: '',
  email: '',
  role: 'orderer',
  departmentId: null,
  locationId: null,
  active: true,
};

const ROLE_HINTS: Record<Role, string> = {
  orderer: 'Orders from the catalog and follows their own orders.',
  approver: 'Also decides orders, in the departments whose chain they are in.',
  admin: 'Sees and changes everything, including users and budgets.',
};

function consequenceOf(user: User, edited: UserFields, isMe: boolean): string | null {
  if (isMe && !edited.active) return 'This is your own account. Saving signs you out for good.';
  if (isMe && edited.role !== 'admin')
    return 'This is your own account. Saving ends your access to Admin.';
  if (!isMe && fold(edited.email) !== user.matchKey) {
    return 'The new address gets an invitation, and the current password stops working.';
  }
  if (canDecide(user) && !canDecide(edited)) {
    return `Orders waiting for ${user.displayName} will pass to the administrators.`;
  }
  return null;
}

export function UserDialog({
  user,
  onClose,
}: {
  user: User | null;
  onClose: () => void;
}): ReactElement {
  const me = useMembership().user;
  const { displayName, email, role, departmentId, locationId, active } = user ?? NEW_USER;
  const form = useCallForm(
    saveUserCall,
    { target: editTargetOf(user), displayName, email, role, departmentId, locationId, active },
    (_result, saved) => {
      announce(`${saved.displayName} was ${!user && saved.active ? 'invited' : 'saved'}`);
      onClose();
    },
  );
  const { values } = form;
  return (
    <FormDialog
      title={user?.displayName ?? 'Invite user'}
      width={620}
      form={withFirstError(form, USER_LABELS)}
      submitLabel={!user && values.active ? 'Send invitation' : 'Save'}
      onClose={onClose}
    >
      {user?.invited && user.active && <PendingInvitation user={user} />}
      <Row wrap gap="md" align="flex-start">
        <TextField
          label={USER_LABELS.displayName}
          grow
          autoCapitalize="words"
          {...form.bind('displayName')}
        />
        <EmailField grow autoComplete="off" {...form.bind('email')} />
      </Row>
      <ChoiceField
        label={USER_LABELS.role}
        hint={ROLE_HINTS[values.role]}
        options={optionsOf(ROLE_NAMES)}
        {...form.bind('role')}
      />
      <Row wrap gap="md" align="flex-start">
        <DepartmentPicker
          label={USER_LABELS.departmentId}
          noneLabel="No department"
          hint={values.departmentId ? 'Pays for their orders.' : 'Needed to place orders.'}
          grow
          {...form.bind('departmentId')}
        />
        <LocationPicker
          label={USER_LABELS.locationId}
          noneLabel="No location"
          hint="Where their orders usually go."
          grow
          {...form.bind('locationId')}
        />
      </Row>
      <CheckField
        label={USER_LABELS.active}
        hint="A disabled user is signed out at once. Their orders stay."
        {...form.bind('active')}
      />
      <Notice mood="caution" message={user && consequenceOf(user, values, user.id === me.id)} />
    </FormDialog>
  );
}
