import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ArchivableEditorPage } from '../../../common/ui';
import { SpreadsheetActions } from '../../spreadsheets/components/SpreadsheetActions';
import { LocationEditor } from '../components/LocationEditor';
import { LocationRow } from '../components/LocationRow';
import { StoreAttributesButton } from '../components/StoreAttributesButton';
import { useLocationList } from '../hooks/useLocations';

export function LocationsScreen(): ReactElement {
  return (
    <ArchivableEditorPage
      title="Locations"
      searchLabel="Search by name or store code"
      addLabel="Add location"
      useRows={useLocationList}
      actions={<SpreadsheetActions kind="locations" />}
      filters={<StoreAttributesButton />}
      empty={{
        icon: MapPin,
        title: 'No locations yet',
        advice: 'Add the places that orders ship to, or import them from a spreadsheet.',
      }}
      row={(location, open) => <LocationRow location={location} onPress={open} />}
      editor={(location, close) => <LocationEditor location={location} onClose={close} />}
    />
  );
}
