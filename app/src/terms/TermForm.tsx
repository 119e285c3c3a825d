import { readTypedList, type TypedItem, typedListText } from '@grocery/core/shopper/typed-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Platform,
  StyleSheet,
  type TextInput,
  type TextInputKeyPressEvent,
  View,
} from 'react-native';
import type { Refusal } from '../data/shopper/document';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { space } from '../ui/theme';
import { Suggestions } from './Suggestions';
import { listFault, refusalsText } from './term-faults';

interface Props {
  /** The field's name for screen readers. */
  label: string;
  placeholder: string;
  /** Gets one item, or all of a typed or pasted list. What it refuses is explained beside the field. */
  onAdd: (items: TypedItem[]) => readonly Refusal[];
  /** Turns suggestions on, leaving out these terms, which she has already. */
  suggestBesides?: readonly string[];
  /** Shown under the field whenever no suggestion is, so that nothing below jumps as she types. */
  children?: ReactNode;
}

/** A field for plain words. The keyboard stays open from one term to the next. */
export function TermForm({ label, placeholder, onAdd, suggestBesides, children }: Props) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const form = useForm({ defaultValues: { text: '' }, reValidateMode: 'onSubmit' });
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({
    control: form.control,
    name: 'text',
    rules: { validate: (text) => listFault(t, text) },
  });

  const submit = () => {
    input.current?.focus();
    void form.handleSubmit(({ text }) => {
      const items = readTypedList(text);
      const refusals = onAdd(items);
      // A lone duplicate stays to be reworded. Of a list, only what is still missing does.
      const kept = refusals.filter(({ code }) => code !== 'duplicate' || items.length === 1);
      form.setValue(
        'text',
        typedListText(items.filter(({ term }) => kept.some(({ name }) => name === term))),
      );
      if (refusals.length > 0) form.setError('text', { message: refusalsText(t, refusals) });
    })();
  };

  // The keyboard covers the tab bar, and an iPhone keyboard has no other key that closes it.
  const submitOrDismissKeyboard = () => {
    if (value.trim() === '') Keyboard.dismiss();
    else submit();
  };

  // react-native-web ignores `submitBehavior`, and would break the line.
  const submitOnEnter = (event: TextInputKeyPressEvent) => {
    const key: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (Platform.OS !== 'web' || key.key !== 'Enter' || key.shiftKey || key.isComposing) return;
    event.preventDefault();
    submit();
  };

  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <TextField
          ref={input}
          hideLabel
          label={label}
          placeholder={placeholder}
          value={value}
          error={fieldState.error?.message}
          // A single-line field would lose the line breaks of a pasted list.
          multiline
          numberOfLines={Platform.select({ web: 1 })}
          submitBehavior="submit"
          enterKeyHint="done"
          autoCapitalize="none"
          autoComplete="off"
          onChangeText={(text) => {
            form.clearErrors();
            onChange(text);
          }}
          onBlur={onBlur}
          onKeyPress={submitOnEnter}
          onSubmitEditing={submitOrDismissKeyboard}
          trailing={
            <IconButton
              glyph={Plus}
              fill="action"
              colour="onAction"
              label={t('terms.add')}
              onPress={submit}
              style={styles.add}
            />
          }
        />
      </View>
      {suggestBesides ? (
        <Suggestions
          text={value}
          besides={suggestBesides}
          fallback={children}
          onChoose={(text) => {
            form.setValue('text', text);
            submit();
          }}
        />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.xs, paddingTop: space.m, paddingBottom: space.xs },
  field: { paddingHorizontal: space.l },
  add: { alignSelf: 'flex-end' },
});
