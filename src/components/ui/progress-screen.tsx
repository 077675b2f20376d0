import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import type { JobProgress } from '@/hooks/use-long-job';
import { themed } from '@/hooks/use-scheme';
import { useLockState } from '@/stores/lock';

import { BlankState } from './blank-state';
import { layout } from './layout';
import { Screen } from './screen';
import { Text } from './text';

/** A phone that locks itself suspends the work. Where this is refused, the work goes on at waking. */
function keepScreenOn(): () => void {
  const kept = activateKeepAwakeAsync().catch(() => undefined);
  return () => void kept.then(() => deactivateKeepAwake()).catch(() => undefined);
}

/** A page for work that holds the whole book, during which nothing else can be done. */
function ProgressScreen({ title, share }: JobProgress): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => keepScreenOn(), []);
  const percent = Math.round(share * 100);
  return (
    <Screen>
      <View style={styles.middle}>
        <BlankState glyph="hourglass-outline" title={title} body={t('progress.keepOpen')}>
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
          <Text aria-hidden variant="label" ink="neutral" style={styles.figure}>
            {`${percent}%`}
          </Text>
        </BlankState>
      </View>
    </Screen>
  );
}

interface Props {
  progress: JobProgress | null;
  children: ReactNode;
}

/**
 * Covers its children while there is progress to show, and leaves their state alone. It is no
 * modal, because iOS would close a share sheet together with the modal under it.
 */
export function BehindProgress({ progress, children }: Props): ReactNode {
  const isCovered = progress !== null;
  const isLocked = useLockState() === 'locked';
  // Neither Back nor the keyboard may act on the covered screen. The lock has its own Back handler.
  useAndroidBack(isCovered && !isLocked);
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);
  return (
    <View style={layout.fill}>
      <View aria-hidden={isCovered} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {progress && (
        <View style={StyleSheet.absoluteFill}>
          <ProgressScreen {...progress} />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((scheme) => ({
  middle: { flex: 1, justifyContent: 'center', paddingBottom: SPACE.huge },
  track: {
    width: '100%',
    maxWidth: 320,
    height: SPACE.sm,
    borderRadius: CORNER.round,
    overflow: 'hidden',
    backgroundColor: scheme.border,
  },
  bar: { height: '100%', borderRadius: CORNER.round, backgroundColor: scheme.ink.brand },
  figure: { fontVariant: ['tabular-nums'] },
}));
