import { Card, RowCard } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTray } from '../browser/notifications';
import { usePretendLock } from '../browser/screen-lock';

/** The settings and the notification tray of the phone that a browser stands in for. */
export function PhoneSettings(): ReactNode {
  const { blocked, coming, tap } = useTray();
  const { isSet } = usePretendLock();
  if (Platform.OS !== 'web') return null;
  return (
    <Section title="The phone">
      <Card>
        <Checkbox
          label="The phone has a screen lock"
          checked={isSet}
          onChange={(checked) => usePretendLock.setState({ isSet: checked })}
        />
        <Checkbox
          label="Notifications are blocked"
          checked={blocked}
          onChange={(checked) => useTray.setState({ blocked: checked })}
        />
      </Card>
      {coming.length > 0 && (
        <RowCard role="group" aria-label="Scheduled notifications">
          {coming.map(({ at, title, body }) => (
            <Row
              key={at}
              glyph="notifications"
              title={title}
              caption={`${dayjs(at).format('D MMM, H:mm')} · ${body}`}
              onPress={tap}
            />
          ))}
        </RowCard>
      )}
    </Section>
  );
}
