import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { locationLabel } from '../../../../domain/locations/location';
import { ROLE_NAMES } from '../../../../domain/users/user';
import { Button, Column, ListRow, Page, Panel } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useDepartment } from '../../departments/hooks/useDepartments';
import { useLocation } from '../../locations/hooks/useLocations';
import { OrganisationMark } from '../../organisation/components/OrganisationMark';
import { ChangePasswordDialog } from '../components/ChangePasswordDialog';
import { SignOutButton } from '../components/SignOutButton';

export function ProfileScreen(): ReactElement {
  const { user, organisation } = useMembership();
  const department = useDepartment(user.departmentId).data;
  const location = useLocation(user.locationId).data;
  const [changingPassword, setChangingPassword] = useState(false);
  return (
    <Page title="Account" scrolls>
      <Column style={styles.column}>
        <Panel>
          <OrganisationMark brand={organisation} />
          <View>
            <ListRow title="Name" subtitle={user.displayName} />
            <ListRow title="Email" subtitle={user.email} />
            <ListRow title="Role" subtitle={ROLE_NAMES[user.role]} />
            {department && <ListRow title="Department" subtitle={department.name} />}
            {location && <ListRow title="Location" subtitle={locationLabel(location)} />}
          </View>
        </Panel>
        <Button
          label="Change password"
          icon={KeyRound}
          look="outline"
          online
          onPress={() => setChangingPassword(true)}
        />
        <SignOutButton />
      </Column>
      {changingPassword && <ChangePasswordDialog onClose={() => setChangingPassword(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: 780 } });
