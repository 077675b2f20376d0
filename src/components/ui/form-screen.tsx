import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';
import { useSubmit } from '@/hooks/use-submit';

import { Banner } from './banner';
import { Button } from './button';
import { layout } from './layout';
import { OnlineButton } from './online-button';
import { useDiscardQuestion } from './question';
import { Footer, goBack, Header, Screen } from './screen';

interface Props<Typed extends FieldValues, Entry> {
  form: UseFormReturn<Typed, unknown, Entry>;
  /** Without a title there is no header, and no way back. */
  title?: string;
  saveLabel?: string;
  /** Pinned beside Save. */
  summary?: ReactNode;
  /** Leaving does not ask, because nothing is lost by it. */
  leavesFreely?: boolean;
  needsNetwork?: boolean;
  /** Resolves to false to stay on the form. */
  onSave(entry: Entry): Promise<void | false>;
  /** Resolves to whether the record was deleted. */
  onDelete?(): Promise<boolean>;
  /** Where to go afterwards. Back, unless given. */
  onDone?(): void;
  children: ReactNode;
}

// Room under the field in use for its suggestions or its error.
const ROOM_BELOW_FIELD = 88;

/** A form whose Save stays above the keyboard, and that asks before typed text is lost. */
export function FormScreen<Typed extends FieldValues, Entry>(
  props: Props<Typed, Entry>,
): ReactNode {
  const {
    form,
    title,
    saveLabel,
    summary,
    leavesFreely,
    onSave,
    onDelete,
    onDone = goBack,
  } = props;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const navigation = useNavigation();
  const finished = useRef(false);

  function finishUnless(staying: boolean): void {
    // A slow save can end after the owner has gone on to another screen.
    if (staying || finished.current || !navigation.isFocused()) return;
    finished.current = true;
    onDone();
  }
  const { submit, problem } = useSubmit(form, async (entry) =>
    finishUnless((await onSave(entry)) === false),
  );
  const remove = async (): Promise<void> => finishUnless(!(await onDelete?.()));
  const Save = props.needsNetwork ? SendButton : Button;

  return (
    <FormProvider {...form}>
      <Screen>
        {title !== undefined && (
          <Header
            title={title}
            action={
              onDelete && {
                label: t('common.delete'),
                glyph: 'trash-outline',
                tone: 'red',
                onPress: remove,
              }
            }
          />
        )}
        <KeyboardAwareScrollView
          bottomOffset={footerHeight - bottom + ROOM_BELOW_FIELD}
          keyboardShouldPersistTaps="handled"
        >
          <View style={[layout.column, layout.stack, styles.body]}>{props.children}</View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {problem !== undefined && <Banner tone="red" message={problem} />}
            <View style={layout.flow}>
              {summary}
              <Save label={saveLabel ?? t('common.save')} onPress={submit} style={styles.save} />
            </View>
          </Footer>
        </KeyboardStickyView>
        {!leavesFreely && <LeaveGuard isFinished={() => finished.current} />}
      </Screen>
    </FormProvider>
  );
}

function SendButton(props: ComponentProps<typeof Button>): ReactNode {
  return <OnlineButton {...props} busy={useFormState().isSubmitting} />;
}

function LeaveGuard({ isFinished }: { isFinished(): boolean }): ReactNode {
  const navigation = useNavigation();
  const { mayDiscard, dialog } = useDiscardQuestion();
  usePreventRemove(useFormState().isDirty, async ({ data }) => {
    if (isFinished() || (await mayDiscard())) navigation.dispatch(data.action);
  });
  return dialog;
}

const styles = StyleSheet.create({
  body: { paddingBottom: SPACE.xl },
  save: { flexGrow: 1, minWidth: 120 },
});
