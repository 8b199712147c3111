import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { costCentreLabel } from '../../../../domain/payments/costCentre';
import type { Bound } from '../../../common/hooks/useFields';
import { RecordPicker } from '../../../common/ui';
import { useCostCentre, useOpenCostCentres } from '../hooks/useCostCentres';

type Props = Bound<string | null> & { noneLabel?: string };

export function CostCentrePicker({ value, onChange, ...field }: Props): ReactElement {
  const chosen = useCostCentre(value).data;
  return (
    <RecordPicker
      {...field}
      label="Cost centre"
      icon={Landmark}
      shown={chosen && costCentreLabel(chosen)}
      chosenId={value}
      useChoices={useOpenCostCentres}
      describe={costCentre => ({ title: costCentre.name, subtitle: costCentre.code })}
      onChoose={costCentre => onChange(costCentre?.id ?? null)}
    />
  );
}
