import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

import { Card } from './card';
import { layout } from './layout';

const BAR_WIDTHS = ['60%', '45%', '70%', '50%'] as const;
// Most answers come sooner, and drawing this first would only flash and hold them up.
const SHOWN_AFTER_MS = 120;

export function PlaceholderRows(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), SHOWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isLate) return null;

  return (
    <Card role="progressbar" aria-label={t('common.loading')} style={styles.card}>
      {BAR_WIDTHS.map((width) => (
        <View key={width} style={layout.line}>
          <View style={styles.tile} />
          <View style={[styles.bar, { width }]} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = themed(({ inset }) => ({
  card: { marginHorizontal: SPACE.lg, gap: SPACE.xl },
  tile: { width: SIZE.tile, height: SIZE.tile, borderRadius: CORNER.tile, backgroundColor: inset },
  bar: { height: SPACE.lg, borderRadius: CORNER.tile, backgroundColor: inset },
}));
