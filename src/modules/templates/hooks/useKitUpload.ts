import {
  saveBrandKitCall,
  type acceptFontCall,
  type NamedFile,
} from '../../../../domain/templates/contracts';
import type { StoredBrandKit } from '../../../../domain/templates/stored';
import { callServer } from '../../../common/api/callServer';
import { useCall } from '../../../common/hooks/useCall';
import { announce } from '../../../common/ui';
import type { DocumentKind } from '../../../services/files';
import { useCheckedUpload, type CheckedUpload } from '../../../common/hooks/useCheckedUpload';

/** Uploads a font or a profile, and saves the kit with it once the server has accepted it. */
export function useKitUpload(
  kind: DocumentKind,
  acceptCall: typeof acceptFontCall,
  kitWith: (file: NamedFile) => StoredBrandKit,
): CheckedUpload {
  const save = useCall(saveBrandKitCall, { onDone: () => announce('Added to the brand kit') });
  const upload = useCheckedUpload(
    kind,
    fileId => callServer(acceptCall, { fileId }),
    file => save.send(kitWith(file)),
  );
  return {
    pick() {
      upload.pick();
      save.clearRefusal();
    },
    progress: save.pending ? 1 : upload.progress,
    problem: upload.problem ?? save.refusal?.message,
  };
}
