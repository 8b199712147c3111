import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { locationLabel } from '../../../../domain/locations/location';
import { ROLE_NAMES } from '../../../../domain/users/user';
import { useLayout } from '../../../common/hooks/useLayout';
import { Button, Column, EvenGrid, Fact, Page, Panel, Row, Rule } from '../../../common/ui';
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
  const { narrow } = useLayout();
  const facts = {
    Name: user.displayName,
    Email: user.email,
    Role: ROLE_NAMES[user.role],
    Department: department?.name,
    Location: location && locationLabel(location),
  };

  return (
    <Page title="Account" scrolls>
      <Column style={styles.column}>
        <Panel>
          <OrganisationMark brand={organisation} />
          <Rule />
          <EvenGrid columns={narrow ? 1 : 2}>
            {Object.entries(facts).map(
              ([label, value]) => value && <Fact key={label} label={label} value={value} />,
            )}
          </EvenGrid>
        </Panel>
        <Row wrap>
          <Button
            label="Change password"
            icon={KeyRound}
            look="outline"
            online
            onPress={() => setChangingPassword(true)}
          />
          <SignOutButton />
        </Row>
      </Column>
      {changingPassword && <ChangePasswordDialog onClose={() => setChangingPassword(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: 780 } });
