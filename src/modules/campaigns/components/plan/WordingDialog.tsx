import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Store } from '../../../../../domain/campaigns/allocate';
import { artworkValuesFor, isFilledByStore } from '../../../../../domain/campaigns/storeArtwork';
import type { Item } from '../../../../../domain/catalog/item';
import { locationLabel } from '../../../../../domain/locations/location';
import { declaredValues, type Personalisation } from '../../../../../domain/personalisation/values';
import type { ArtworkSource } from '../../../../../domain/templates/artworkSource';
import type { Bound } from '../../../../common/hooks/useFields';
import { Column, Dialog, FormDialog, Loaded, Notice, Row, Txt } from '../../../../common/ui';
import { ArtworkFields } from '../../../personalisation/components/ArtworkFields';
import { ProofThumbnail } from '../../../personalisation/components/ProofThumbnail';
import { useArtworkForm } from '../../../personalisation/hooks/useArtworkForm';
import { useItemTemplate } from '../../../personalisation/hooks/useLineArtwork';

const PROOF_SIZE = 300;
const WIDTH = 760;

interface Props extends Bound<Personalisation> {
  item: Item;
  /** The store whose copy is shown. */
  example: Store | undefined;
  onClose: () => void;
}

function WordingForm(props: Props & { source: ArtworkSource }): ReactElement {
  const { item, source, example, value, onChange, onClose } = props;
  const { fields } = source.design;
  const shared = fields.filter(field => !isFilledByStore(field));
  const own = fields.filter(isFilledByStore).map(field => field.label);
  const form = useArtworkForm(source, value);
  const typed = useStore(form.store, entering => entering.values);
  const values = useMemo(
    () => (example ? artworkValuesFor(example, fields, typed) : typed),
    [example, fields, typed],
  );

  const submit = (): void => {
    form.store.setState({ tried: true });
    const faults = form.artwork.data?.layOut(typed).problems ?? [];
    if (faults.some(({ fieldKey }) => shared.some(({ key }) => key === fieldKey))) return;
    onChange(declaredValues(shared, typed));
    onClose();
  };

  return (
    <FormDialog
      title={item.name}
      width={WIDTH}
      submitLabel="Use this wording"
      form={{ submit, dirty: form.dirty, pending: false, problem: form.artwork.error?.message }}
      onClose={onClose}
    >
      <Row wrap gap="lg" align="flex-start" style={styles.centred}>
        <Column style={styles.fields}>
          <ArtworkFields form={form} fields={shared} prefilled={{}} />
          <Notice
            mood="info"
            message={
              own.length > 0
                ? `Each store’s copy has its own: ${own.join(', ')}`
                : 'This design uses no store details, so every store gets the same artwork'
            }
          />
        </Column>
        <Column gap="sm" style={styles.proof}>
          <ProofThumbnail artwork={form.artwork.data} values={values} size={PROOF_SIZE} />
          {example && (
            <Txt kind="small" centred>
              As printed for {locationLabel(example)}
            </Txt>
          )}
        </Column>
      </Row>
    </FormDialog>
  );
}

/** The wording that every store's copy of a templated item shares. */
export function WordingDialog(props: Props): ReactElement {
  const template = useItemTemplate(props.item);
  if (template.data) return <WordingForm {...props} source={template.data.source} />;
  return (
    <Dialog title={props.item.name} width={WIDTH} onClose={props.onClose}>
      <Loaded from={template} skeleton={{ rows: 1, height: PROOF_SIZE }}>
        {() => null}
      </Loaded>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  fields: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  proof: { width: PROOF_SIZE },
});
