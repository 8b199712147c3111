import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import type { InputOf } from '../../../../domain/calls/contract';
import { proofPdfCall } from '../../../../domain/personalisation/contracts';
import { callServer } from '../../../common/api/callServer';
import { Button, Dialog, Notice } from '../../../common/ui';
import { useDownload } from '../hooks/usePrintFiles';

export function ShareProof({ of }: { of: () => InputOf<typeof proofPdfCall> }): ReactElement {
  const [dismissed, setDismissed] = useState(false);
  const { start, progress, problem } = useDownload(async () => {
    setDismissed(false);
    return (await callServer(proofPdfCall, of())).fileId;
  });
  return (
    <>
      <Button
        label="Share proof"
        icon={Share}
        look="outline"
        small
        online
        pending={progress !== null}
        onPress={start}
      />
      {problem !== undefined && !dismissed && (
        <Dialog title="The proof was not shared" width={420} onClose={() => setDismissed(true)}>
          <Notice mood="danger" message={problem} />
        </Dialog>
      )}
    </>
  );
}
