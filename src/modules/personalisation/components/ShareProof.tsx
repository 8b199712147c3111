import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import type { InputOf } from '../../../../domain/calls/contract';
import { proofPdfCall } from '../../../../domain/personalisation/contracts';
import { callServer } from '../../../common/api/callServer';
import { useDownload } from '../../../common/hooks/useDownload';
import { Button, Dialog, Notice } from '../../../common/ui';

export function ShareProof({ of }: { of: () => InputOf<typeof proofPdfCall> }): ReactElement {
  const { start, progress, problem, clearProblem } = useDownload(
    async () => (await callServer(proofPdfCall, of())).fileId,
  );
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
      {problem !== undefined && (
        <Dialog title="The proof was not shared" width={420} onClose={clearProblem}>
          <Notice mood="danger" message={problem} />
        </Dialog>
      )}
    </>
  );
}
