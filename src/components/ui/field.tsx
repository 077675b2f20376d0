import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { FACES } from '@/constants/typography';
import { themed, useScheme } from '@/hooks/use-scheme';
import { scriptOf } from '@/lib/scripts';

import { Icon, type Glyph } from './icon';
import { layout } from './layout';
import { shieldSpotOf } from './tap-shield';
import { Text } from './text';

interface FrameProps {
  label: string;
  error?: string;
  hint?: string;
  /** A control that stands beside the box. */
  beside?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error or hint below. */
export function Labelled(props: FrameProps & { children: ReactNode }): ReactNode {
  const { label, error, hint, beside, style, children } = props;
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Text variant="label" ink="neutral">
        {label}
      </Text>
      <View style={layout.line}>
        <View style={layout.fill}>{children}</View>
        {beside}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" ink="red">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" ink="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface BoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  value: string;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function InputBox({
  invalid,
  before,
  after,
  onFocus,
  onBlur,
  ...input
}: BoxProps): ReactNode {
  const styles = useStyles();
  const { ink } = useScheme();
  const [focused, setFocused] = useState(false);
  const fontFamily = FACES[scriptOf(input.value || (input.placeholder ?? ''))].regular;
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        autoComplete="off"
        autoCorrect={false}
        {...input}
        // Left on, Android selects all again at the field's next layout, in the middle of typing.
        selectTextOnFocus={input.selectTextOnFocus && !focused && input.value !== ''}
        placeholderTextColor={ink.muted}
        cursorColor={ink.brand}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, { fontFamily }]}
      />
      {after}
    </View>
  );
}

export type FieldProps = FrameProps & BoxProps;

export function Field({ label, error, hint, beside, style, ...box }: FieldProps): ReactNode {
  return (
    <Labelled label={label} error={error} hint={hint} beside={beside} style={style}>
      <InputBox {...box} aria-label={label} accessibilityHint={error ?? hint} invalid={!!error} />
    </Labelled>
  );
}

interface PickerProps extends FrameProps {
  value: string;
  isEmpty?: boolean;
  glyph: Glyph;
  disabled?: boolean;
  onPress(): void;
}

/** Looks like a field, and opens something to pick from. */
export function PickerField({
  value,
  isEmpty,
  glyph,
  disabled,
  onPress,
  ...frame
}: PickerProps): ReactNode {
  const styles = useStyles();
  return (
    <Labelled {...frame}>
      <View style={[styles.box, !!frame.error && styles.invalid, disabled && styles.locked]}>
        <Text ink={isEmpty || disabled ? 'muted' : 'text'} style={styles.picked}>
          {value}
        </Text>
        <Icon glyph={glyph} />
        {/* Over the value and not around it, because what a button holds must be in its name. */}
        <Pressable
          role="button"
          aria-label={frame.label}
          accessibilityValue={{ text: value }}
          disabled={disabled}
          onPress={(press) => {
            shieldSpotOf(press);
            onPress();
          }}
          style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
        />
      </View>
    </Labelled>
  );
}

const useStyles = themed((scheme) => ({
  frame: { gap: SPACE.xs },
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: scheme.outline,
    borderRadius: CORNER.control,
    backgroundColor: scheme.card,
  },
  focused: { borderColor: scheme.ink.brand, boxShadow: `0 0 0 1px ${scheme.ink.brand}` },
  invalid: { borderColor: scheme.ink.red, boxShadow: `0 0 0 1px ${scheme.ink.red}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACE.sm,
    fontSize: 16,
    color: scheme.ink.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, maxHeight: 200, paddingVertical: SPACE.md, verticalAlign: 'top' },
  locked: { backgroundColor: scheme.inset },
  pressed: { borderRadius: CORNER.control, backgroundColor: scheme.ink.text, opacity: 0.08 },
  picked: { flex: 1, paddingVertical: SPACE.sm },
}));
