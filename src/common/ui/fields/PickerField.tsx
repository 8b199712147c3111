import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { space, useTheme } from '../../../theme';
import { Dialog, type DialogProps } from '../Dialog';
import type { IconType } from '../IconTile';
import { ListRow } from '../ListRow';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { Field, useFieldFrame, type FieldProps } from './Field';

export interface PickerProps extends FieldProps {
  /** What is chosen now, in words. */
  shown: string | null | undefined;
  placeholder?: string;
  icon?: IconType;
}

interface Props extends PickerProps, Pick<DialogProps, 'holdsList'> {
  children: (close: () => void) => ReactNode;
}

/** A field that opens a dialog of choices. */
export function PickerField(props: Props): ReactElement {
  const { shown, placeholder = 'Choose', icon: Icon, holdsList = true, children, ...field } = props;
  const theme = useTheme();
  const frame = useFieldFrame(field);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <Field {...field}>
      <Tap
        aria-label={`${field.label}: ${shown ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={[frame, { paddingRight: space.ms }]}
      >
        {Icon && <Icon size={20} color={theme.text} />}
        <Txt grow numberOfLines={1} ink={shown ? 'text' : 'quiet'}>
          {shown ?? placeholder}
        </Txt>
        <ChevronDown size={20} color={theme.text} />
      </Tap>
      {open && (
        <Dialog title={field.label} onClose={close} holdsList={holdsList}>
          {children(close)}
        </Dialog>
      )}
    </Field>
  );
}

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  chosen: boolean;
  onPress: () => void;
}

export function ChoiceRow({ chosen, ...row }: ChoiceRowProps): ReactElement {
  const theme = useTheme();
  return <ListRow {...row} after={chosen && <Check size={20} color={theme.brandText} />} />;
}
