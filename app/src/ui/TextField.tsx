import { type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { fonts, maxFontScale, space, useColours } from './theme';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field whose screen already says what it is for; screen readers still get the label. */
  hideLabel?: boolean;
  error?: string;
  /** A button inside the field's right end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, error, trailing, onFocus, onBlur, ...props }: Props) {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const borderColour = focused ? colours.action : colours.outline;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.pill,
          { backgroundColor: colours.ground, borderColor: error ? colours.danger : borderColour },
        ]}
      >
        <TextInput
          {...props}
          aria-label={label}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colours.detail}
          cursorColor={colours.action}
          selectionHandleColor={colours.action}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.growing, { color: colours.text }]}
        />
        {trailing}
      </View>
      <ErrorText error={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: 26,
    padding: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: space.l,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The pill's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  growing: {
    maxHeight: 132,
    paddingTop: 11,
    paddingBottom: 11,
    lineHeight: 22,
    // A phone's field grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  error: { paddingHorizontal: space.l },
});
