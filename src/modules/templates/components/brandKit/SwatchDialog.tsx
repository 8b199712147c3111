import unionBy from 'lodash/unionBy';
import type { ReactElement } from 'react';
import type { Swatch } from '../../../../../domain/templates/brandKit';
import { saveBrandKitCall } from '../../../../../domain/templates/contracts';
import type { StoredBrandKit } from '../../../../../domain/templates/stored';
import { useCallForm } from '../../../../common/hooks/useCallForm';
import { useLayout } from '../../../../common/hooks/useLayout';
import {
  announce,
  CheckField,
  EvenGrid,
  FormDialog,
  Row,
  TextField,
  Txt,
} from '../../../../common/ui';
import { MeasureField } from '../MeasureField';
import { SwatchDot } from '../SwatchDot';

const INKS = [
  [0, 'Cyan'],
  [1, 'Magenta'],
  [2, 'Yellow'],
  [3, 'Black'],
] as const;

interface Props {
  kit: StoredBrandKit;
  swatch: Swatch;
  onClose: () => void;
}

export function SwatchDialog({ kit, swatch, onClose }: Props): ReactElement {
  const { narrow } = useLayout();
  const swatches = unionBy(kit.swatches, [swatch], 'id');
  const form = useCallForm(saveBrandKitCall, { ...kit, swatches }, () => {
    announce('Swatch saved');
    onClose();
  });
  const index = form.values.swatches.findIndex(({ id }) => id === swatch.id);
  const spot = form.bind(`swatches.${index}.spot`);

  return (
    <FormDialog title={swatch.name ? 'Edit swatch' : 'New swatch'} form={form} onClose={onClose}>
      <Row gap="md" align="flex-start">
        <SwatchDot swatch={form.values.swatches[index] ?? swatch} size={72} />
        <TextField label="Name" grow {...form.bind(`swatches.${index}.name`)} />
      </Row>
      <EvenGrid gap="sm" columns={narrow ? 2 : 4}>
        {INKS.map(([ink, label]) => (
          <Row key={ink}>
            <MeasureField
              label={label}
              unit="%"
              min={0}
              max={100}
              {...form.bind(`swatches.${index}.cmyk.${ink}`)}
            />
          </Row>
        ))}
      </EvenGrid>
      <Txt kind="small">The press gets these exact values. A screen can only come close.</Txt>
      <CheckField
        label="Spot colour"
        hint="Printed with an ink of its own. A press without it uses the values above."
        value={spot.value !== null}
        onChange={isSpot => spot.onChange(isSpot ? '' : null)}
      />
      {spot.value !== null && (
        <TextField
          label="Ink name"
          hint="Exactly as your printer names it."
          autoCorrect={false}
          {...spot}
          value={spot.value}
        />
      )}
    </FormDialog>
  );
}
