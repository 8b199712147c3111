import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import type { TemplateVersion } from '../../../../../domain/templates/stored';
import { formatInstant } from '../../../../../domain/time/format';
import { dotted } from '../../../../../domain/words';
import { announce, Button, Dialog, ListRow, PagedList, StateMessage } from '../../../../common/ui';
import { useMembership, useToday } from '../../../../stores/membership';
import type { Editor } from '../../hooks/useEditor';
import { useTemplateVersions } from '../../hooks/useTemplates';

export function VersionsDialog(props: { editor: Editor; onClose: () => void }): ReactElement {
  const { editor, onClose } = props;
  const { timeZone } = useMembership().organisation;
  const today = useToday();
  const versions = useTemplateVersions(editor.templateId);
  const restore = ({ design, images, number }: TemplateVersion): void => {
    editor.addImages(images);
    editor.edit(({ name }) => ({ ...design, name }));
    announce(`Version ${number} is now the draft`);
    onClose();
  };
  const advice = 'Each time you publish, the version is kept here.';

  return (
    <Dialog title="Published versions" holdsList onClose={onClose}>
      <PagedList
        list={versions}
        empty={<StateMessage icon={Send} title="Not published yet" advice={advice} />}
      >
        {version => (
          <ListRow
            title={`Version ${version.number}`}
            subtitle={dotted(
              formatInstant(version.publishedAt, timeZone, today),
              version.publisherName,
            )}
            after={<Button label="Restore" look="soft" small onPress={() => restore(version)} />}
          />
        )}
      </PagedList>
    </Dialog>
  );
}
