import { useNavigation } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View, type ViewInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { DiscardGuard } from './discard-guard';
import { ErrorBanner } from './error-banner';
import { ScrollToFieldContext } from './field';
import { Column } from './layout';
import { pageStyle } from './page';
import { StackHeader } from './stack-header';
import { useTheme } from './theme';
import { useToast } from './toast';
import { useErrorText } from './use-error-text';
import type { SchemaForm } from './use-schema-form';

// Keeps a field's error, or the first of its suggestions, above the keyboard too.
const ROOM_BELOW_CARET = 120;
const FIELD_GAP = 20;

type Props<Values extends FieldValues, Parsed> = {
  title: string;
  form: SchemaForm<Values, Parsed>;
  submitLabel: string;
  /** Saves, and usually leaves. What it throws is shown on the form. */
  onSubmit: (values: Parsed) => unknown;
  submitDisabled?: boolean;
  askBeforeLeaving?: boolean;
  /** Lesser actions, under the submit button. */
  footer?: ReactNode;
  children: ReactNode;
};

export function FormScreen<Values extends FieldValues, Parsed>({
  title,
  form,
  submitLabel,
  onSubmit,
  submitDisabled,
  askBeforeLeaving = true,
  footer,
  children,
}: Props<Values, Parsed>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const toast = useToast();
  const errorText = useErrorText();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<ViewInstance>(null);
  const { isDirty, isSubmitting } = form.formState;

  const scrollToField = useCallback((field: ViewInstance) => {
    if (!content.current) return;
    field.measureLayout(content.current, (_x, y) => scrollView.current?.scrollTo({ y }));
  }, []);

  async function save(values: Parsed) {
    try {
      await onSubmit(values);
    } catch (error) {
      const leftWhileSaving = !navigation.isFocused();
      if (leftWhileSaving) toast(errorText(error), 'danger');
      throw error;
    }
    form.reset(form.getValues(), { keepValues: true, keepErrors: true });
  }

  return (
    <View style={{ flex: 1, backgroundColor: colors.paper }}>
      <StackHeader title={title} />
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={ROOM_BELOW_CARET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={pageStyle(insets.bottom)}
      >
        <View ref={content} collapsable={false} style={{ gap: FIELD_GAP }}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
          <Column>
            <ErrorBanner error={form.formError} />
            <Button
              label={submitLabel}
              busy={isSubmitting}
              disabled={submitDisabled}
              onPress={form.submit(save)}
            />
            {footer}
          </Column>
        </View>
      </KeyboardAwareScrollView>
      <DiscardGuard active={askBeforeLeaving && isDirty && !isSubmitting} />
    </View>
  );
}
