import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Meta, Text } from './Text';

const SPOKEN = { done: 'done', current: 'next', todo: 'to do', skipped: 'skipped' } as const;

export interface Step {
  label: string;
  state: keyof typeof SPOKEN;
  /** At the right of the label. */
  time?: string;
  detail?: string;
}

export function StepTrail({ steps }: { steps: readonly Step[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ label, state, time, detail }, index) => {
        const next = steps[index + 1];
        const reached = state === 'done' || state === 'current';
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={[label, SPOKEN[state], time, detail].filter(Boolean).join(', ')}
            style={styles.step}
          >
            <View style={styles.rail}>
              <View
                style={[styles.dot, reached && styles.reached, state === 'done' && styles.inked]}
              >
                {state === 'done' && <Icon name="check" size={14} tone="onInk" />}
                {state === 'skipped' && <Icon name="remove" size={14} tone="muted" />}
                {state === 'current' && <View style={[styles.core, styles.inked]} />}
              </View>
              {next && (
                <View
                  style={[styles.line, state === 'done' && next.state === 'done' && styles.inked]}
                />
              )}
            </View>
            <View style={[styles.words, next && styles.spaced]}>
              <Row>
                <Text variant={reached ? 'strong' : 'body'} tone={reached ? 'text' : 'muted'} grow>
                  {label}
                </Text>
                <Meta>{time}</Meta>
              </Row>
              <Meta>{detail}</Meta>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  reached: { borderColor: colors.ink },
  core: { width: 8, height: 8, borderRadius: radius.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  inked: { backgroundColor: colors.ink },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
}));
