import { acceptTemplateImageCall } from '../../../../domain/templates/contracts';
import type { ImageAsset } from '../../../../domain/templates/stored';
import { callServer } from '../../../common/api/callServer';
import { useCheckedUpload, type CheckedUpload } from '../../../common/hooks/useCheckedUpload';
import type { Editor } from './useEditor';

/** Uploads an image for the design. A refusal shows as the editor's notice. */
export function useDesignImage(editor: Editor, place: (image: ImageAsset) => void): CheckedUpload {
  return useCheckedUpload(
    'image',
    fileId => callServer(acceptTemplateImageCall, { fileId }),
    image => {
      editor.showNotice(null);
      editor.addImages([image]);
      place(image);
    },
    editor.showNotice,
  );
}
