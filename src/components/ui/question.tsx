import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CORNER, DEPTH, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

import { Button } from './button';
import { layout } from './layout';
import { Overlay } from './overlay';
import { Rise } from './rise';
import { Text } from './text';

export interface Question {
  title: string;
  body: string;
  /** Without it the dialog only informs. */
  yes?: string;
  no?: string;
  destructive?: boolean;
}

type OpenQuestion = Question & { answer(yes: boolean): void };

function Dialog({ title, body, yes, no, destructive, answer }: OpenQuestion): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay title={title} onDismiss={() => answer(false)} style={styles.centre}>
      <Rise style={styles.dialog}>
        <ScrollView persistentScrollbar contentContainerStyle={layout.closeStack}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text ink="neutral">{body}</Text>
        </ScrollView>
        <View style={layout.closeStack}>
          {yes !== undefined && (
            <Button label={yes} tone={destructive ? 'red' : 'brand'} onPress={() => answer(true)} />
          )}
          <Button
            label={no ?? t(yes ? 'common.cancel' : 'common.close')}
            look="tinted"
            tone="neutral"
            onPress={() => answer(false)}
          />
        </View>
      </Rise>
    </Overlay>
  );
}

/**
 * `ask` resolves to the answer. Render `dialog` where the question arises, because iOS shows a
 * dialog over a sheet only from inside that sheet.
 */
export function useQuestion(): { ask(question: Question): Promise<boolean>; dialog: ReactNode } {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  return {
    dialog: open && <Dialog {...open} />,
    ask: (question) =>
      new Promise((resolve) => {
        const answer = (yes: boolean): void => {
          setOpen(null);
          resolve(yes);
        };
        setOpen({ ...question, answer });
      }),
  };
}

/** Asks before typed text is thrown away. */
export function useDiscardQuestion(): { mayDiscard(): Promise<boolean>; dialog: ReactNode } {
  const { t } = useTranslation();
  const { ask, dialog } = useQuestion();
  return {
    dialog,
    mayDiscard: () =>
      ask({
        title: t('common.discardTitle'),
        body: t('common.discardBody'),
        yes: t('common.discard'),
        no: t('common.keepEditing'),
        destructive: true,
      }),
  };
}

const useStyles = themed((scheme) => ({
  centre: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.md },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: SPACE.xl,
    padding: SPACE.xl,
    borderRadius: CORNER.hero,
    backgroundColor: scheme.card,
    boxShadow: DEPTH.overlay,
  },
}));
