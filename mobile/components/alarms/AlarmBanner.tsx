import { dropOut, SECOND } from '@patrol/core';
import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Stack, Text } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { useAlarmNews } from '@/lib/hooks/alarms/useAlarms';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { useOnScreen } from '@/lib/hooks/ui/useOnScreen';
import { useSession } from '@/lib/hooks/account/useSession';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import type { AlarmPush } from '@/lib/services/push/gateway';
import { alarmTitle, pushesFor, type AlarmNews } from '@/lib/services/push/pushes';
import { placeOf } from '@/lib/services/work/queries/alarms';
import { stageOf } from './stages';

const PROMPTS: Partial<Record<AlarmPush['reason'], string>> = {
  dispatched: 'Tap to acknowledge',
  called_off: 'Do not attend. Tap to see why',
  not_sent: 'The officer has not been told',
};

function Banner({ news }: { news: AlarmNews }): ReactElement | null {
  const styles = useStyles();
  const { user } = useSession();
  const navigation = useAppNavigation();
  const params = useContext(NavigationRouteContext)?.params;
  const shownHere = params && 'id' in params ? params.id : null;
  const now = useServerNow(SECOND);

  const calls = pushesFor(user, news, now)
    .filter(({ ring }) => ring !== 'quiet')
    .map(({ alarmId: id, title, reason }) => ({
      id,
      title,
      prompt: PROMPTS[reason] ?? 'Needs a supervisor',
    }));
  const attending = news.live
    .filter(({ alarm }) => alarm.assignedTo === user.id && !dropOut(alarm, 'declined'))
    .map((view) => ({
      id: view.alarm.id,
      title: `${alarmTitle(view)}: ${placeOf(view)}`,
      prompt: stageOf(view, user.id).label,
    }));
  const items = [...calls, ...attending].filter(({ id }) => id !== shownHere);
  const [first] = items;
  if (!first) return null;
  const others = new Set(items.map(({ id }) => id)).size - 1;
  const prompt = others ? `${first.prompt} · ${others} more` : first.prompt;
  return (
    <Pressable
      role="button"
      aria-label={`${first.title}. ${prompt}`}
      aria-live="assertive"
      testID="alarm-banner"
      onPress={() => navigation.navigate('Alarm', { id: first.id })}
      style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
    >
      <View style={styles.column}>
        <Icon name="notifications-active" tone="onDanger" />
        <Stack gap="none" grow>
          <Text variant="strong" tone="onDanger" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {first.title}
          </Text>
          <Text variant="meta" tone="onDanger" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {prompt}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone="onDanger" />
      </View>
    </Pressable>
  );
}

/** The user's own alarm, or one that needs them, on every screen but that alarm's own. */
export function AlarmBanner(): ReactElement | null {
  const { data } = useAlarmNews();
  const due = useOnScreen() && data && data.live.length + data.calledOff.length > 0;
  return due ? <Banner news={data} /> : null;
}

const useStyles = makeStyles((colors) => ({
  banner: { backgroundColor: colors.danger },
  pressed: { opacity: 0.8 },
  column: {
    width: '100%',
    maxWidth: size.column,
    minHeight: size.largeTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
}));
