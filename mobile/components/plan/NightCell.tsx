import { describeDate, plural, type BeatNight } from '@patrol/core';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { radius, size, space } from '@/constants/theme';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import type { Plan } from '@/lib/services/work/queries/plan';
import { beatNames, whoHas } from './words';

function initialsOf(name: string): string {
  const [first = [], ...others] = name.split(/\s+/).map((word) => [...word]);
  return others.length ? `${first[0]}${others.at(-1)?.[0]}` : first.slice(0, 3).join('');
}

interface NightCellProps {
  plan: Plan;
  night: BeatNight;
  /** There is room for words. */
  roomy: boolean;
}

export function NightCell({ plan, night, roomy }: NightCellProps): ReactElement {
  const { beatId, date, officerId, uncovered, isCover, clashesWith, visits } = night;
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const who = whoHas(plan, night);
  const clashes = clashesWith.length > 0;
  const tone = uncovered ? 'onDanger' : isCover ? 'onInk' : officerId ? 'text' : 'muted';
  const count = visits.length ? plural(visits.length, 'visit') : 'No visits';
  const note = clashes
    ? `Also ${beatNames(plan, clashesWith)}`
    : isCover
      ? `Cover, ${count}`
      : count;
  const brief = officerId ? initialsOf(who) : '–';
  return (
    <Pressable
      role="button"
      aria-label={`${beatNames(plan, [beatId])}, ${describeDate(date)}: ${who}. ${note}`}
      onPress={() => navigate('Cover', { beatId, date })}
      style={({ pressed }) => [
        styles.cell,
        roomy && styles.roomy,
        !officerId && styles.empty,
        isCover && styles.cover,
        clashes && styles.clash,
        uncovered && styles.uncovered,
        pressed && styles.pressed,
      ]}
    >
      {uncovered && !roomy ? (
        <Icon name="person-off" size={19} tone={tone} />
      ) : (
        <Text variant="label" tone={tone} numberOfLines={1}>
          {roomy ? who : brief}
        </Text>
      )}
      {clashes && !roomy ? (
        <Icon name="call-split" size={19} tone={tone} />
      ) : (
        <Text variant="meta" tone={tone === 'text' ? 'muted' : tone} numberOfLines={1}>
          {roomy ? note : visits.length || ' '}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: size.largeTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  roomy: { alignItems: 'stretch', paddingHorizontal: space.sm },
  empty: { backgroundColor: colors.background, borderColor: colors.hairline },
  cover: { backgroundColor: colors.ink },
  clash: { borderColor: colors.danger },
  uncovered: { backgroundColor: colors.danger, borderColor: colors.danger },
  pressed: { opacity: 0.6 },
}));
