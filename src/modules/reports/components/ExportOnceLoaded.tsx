import Download from 'lucide-react-native/icons/download';
import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import type { Table } from '../../../../domain/spreadsheets/table';
import { Button } from '../../../common/ui';
import { ExportButton } from '../../spreadsheets/components/ExportButton';

interface Props<T> {
  data: T | undefined;
  table: (data: T) => Table;
}

export function ExportOnceLoaded<T>({ data, table }: Props<T>): ReactElement {
  return data === undefined ? (
    <Button label="Export" icon={Download} look="outline" disabled onPress={noop} />
  ) : (
    <ExportButton table={() => table(data)} />
  );
}
