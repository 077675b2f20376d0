import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ui/button';
import { useCardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import type { Customer } from '@/contract/records';
import { useHasWhatsApp } from '@/hooks/use-has-whatsapp';
import { useServices } from '@/hooks/use-services';
import { callLink, chatLink } from '@/lib/contact-links';
import { showNotice } from '@/stores/notice';

/** The ways to reach a customer. One that cannot work is left out. */
export function ContactActions({ customer: { id, phone } }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const call = callLink(phone);
  const chat = useHasWhatsApp() ? chatLink(phone) : null;

  async function open(link: string, failureText: string): Promise<void> {
    if (!(await device.openLink(link))) showNotice({ message: failureText });
  }

  return (
    <View style={[layout.flow, styles.tiles]}>
      {call && (
        <ActionTile
          label={t('collecting.call')}
          glyph="call"
          onPress={() => open(call, t('collecting.callFailed'))}
        />
      )}
      {chat && (
        <ActionTile
          label={t('collecting.whatsApp')}
          glyph="logo-whatsapp"
          onPress={() => open(chat, t('collecting.chatFailed'))}
        />
      )}
      <ActionTile
        label={t('statements.title')}
        glyph="document-text"
        onPress={() => router.navigate(`/customers/${id}/statement`)}
      />
    </View>
  );
}

function ActionTile({ label, glyph, onPress }: Required<Action>): ReactNode {
  const card = useCardStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={[card.surface, styles.tile]}>
      <Icon glyph={glyph} ink="brand" />
      <Text variant="label" ink="brand" centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: '26%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm + 2,
  },
});
