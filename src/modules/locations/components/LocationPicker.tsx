import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { locationLabel } from '../../../../domain/locations/location';
import type { Bound } from '../../../common/hooks/useFields';
import { RecordPicker, type FieldProps } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useLocation, useOpenLocations } from '../hooks/useLocations';

type Props = FieldProps & Bound<string | null> & { noneLabel?: string };

export function LocationPicker({ value, onChange, ...field }: Props): ReactElement {
  const own = useLocation(useMembership().user.locationId).data;
  const chosen = useLocation(value).data;
  return (
    <RecordPicker
      {...field}
      icon={MapPin}
      shown={chosen && locationLabel(chosen)}
      chosenId={value}
      pinned={own?.active ? own : null}
      useChoices={useOpenLocations}
      describe={location => ({
        title: locationLabel(location),
        subtitle: location.addressLines.join(', '),
      })}
      onChoose={location => onChange(location?.id ?? null)}
    />
  );
}
