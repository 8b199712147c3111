import type { ReactElement } from 'react';
import { Page } from '../../../common/ui';
import { ImportFileChoice } from '../components/ImportFileChoice';
import { ImportProgress } from '../components/ImportProgress';
import { ImportReview } from '../components/ImportReview';
import { useImportKinds } from '../hooks/useImports';
import { importRequestIn, type ImportParams } from '../services/importParams';

function Stage(params: ImportParams): ReactElement {
  if (params.importId) return <ImportProgress importId={params.importId} />;
  const request = importRequestIn(params);
  if (request) return <ImportReview key={request.fileId} request={request} />;
  return <ImportFileChoice kind={params.kind} />;
}

export function ImportScreen(params: ImportParams): ReactElement {
  const kind = useImportKinds().data?.find(({ name }) => name === params.kind);
  const title = kind ? `Import ${kind.title.toLowerCase()}` : 'Import';
  return (
    <Page title={title} subtitle={kind?.description} back>
      <Stage {...params} />
    </Page>
  );
}
