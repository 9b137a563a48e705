import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { typeScale, type TextVariant } from '@/constants/theme';
import { useNow } from '@/lib/hooks/ui/useNow';
import { Text, type Tone } from './Text';

export interface ElapsedProps {
  /** An ISO time or milliseconds. */
  since: string | number;
  /** Stops the clock there. */
  until?: string | number | null;
  now?: () => number;
  variant?: TextVariant;
  tone?: Tone;
}

const DIGIT_EM = 0.68;
const COLON_EM = 0.3;
// Eight characters of the 44 pt timer still fit a 320 pt screen.
const MAX_SCALE = 1.15;

function clockFace(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Ticks by itself. Poppins has no tabular digits, so each character gets a cell of fixed width. */
export function Elapsed({
  since,
  until,
  now,
  variant = 'strong',
  tone,
}: ElapsedProps): ReactElement {
  const current = useNow(1000, now);
  const { fontScale } = useWindowDimensions();
  const face = clockFace(new Date(until ?? current).getTime() - new Date(since).getTime());
  const limit = variant === 'timer' ? MAX_SCALE : 2;
  const em = typeScale[variant].fontSize * Math.min(fontScale, limit);
  return (
    <View accessible role="timer" aria-label={face} style={styles.row}>
      {[...face].map((character, place) => (
        <Text
          key={place}
          variant={variant}
          tone={tone}
          align="center"
          maxFontSizeMultiplier={limit}
          style={{ minWidth: em * (character === ':' ? COLON_EM : DIGIT_EM) }}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
