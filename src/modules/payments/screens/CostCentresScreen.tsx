import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { ArchivableEditorPage, IconTile, ListRow } from '../../../common/ui';
import { CostCentreEditor } from '../components/CostCentreEditor';
import { useCostCentres } from '../hooks/useCostCentres';

const EMPTY = {
  icon: Landmark,
  title: 'No cost centres yet',
  advice:
    'Add the ones that orders may be charged to, and allow Cost centre under Branding and settings.',
};

export function CostCentresScreen(): ReactElement {
  return (
    <ArchivableEditorPage
      title="Cost centres"
      searchLabel="Search name or code"
      addLabel="Add cost centre"
      useRows={useCostCentres}
      empty={EMPTY}
      row={({ name, code }, open) => (
        <ListRow
          title={name}
          subtitle={code}
          before={<IconTile icon={Landmark} />}
          onPress={open}
        />
      )}
      editor={(costCentre, close) => <CostCentreEditor costCentre={costCentre} onClose={close} />}
    />
  );
}
