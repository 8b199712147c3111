import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { ArchivableEditorPage } from '../../../common/ui';
import { SpreadsheetActions } from '../../spreadsheets/components/SpreadsheetActions';
import { ItemEditor } from '../components/editor/ItemEditor';
import { ItemListRow } from '../components/editor/ItemListRow';
import { useItemList } from '../hooks/useItemRecords';

export function ItemsScreen(): ReactElement {
  return (
    <ArchivableEditorPage
      title="Items"
      searchLabel="Search by name or SKU"
      addLabel="Add item"
      useRows={useItemList}
      actions={<SpreadsheetActions kind="items" />}
      empty={{
        icon: Tags,
        title: 'No items yet',
        advice: 'Add what your staff can order, or import it from a spreadsheet.',
      }}
      row={(item, open) => <ItemListRow item={item} onPress={open} />}
      editor={(item, close) => <ItemEditor item={item} onClose={close} />}
    />
  );
}
