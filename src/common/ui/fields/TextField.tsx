import { Input, InputField } from '@gluestack-ui/themed';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps, TextStyle, ViewStyle } from 'react-native';
import { corner, inputText, LARGEST_TEXT_SCALE, space, useTheme } from '../../../theme';
import type { Bound } from '../../hooks/useFields';
import { IconButton } from '../Button';
import { Field, useFieldFrame, type FieldProps } from './Field';

type Typing = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'editable'
  | 'enterKeyHint'
  | 'inputMode'
  | 'multiline'
  | 'placeholder'
  | 'secureTextEntry'
>;

interface BoxProps extends Typing, Bound<string> {
  label: string;
  before?: ReactNode;
  after?: ReactNode;
  frameStyle?: ViewStyle;
  ref?: Ref<TextInput>;
  onEnter?: () => void;
  onFocusChange?: (focused: boolean) => void;
}

/** A text box whose label only screen readers get. */
function TextBox({ ref, ...props }: BoxProps): ReactElement {
  const { label, error, onChange, onEnter, onFocusChange, before, after, frameStyle, ...typing } =
    props;
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const frame = useFieldFrame({ error, focused, readOnly: typing.editable === false });
  const changeFocus = (now: boolean): void => {
    setFocused(now);
    onFocusChange?.(now);
  };
  return (
    <Input isInvalid={Boolean(error)} style={{ ...frame, ...frameStyle }}>
      {before}
      <InputField
        {...typing}
        // gluestack types its ref as the input's props, but hands over the input.
        ref={ref as never}
        aria-label={label}
        onChangeText={onChange}
        onSubmitEditing={onEnter}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        placeholderTextColor={theme.quiet}
        style={{ ...TEXT, ...(typing.multiline && PARAGRAPH), color: theme.text }}
      />
      {after}
    </Input>
  );
}

export type TextFieldProps = FieldProps & BoxProps;

export function TextField({ aside, hint, grow, ...box }: TextFieldProps): ReactElement {
  return (
    <Field label={box.label} error={box.error} aside={aside} hint={hint} grow={grow}>
      <TextBox {...box} />
    </Field>
  );
}

export function SearchBox(
  props: Pick<BoxProps, 'label' | 'value' | 'onChange' | 'onEnter' | 'autoFocus' | 'frameStyle'>,
): ReactElement {
  const theme = useTheme();
  return (
    <TextBox
      {...props}
      placeholder={props.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      frameStyle={{ borderRadius: corner.pill, ...props.frameStyle }}
      before={<Search size={20} color={theme.quiet} />}
      after={
        props.value !== '' && (
          <IconButton label="Clear" icon={X} onPress={() => props.onChange('')} />
        )
      }
    />
  );
}

const TEXT: TextStyle = {
  ...inputText,
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  paddingLeft: 0,
  paddingRight: space.sm,
};
const PARAGRAPH: TextStyle = { minHeight: 76, paddingVertical: space.ms, textAlignVertical: 'top' };
