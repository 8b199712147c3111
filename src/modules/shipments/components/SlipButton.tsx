import type { ReactElement } from 'react';
import type { InputOf } from '../../../../domain/calls/contract';
import { oneSlipCall } from '../../../../domain/fulfilment/contracts';
import { callServer } from '../../../common/api/callServer';
import { useDownload } from '../../../common/hooks/useDownload';
import { Button, FieldError } from '../../../common/ui';

export function SlipButton(slip: InputOf<typeof oneSlipCall>): ReactElement {
  const { start, progress, problem } = useDownload(
    async () => (await callServer(oneSlipCall, slip)).fileId,
  );
  return (
    <>
      <Button
        label="Packing slip"
        look="outline"
        small
        online
        pending={progress !== null}
        onPress={start}
      />
      <FieldError message={problem} />
    </>
  );
}
