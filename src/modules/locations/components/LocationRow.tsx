import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { locationLabel, type Location } from '../../../../domain/locations/location';
import { dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { IconTile, ListRow, Pill } from '../../../common/ui';
import { useDepartment } from '../../departments/hooks/useDepartments';

interface Props {
  location: Location;
  onPress: () => void;
}

export function LocationRow({ location, onPress }: Props): ReactElement {
  const { narrow } = useLayout();
  const department = useDepartment(location.departmentId).data;
  return (
    <ListRow
      title={locationLabel(location)}
      subtitle={dotted(narrow && department?.name, location.addressLines.join(', '))}
      before={<IconTile icon={MapPin} />}
      after={
        !narrow &&
        department && (
          <View style={styles.department}>
            <Pill label={department.name} />
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ department: { maxWidth: '32%' } });
