import type { ReactElement } from 'react';
import { Button, Dialog, Notice, OfflineNotice, Row, Skeleton, Txt } from '../../../../common/ui';
import type { Review } from '../../hooks/useDraftArtwork';
import type { Editor } from '../../hooks/useEditor';
import type { Saving } from '../../hooks/useSaving';
import { FindingList } from './Checks';

interface Props {
  editor: Editor;
  saving: Saving;
  review: Review | undefined;
  number: number;
  onClose: () => void;
}

export function PublishDialog({ editor, saving, review, number, onClose }: Props): ReactElement {
  return (
    <Dialog
      title={`Publish version ${number}`}
      onClose={onClose}
      footer={
        <>
          <Notice mood="danger" message={saving.problem?.message} />
          <OfflineNotice />
          <Row>
            <Button label="Keep editing" look="outline" onPress={onClose} />
            <Button
              label="Publish"
              grow
              online
              disabled={review?.faults.length !== 0}
              pending={saving.pending === 'publish'}
              onPress={saving.publish}
            />
          </Row>
        </>
      }
    >
      <Txt>New orders will use this version. Orders already placed keep their own artwork.</Txt>
      {review ? (
        <FindingList editor={editor} review={review} onOpened={onClose} />
      ) : (
        <Skeleton rows={1} height={56} />
      )}
    </Dialog>
  );
}
