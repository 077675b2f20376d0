import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { CORNER, SPACE } from '@/constants/theme';
import { STATUS_STEPS, type Status } from '@/contract/records';
import type { OrderSummary } from '@/db/repos/order-lists';
import { themed } from '@/hooks/use-scheme';
import { useStatusMove } from '@/hooks/use-status-move';
import { isOneStep, nextStatus } from '@/lib/status';

import { STATUS_LOOK } from './order-look';

export function StatusStepper({ order }: { order: OrderSummary & { status: Status } }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const move = useStatusMove();
  const reached = STATUS_STEPS.indexOf(order.status);
  const previous = STATUS_STEPS[reached - 1];
  const next = nextStatus(order.status);
  const rail = (toStep: number) => [
    styles.rail,
    toStep <= reached && styles.reached,
    (toStep === 0 || toStep === STATUS_STEPS.length) && styles.unseen,
  ];

  return (
    <Card>
      <View role="radiogroup" aria-label={t('status.label')} style={styles.steps}>
        {STATUS_STEPS.map((status, index) => (
          <Pressable
            key={status}
            role="radio"
            aria-checked={index === reached}
            disabled={!isOneStep(order.status, status)}
            onPress={() => move(order, status)}
            style={({ pressed }) => [styles.step, pressed && styles.pressed]}
          >
            <View style={styles.track}>
              <View style={rail(index)} />
              <View style={[styles.dot, index <= reached && styles.reached]}>
                <Icon
                  glyph={index < reached ? 'checkmark' : STATUS_LOOK[status].glyph}
                  ink={index <= reached ? 'onFill' : 'muted'}
                  size={16}
                />
              </View>
              <View style={rail(index + 1)} />
            </View>
            <Text
              variant="label"
              ink={index === reached ? 'text' : 'muted'}
              maxFontSizeMultiplier={1.05}
              centered
            >
              {t(`status.${status}`)}
            </Text>
          </Pressable>
        ))}
      </View>
      <View style={layout.flow}>
        {previous && (
          <Button
            label={t('status.backTo', { status: t(`status.${previous}`) })}
            look="tinted"
            tone="neutral"
            small
            style={layout.grow}
            onPress={() => move(order, previous)}
          />
        )}
        {next && (
          <Button
            label={t(`status.mark${next}`)}
            look="tinted"
            small
            style={layout.grow}
            onPress={() => move(order, next)}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = themed((scheme) => ({
  steps: { flexDirection: 'row', marginHorizontal: -SPACE.md },
  step: { flex: 1, gap: SPACE.xs },
  pressed: { opacity: 0.6 },
  track: { flexDirection: 'row', alignItems: 'center' },
  rail: { flex: 1, height: 2, backgroundColor: scheme.track },
  dot: { padding: SPACE.sm, borderRadius: CORNER.round, backgroundColor: scheme.track },
  reached: { backgroundColor: scheme.ink.brand },
  unseen: { opacity: 0 },
}));
